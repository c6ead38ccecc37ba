import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Region } from '@region';
import { commonStyles } from '@shared/components';
import { useFrameTransform, type LiveCamera } from '../hooks/useCamera';
import { layerStyles } from './layerStyles';

const WIDTH = 512;

/** The whole region, coarsely, under everything else: however fast the map moves it is never blank. */
export const Overview = memo(function Overview({
  region,
  camera,
}: {
  region: Region;
  camera: LiveCamera;
}) {
  const { bounds, uri } = region.tiles.overview();
  const scale = (bounds.maxX - bounds.minX) / WIDTH;
  const height = Math.round((bounds.maxY - bounds.minY) / scale);
  const transform = useFrameTransform(camera, {
    scale,
    west: bounds.minX,
    north: bounds.maxY,
    width: WIDTH,
    height,
  });
  const size = { width: WIDTH, height, marginLeft: -WIDTH / 2, marginTop: -height / 2 };
  return (
    <Animated.View
      aria-hidden
      testID="map-overview"
      style={[layerStyles.moving, styles.centred, size, transform]}
    >
      <Image source={{ uri }} resizeMode="stretch" fadeDuration={0} style={commonStyles.fill} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  centred: { left: '50%', top: '50%', pointerEvents: 'none' },
});
