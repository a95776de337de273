import { sumBy } from 'es-toolkit/math';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useFontScale } from '@/hooks/useFontScale';
import { getDayOfMonth, getWeekday } from '@/rules/calendar/days';
import { formatWeekday } from '@/rules/calendar/format';
import { padTwoDigits } from '@/rules/calendar/times';
import type { Day } from '@/rules/calendar/types';
import { layOutDay, type LessonBlock } from '@/rules/schedule/dayLayout';
import { listLessonsOnDay } from '@/rules/schedule/queries';

import { BLOCK_GAP, getVerticalOffset, listHourRows } from './timeScale';
import { WeekLesson } from './WeekLesson';

const HOUR_GUTTER_WIDTH = 26;
const EMPTY_DAY_WIDTH = 30;
const LANE_WIDTH = SIZE.touchTarget + BLOCK_GAP;

/** Every lane is wide enough to tap. If the week then exceeds the screen, the grid scrolls sideways. */
function getMinColumnWidth(blocks: LessonBlock[]): number {
  return Math.max(EMPTY_DAY_WIDTH, ...blocks.map((block) => block.laneCount * LANE_WIDTH));
}

function DayHeading({ day, width }: { day: Day; width: number }): ReactNode {
  const colors = useColors();
  const isToday = day === useToday();
  return (
    <View
      style={[
        styles.dayHeading,
        { flexBasis: width, flexGrow: width },
        isToday && { backgroundColor: colors.accentFill },
      ]}
    >
      <Text variant="badge" color={isToday ? 'onAccentFill' : 'secondary'}>
        {formatWeekday(getWeekday(day), 'short')}
      </Text>
      <Text variant="number" color={isToday ? 'onAccentFill' : 'text'}>
        {getDayOfMonth(day)}
      </Text>
    </View>
  );
}

export function WeekGrid({ days }: { days: Day[] }): ReactNode {
  const colors = useColors();
  const studio = useStudio();
  const today = useToday();
  const fontScale = useFontScale();
  const windowWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ScrollView>(null);
  const columns = days.map((day) => {
    const blocks = layOutDay(listLessonsOnDay(studio, day));
    return { day, blocks, width: fontScale * getMinColumnWidth(blocks) };
  });
  const allBlocks = columns.flatMap((column) => column.blocks);

  if (allBlocks.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="calendar-outline"
          title="No lessons this week"
          message="Weekly lessons appear eight weeks ahead. Tap + to add a make-up."
        />
      </ScreenScrollView>
    );
  }

  const hourRows = listHourRows(allBlocks, fontScale);
  const gutterWidth = fontScale * HOUR_GUTTER_WIDTH;
  const gridWidth = gutterWidth + sumBy(columns, (column) => column.width) + SPACING.xs;

  /** Scrolls just far enough for today's column to be in view. */
  function scrollToToday(): void {
    const todayRightEdge =
      gutterWidth + sumBy(columns.slice(0, days.indexOf(today) + 1), (column) => column.width);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, todayRightEdge - windowWidth), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToToday}
      horizontal
      bounces={false}
      contentContainerStyle={[styles.grid, { width: gridWidth }]}
    >
      <View style={[styles.headings, { paddingLeft: gutterWidth }]}>
        {columns.map(({ day, width }) => (
          <DayHeading key={day} day={day} width={width} />
        ))}
      </View>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.body}>
        <View aria-hidden>
          {hourRows.map(({ hour, height }) => (
            <View key={hour} style={[styles.hourRow, { height, borderColor: colors.divider }]}>
              <Text variant="badge" color="secondary" style={[styles.hour, { width: gutterWidth }]}>
                {padTwoDigits(hour % 24)}
              </Text>
            </View>
          ))}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.columns, { left: gutterWidth }]}>
          {columns.map(({ day, blocks, width }) => (
            <View key={day} style={{ flexBasis: width, flexGrow: width }}>
              {blocks.map(({ lesson, startMinutes, endMinutes, laneIndex, laneCount }) => (
                <WeekLesson
                  key={lesson.id}
                  lesson={lesson}
                  top={getVerticalOffset(hourRows, startMinutes)}
                  bottom={getVerticalOffset(hourRows, endMinutes)}
                  laneIndex={laneIndex}
                  laneCount={laneCount}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'column', minWidth: '100%', paddingRight: SPACING.xs },
  headings: { flexDirection: 'row', paddingVertical: SPACING.sm },
  dayHeading: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
  body: { paddingBottom: SPACING.gutter },
  hourRow: { borderTopWidth: 1 },
  hour: { textAlign: 'center', paddingTop: 2 },
  columns: { flexDirection: 'row' },
});
