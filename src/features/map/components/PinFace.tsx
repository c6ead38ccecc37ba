import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Glyph, type GlyphName } from '@shared/components';
import { font, palette, radius } from '@shared/design';

export type PinLook = 'waypoint' | 'suggestion' | 'start' | 'cluster';

interface PinFaceProps {
  look: PinLook;
  size: number;
  text?: string;
  icon?: GlyphName;
}

const INK: Record<PinLook, string> = {
  waypoint: palette.onColour,
  suggestion: palette.greenDark,
  start: palette.onColour,
  cluster: palette.blue,
};

/** A pin's disc. Its text keeps its size, as the map's labels are set round it. */
export const PinFace = memo(function PinFace({ look, size, text, icon }: PinFaceProps) {
  return (
    <View style={[styles.disc, styles[look], { width: size, height: size }]}>
      {icon ? (
        <Glyph name={icon} size={size - 10} color={INK[look]} />
      ) : (
        <Text allowFontScaling={false} style={[styles.text, { color: INK[look] }]}>
          {text}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  waypoint: { backgroundColor: palette.navy },
  suggestion: { backgroundColor: palette.surface, borderColor: palette.green },
  start: { backgroundColor: palette.blue, borderRadius: radius.sm, borderWidth: 1.5 },
  cluster: { backgroundColor: palette.surface, borderColor: palette.blue },
  text: { fontFamily: font.bold, fontSize: 13 },
});
