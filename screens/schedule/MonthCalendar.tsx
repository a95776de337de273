import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonRow } from '@/components/LessonRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { getDayOfMonth, listWeekdays } from '@/rules/calendar/days';
import { formatDay, formatWeekday } from '@/rules/calendar/format';
import { getMonth, listWeeksOfMonth } from '@/rules/calendar/months';
import type { Day } from '@/rules/calendar/types';
import { listLessonsOnDay } from '@/rules/schedule/queries';
import { formatCount } from '@/rules/text/formatCount';

interface DayCellProps {
  day: Day;
  lessonCount: number;
  isSelected: boolean;
  onSelect: (day: Day) => void;
}

function DayCell({ day, lessonCount, isSelected, onSelect }: DayCellProps): ReactNode {
  const colors = useColors();
  const isToday = day === useToday();
  return (
    <Touchable
      aria-label={`${formatDay(day, 'long')}, ${formatCount(lessonCount, 'lesson')}${isSelected ? ', selected' : ''}`}
      onPress={() => onSelect(day)}
      style={[
        styles.cell,
        isToday && [styles.today, { borderColor: colors.text }],
        isSelected && { backgroundColor: colors.text },
      ]}
    >
      <Text variant={isToday || isSelected ? 'number' : 'body'} color={isSelected ? 'page' : 'text'}>
        {getDayOfMonth(day)}
      </Text>
      <View style={[styles.dot, lessonCount > 0 && { backgroundColor: colors.accentFill }]} />
    </Touchable>
  );
}

interface MonthCalendarProps {
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

export function MonthCalendar({ selectedDay, onSelectDay }: MonthCalendarProps): ReactNode {
  const studio = useStudio();
  const { weekStart } = studio.settings;
  const month = getMonth(selectedDay);
  const selectedLessons = listLessonsOnDay(studio, selectedDay);
  return (
    <ScreenScrollView>
      <View style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {listWeekdays(weekStart).map((weekday) => (
            <Text key={weekday} variant="badge" color="secondary" style={styles.weekday}>
              {formatWeekday(weekday, 'initial')}
            </Text>
          ))}
        </View>
        {listWeeksOfMonth(month, weekStart).map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) => (
              <View key={day} style={styles.column}>
                {getMonth(day) === month && (
                  <DayCell
                    day={day}
                    lessonCount={listLessonsOnDay(studio, day).length}
                    isSelected={day === selectedDay}
                    onSelect={onSelectDay}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <SectionLabel>{formatDay(selectedDay, 'long')}</SectionLabel>
      {selectedLessons.length === 0 && (
        <Text color="secondary">No lessons on this day. Tap + to add a make-up.</Text>
      )}
      {selectedLessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutters, so that seven touch targets fit a 320 pt screen.
  calendar: { marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: SPACING.sm },
  column: { flex: 1 },
  cell: { alignItems: 'center', gap: 2, borderRadius: RADIUS.input },
  today: { borderWidth: 1.5 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
