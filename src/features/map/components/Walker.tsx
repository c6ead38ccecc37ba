import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useHeading } from '@features/location';
import { palette, radius, shadow, size } from '@shared/design';
import type { LiveCamera } from '../hooks/useCamera';
import type { Position } from '../hooks/useLocate';
import { Pegged } from './Pegged';

const ACCURACY_SIZE = 200;

// It reads the sensor itself, so that a turn of the phone renders nothing else.
// Grid north is within 1.3° of true north in the Lake District, which an arrow cannot show.
const HeadingArrow = memo(function HeadingArrow() {
  const heading = useHeading();
  if (heading.status !== 'ready') return null;
  const turn = { transform: [{ rotate: `${Math.round(heading.degrees)}deg` }] };
  return (
    <View testID="map-heading" style={[styles.arrow, turn]}>
      {ARROW}
    </View>
  );
});

const ARROW = (
  <Svg width={size.touch} height={size.touch}>
    <Path
      d="M24 1l9 14q-9-5-18 0z"
      fill={palette.blue}
      stroke={palette.surface}
      strokeWidth={1.5}
    />
  </Svg>
);

interface WalkerProps {
  camera: LiveCamera;
  position: Position;
  onPress: () => void;
}

export const Walker = memo(function Walker({ camera, position, onPress }: WalkerProps) {
  return (
    <>
      <Pegged camera={camera} point={position} size={ACCURACY_SIZE} spanM={2 * position.accM}>
        <View testID="map-accuracy" style={styles.accuracy} />
      </Pegged>
      <Pegged camera={camera} point={position} size={size.touch}>
        <Pressable
          role="button"
          aria-label="Your position"
          accessibilityHint="Gives your grid reference"
          onPress={onPress}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <HeadingArrow />
          <View style={styles.dot} />
        </Pressable>
      </Pegged>
    </>
  );
});

const styles = StyleSheet.create({
  accuracy: {
    width: ACCURACY_SIZE,
    height: ACCURACY_SIZE,
    borderRadius: radius.round,
    backgroundColor: `${palette.blue}2e`,
    pointerEvents: 'none',
  },
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pressed: { backgroundColor: `${palette.blue}33` },
  arrow: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palette.surface,
    backgroundColor: palette.blue,
    ...shadow.floating,
  },
});
