import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@shared/design';

interface ProgressTrackProps {
  /** What a screen reader says. */
  label: string;
  percent: number;
}

export const ProgressTrack = memo(function ProgressTrack({ label, percent }: ProgressTrackProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.divider,
  },
  done: { height: '100%', backgroundColor: palette.green },
});
