import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MonthSelector } from '@/components/MonthSelector';
import { IconButton } from '@/components/ui/IconButton';
import { toChoices } from '@/components/ui/RadioGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useSettings, useToday } from '@/hooks/useAppStore';
import { DAYS_PER_WEEK, listDaysOfWeek, shiftDay } from '@/rules/calendar/days';
import { formatDayRange } from '@/rules/calendar/format';
import { getDayInMonth, getMonth } from '@/rules/calendar/months';
import type { Day, Month } from '@/rules/calendar/types';

import { MonthCalendar } from './MonthCalendar';
import { WeekGrid } from './WeekGrid';

const VIEW_CHOICES = toChoices({ week: 'Week', month: 'Month' });

export function ScheduleScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { weekStart } = useSettings();
  const [view, setView] = useState<'week' | 'month'>('week');
  // Undefined follows today, also across midnight.
  const [pickedDay, setPickedDay] = useState<Day>();
  const selectedDay = pickedDay ?? today;
  const weekDays = listDaysOfWeek(selectedDay, weekStart);

  function selectDay(day: Day): void {
    setPickedDay(day === today ? undefined : day);
  }

  function selectMonth(month: Month): void {
    selectDay(month === getMonth(today) ? today : getDayInMonth(month, 1));
  }

  return (
    <Screen
      isTabRoot
      title="Schedule"
      headerActions={
        <>
          {pickedDay && (
            <IconButton icon="today-outline" label="Go to today" onPress={() => selectDay(today)} />
          )}
          <IconButton
            icon="add"
            label="Add make-up"
            fill="accentFill"
            color="onAccentFill"
            onPress={() => navigation.navigate('Makeup', { date: selectedDay })}
          />
        </>
      }
    >
      <ScreenToolbar>
        <SegmentedControl label="View" choices={VIEW_CHOICES} value={view} onChange={setView} />
        {view === 'week' ? (
          <Stepper unit="week" onStep={(step) => selectDay(shiftDay(selectedDay, step * DAYS_PER_WEEK))}>
            <Text variant="strong" style={styles.weekRange}>
              {formatDayRange(weekDays[0], weekDays[DAYS_PER_WEEK - 1])}
            </Text>
          </Stepper>
        ) : (
          <MonthSelector month={getMonth(selectedDay)} onChange={selectMonth} />
        )}
      </ScreenToolbar>
      {view === 'week' ? (
        <WeekGrid days={weekDays} />
      ) : (
        <MonthCalendar selectedDay={selectedDay} onSelectDay={selectDay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  weekRange: { textAlign: 'center' },
});
