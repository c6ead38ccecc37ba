import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { palette, size } from '@shared/design';
import { dayOf, formatDay, noonOf } from '../rules/calendarDay';
import type { DayPickerProps } from '../types';
import { FieldButton } from './Field';

/** The system's own picker: a dialog on Android, and a button that opens a calendar on iOS. */
export const DayPicker = memo(function DayPicker({ day, onChange }: DayPickerProps) {
  const picker = {
    mode: 'date',
    value: noonOf(day),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const;
  if (Platform.OS === 'android') {
    return (
      <FieldButton
        label="Date"
        value={formatDay(day)}
        icon="calendar"
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel="Date"
      display="compact"
      themeVariant="light"
      accentColor={palette.purple}
      style={styles.compact}
    />
  );
});

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: size.touch },
});
