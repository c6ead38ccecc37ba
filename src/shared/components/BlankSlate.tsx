import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, space } from '@shared/design';
import { Glyph, type GlyphName } from './Glyph';

interface BlankSlateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  colour?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show. */
export const BlankSlate = memo(function BlankSlate({
  icon,
  title,
  message,
  colour = palette.green,
  children,
}: BlankSlateProps) {
  return (
    <ScrollView contentContainerStyle={styles.slate}>
      <Glyph name={icon} size={64} color={colour} />
      <Text variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      {!!message && (
        <Text variant="bodyLarge" style={[styles.text, styles.message]}>
          {message}
        </Text>
      )}
      {children}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  text: { textAlign: 'center', maxWidth: 420 },
  message: { color: palette.inkSoft },
});
