import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatMonth } from '@/rules/calendar/format';
import { getYear, listMonths, shiftMonth } from '@/rules/calendar/months';
import type { Month } from '@/rules/calendar/types';

import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';
import { Stepper } from './ui/Stepper';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface MonthSelectorProps {
  month: Month;
  onChange: (month: Month) => void;
}

/** Steps through months. Tapping the month's name opens a picker for distant ones. */
export function MonthSelector({ month, onChange }: MonthSelectorProps): ReactNode {
  const [pickerYear, setPickerYear] = useState<number>();

  function pickMonth(pickedMonth: Month): void {
    setPickerYear(undefined);
    onChange(pickedMonth);
  }

  return (
    <>
      <Stepper unit="month" onStep={(step) => onChange(shiftMonth(month, step))}>
        <Touchable accessibilityHint="Choose another month" onPress={() => setPickerYear(getYear(month))}>
          <Text variant="strong" style={styles.name}>
            {formatMonth(month)}
          </Text>
        </Touchable>
      </Stepper>
      {pickerYear !== undefined && (
        <Sheet title="Choose a month" onClose={() => setPickerYear(undefined)}>
          <Stepper unit="year" onStep={(step) => setPickerYear(pickerYear + step)}>
            <Text variant="strong" style={styles.name}>
              {pickerYear}
            </Text>
          </Stepper>
          <View style={styles.grid}>
            {listMonths(`${pickerYear}-01`, `${pickerYear}-12`).map((option) => (
              <Button
                key={option}
                label={formatMonth(option, 'short')}
                aria-label={formatMonth(option)}
                variant={option === month ? 'primary' : 'secondary'}
                size="small"
                onPress={() => pickMonth(option)}
                style={styles.option}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexBasis: '30%', flexGrow: 1 },
});
