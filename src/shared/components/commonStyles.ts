import { StyleSheet } from 'react-native';
import { palette, radius, shadow, size, space } from '@shared/design';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The content of a scrolling list or form. */
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
  },
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
    ...shadow.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  softText: { color: palette.inkSoft },
  pressed: { opacity: 0.7 },
});
