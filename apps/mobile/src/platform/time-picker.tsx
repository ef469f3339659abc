import { timeOfDayAt } from '@lectern/domain/reminders';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, useTheme } from '@/ui';
import { reportError } from './report-error';

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

/** A time of day, chosen with the system's own picker. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const picker = {
    mode: 'time' as const,
    // Not today, on which a clock change may have skipped the time.
    value: new Date(`2001-01-15T${value}:00`),
    onValueChange: (_: unknown, date: Date) => onChange(timeOfDayAt(date.getTime())),
  };
  if (Platform.OS === 'android') {
    const open = (): void =>
      DateTimePickerAndroid.open({ ...picker, is24Hour: true, onError: reportError });
    return (
      <Button
        compact
        variant="soft"
        label={value}
        aria-label={`${label}, ${value}`}
        onPress={open}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.brand}
      themeVariant={scheme}
    />
  );
}
