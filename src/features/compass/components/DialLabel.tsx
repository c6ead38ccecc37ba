import { memo } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { font, palette } from '@shared/design';
import { LABEL_HEIGHT, type DialLayout, type SpokeLabel } from '../rules/dial';
import type { Sighting } from '../rules/sightings';

interface DialLabelProps {
  label: SpokeLabel;
  layout: DialLayout;
  heading: SharedValue<number>;
  onPress: (sighting: Sighting) => void;
}

const TARGET_HEIGHT = LABEL_HEIGHT * 1.5;

/** A name along its spoke. It turns over on the left of the dial, so it is never upside down. */
export const DialLabel = memo(function DialLabel({
  label: { sighting, text, inner },
  layout: { radius, rim },
  heading,
  onPress,
}: DialLabelProps) {
  const { bearing } = sighting;
  const upright = useAnimatedStyle(() => {
    const isOnLeft = Math.sin(((bearing - heading.get()) * Math.PI) / 180) < 0;
    return { transform: [{ rotate: isOnLeft ? '180deg' : '0deg' }] };
  });
  const width = rim - inner;
  return (
    <Pressable
      tabIndex={-1}
      onPress={() => onPress(sighting)}
      style={[
        styles.target,
        {
          width,
          left: radius - width / 2,
          top: radius - TARGET_HEIGHT / 2,
          transform: [{ rotate: `${bearing - 90}deg` }, { translateX: inner + width / 2 }],
        },
      ]}
    >
      <Animated.View style={[styles.holder, upright]}>
        {/* The list below grows with large text. The dial has no room to. */}
        <Text numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {text}
        </Text>
      </Animated.View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    height: TARGET_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  holder: { maxWidth: '100%' },
  name: { fontFamily: font.bold, fontSize: 13, lineHeight: LABEL_HEIGHT, color: palette.ink },
});
