import { memo, type CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@shared/design';
import { EARLIEST_DAY } from '../rules/entryForm';
import type { DayPickerProps } from '../types';
import { fieldStyles } from './Field';

const look: CSSProperties = {
  ...StyleSheet.flatten([fieldStyles.box, fieldStyles.text]),
  boxSizing: 'border-box',
  borderStyle: 'solid',
  paddingInline: space.md,
};

/** The browser's own picker, whose value is already a calendar day. */
export const DayPicker = memo(function DayPicker({ day, onChange }: DayPickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      min={EARLIEST_DAY}
      value={day}
      onChange={(event) => onChange(event.target.value)}
      style={look}
    />
  );
});
