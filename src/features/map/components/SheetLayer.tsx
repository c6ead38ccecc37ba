import { memo, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSettings } from '@features/settings';
import type { Region } from '@region';
import { useFrameTransform, type LiveCamera } from '../hooks/useCamera';
import { planGround, type GroundPlan } from '../rules/ground';
import { placeLabels } from '../rules/labels';
import { rankedNames } from '../rules/names';
import { placePins } from '../rules/pins';
import type { Sheet } from '../rules/sheet';
import type { MapLine, MapMarker } from '../types';
import { Ground } from './Ground';
import { Labels } from './Labels';
import { layerStyles } from './layerStyles';
import { Lines } from './Lines';
import { Pins, type Tapped } from './Pins';

/** Long enough for the shading to be decoded, which a phone does in the background. */
export const FADE_MS = 140;

export interface Overlays {
  markers: readonly MapMarker[];
  hasStarts: boolean;
  areSummitsLive: boolean;
  areMarkersLive: boolean;
  onPress: (tapped: Tapped) => void;
}

interface OverprintProps extends Overlays {
  region: Region;
  sheet: Sheet;
  captions: GroundPlan['captions'];
}

const Overprint = memo(function Overprint(props: OverprintProps) {
  const { region, sheet, captions, markers, hasStarts, areSummitsLive } = props;
  const units = useSettings((settings) => settings.units);
  const pins = useMemo(
    () => placePins(sheet, markers, hasStarts ? region.startPoints : null),
    [sheet, markers, hasStarts, region],
  );
  const { labels, marks } = useMemo(
    () => placeLabels({ sheet, names: rankedNames(region), captions, pins, units }),
    [sheet, region, captions, pins, units],
  );
  return (
    <>
      <Labels box={sheet.box} labels={labels} marks={marks} />
      <Pins
        pins={pins}
        summits={areSummitsLive ? marks : []}
        areMarkersLive={props.areMarkersLive}
        onPress={props.onPress}
      />
    </>
  );
});

interface SheetLayerProps {
  region: Region;
  camera: LiveCamera;
  sheet: Sheet;
  lines: readonly MapLine[];
  /** A sheet that is being replaced has none. */
  overlays: Overlays | null;
}

/** All that is drawn in one frame. It fades in over the last one, and then moves with the camera. */
export const SheetLayer = memo(function SheetLayer({
  region,
  camera,
  sheet,
  lines,
  overlays,
}: SheetLayerProps) {
  const plan = useMemo(() => planGround(region.tiles, sheet), [region, sheet]);
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_MS, reduceMotion: ReduceMotion.Never }));
  }, [opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const transform = useFrameTransform(camera, sheet.frame);
  const { width, height } = sheet.frame;
  return (
    <Animated.View style={[layerStyles.moving, styles.layer, { width, height }, transform, fade]}>
      <Ground sheet={sheet} plan={plan} />
      {lines.length > 0 && <Lines sheet={sheet} lines={lines} />}
      {overlays && (
        <Overprint region={region} sheet={sheet} captions={plan.captions} {...overlays} />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
});
