import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
    <View
      style={[
        styles.frame,
        { top, height: bottom - top, left: `${laneIndex * laneWidth}%`, width: `${laneWidth}%` },
      ]}
    >
      <Touchable
        aria-label={isMakeup ? `${description}, ${MAKEUP_BADGE.label}` : description}
        onPress={() => navigation.navigate('Lesson', { lessonKey: toLessonKey(lesson) })}
        style={[styles.block, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Text variant="badge" color={tone} numberOfLines={1}>
          {lesson.startTime}
        </Text>
        <Text
          variant="badge"
          numberOfLines={lesson.durationMin > MIN_BLOCK_MINUTES ? 2 : 1}
          style={[styles.name, lesson.status === 'cancelled' && styles.cancelled]}
        >
          {name}
        </Text>
        <View style={styles.marks}>
          {!isScheduled && <Icon name={STATUS_STYLES[lesson.status].icon} size={12} color={tone} />}
          {isMakeup && <Icon name="repeat" size={12} color={MAKEUP_BADGE.tone} />}
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: BLOCK_GAP / 2 },
  block: {
    flex: 1,
    justifyContent: 'flex-start',
    borderRadius: RADIUS.badge,
    padding: 3,
    overflow: 'hidden',
  },
  name: { fontWeight: '500' },
  cancelled: { textDecorationLine: 'line-through' },
  marks: { flexDirection: 'row', gap: 2 },
});
