import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ComponentProps } from 'react';
import { palette } from '@shared/design';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** An icon that screen readers pass over: the control or text beside it carries the meaning. */
export const Glyph = memo(function Glyph({ name, size = 24, color = palette.ink }: GlyphProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
});
