import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAKEUP_BADGE, STATUS_LABELS, STATUS_STYLES } from '@/components/labels';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useStudent } from '@/hooks/useRetainedRecord';
import { formatDay } from '@/rules/calendar/format';
import { type LessonBlock, MIN_BLOCK_MINUTES } from '@/rules/schedule/dayLayout';
import { toLessonKey } from '@/rules/studio/studio';

import { BLOCK_GAP } from './timeScale';

interface WeekLessonProps extends Pick<LessonBlock, 'lesson' | 'laneIndex' | 'laneCount'> {
  top: number;
  bottom: number;
}

export const WeekLesson = memo(function WeekLesson({
  lesson,
  top,
  bottom,
  laneIndex,
  laneCount,
}: WeekLessonProps): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { name } = useStudent(lesson.studentId);
  const isMakeup = lesson.kind === 'makeup';
  const isScheduled = lesson.status === 'scheduled';
  const { tone } = isMakeup && isScheduled ? MAKEUP_BADGE : STATUS_STYLES[lesson.status];
  const laneWidth = 100 / laneCount;
  const description = `${name}, ${formatDay(lesson.date, 'long')}, ${lesson.startTime}, ${STATUS_LABELS[lesson.status]}`;

  return (
    <Touchable
      aria-label={isMakeup ? `${description}, ${MAKEUP_BADGE.label}` : description}
      onPress={() => navigation.navigate('Lesson', { lessonKey: toLessonKey(lesson) })}
      style={[
        styles.block,
        { top, height: bottom - top, left: `${laneIndex * laneWidth}%`, width: `${laneWidth}%` },
        { backgroundColor: colors[`${tone}Tint`], borderColor: colors.page },
      ]}
    >
      <Text variant="badge" color={tone}>
        {lesson.startTime}
      </Text>
      <Text
        variant="badge"
        numberOfLines={lesson.durationMin > MIN_BLOCK_MINUTES ? 2 : 1}
        style={[styles.name, lesson.status === 'cancelled' && styles.cancelled]}
      >
        {name}
      </Text>
      {!isScheduled && <Icon name={STATUS_STYLES[lesson.status].icon} size={12} color={tone} />}
      {isMakeup && <Icon name="repeat" size={12} color={MAKEUP_BADGE.tone} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The gap between blocks is a border in the page's colour, which saves a wrapper view for each lesson.
  block: {
    position: 'absolute',
    justifyContent: 'flex-start',
    borderWidth: BLOCK_GAP / 2,
    borderRadius: RADIUS.chip,
    padding: 3,
    overflow: 'hidden',
  },
  name: { fontWeight: '500' },
  cancelled: { textDecorationLine: 'line-through' },
});
