import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useAppStore';
import { shiftDay, toDate, toMoment } from '@/rules/calendar/days';
import { formatDay } from '@/rules/calendar/format';
import type { Day, Time } from '@/rules/calendar/types';

import { Button } from './Button';
import { type DateTimeFieldProps, Field, useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Returns `time` on today, or on tomorrow if a daylight-saving change skips it today. The day must be a current
 * one: for distant dates, the JavaScript engine and the native picker can disagree on the UTC offset.
 */
function toTimePickerDate(time: Time, today: Day): Date {
  const date = new Date(`${today}T${time}`);
  return toMoment(date).time === time ? date : new Date(`${shiftDay(today, 1)}T${time}`);
}

const MODES = {
  date: {
    icon: 'calendar-outline',
    toPickerDate: toDate,
    fromPickerDate: (date: Date): string => toMoment(date).day,
    formatValue: (day: string): string => (day ? formatDay(day, 'shortWithYear') : 'Choose a date'),
  },
  time: {
    icon: 'time-outline',
    toPickerDate: toTimePickerDate,
    fromPickerDate: (date: Date): string => toMoment(date).time,
    formatValue: (time: string): string => time,
  },
} as const;

/** Opens the platform's picker: a dialog on Android, and a sheet on iOS. */
export function DateTimeField({ mode, value, onChange, label, hint, error }: DateTimeFieldProps): ReactNode {
  const today = useToday();
  const boxStyle = useInputBoxStyle(Boolean(error));
  const [sheetDate, setSheetDate] = useState<Date>();
  const { icon, toPickerDate, fromPickerDate, formatValue } = MODES[mode];

  function commitDate(date: Date): void {
    setSheetDate(undefined);
    onChange(fromPickerDate(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value ? toPickerDate(value, today) : toDate(today);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setSheetDate(initialDate);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={formatValue(value)}
        onPress={openPicker}
        style={[boxStyle, styles.box]}
      >
        <Text variant="input" color={value ? 'text' : 'secondary'} style={styles.value}>
          {formatValue(value)}
        </Text>
        <Icon name={icon} color="secondary" />
      </Touchable>
      {sheetDate && (
        <Sheet title={label} onClose={() => setSheetDate(undefined)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={sheetDate}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => commitDate(sheetDate)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
});
