import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useActions } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useDevice } from '@/hooks/useDevice';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useStudent } from '@/hooks/useRetainedRecord';
import type { Lesson } from '@/rules/records/types';
import { cycleLessonStatus, NEXT_STATUS } from '@/rules/schedule/commands';
import { toLessonKey } from '@/rules/studio/studio';

import { MAKEUP_BADGE, STATUS_LABELS, STATUS_STYLES } from './labels';
import { Badge } from './ui/Badge';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Caption, Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

function StatusChip({ lesson, studentName }: { lesson: Lesson; studentName: string }): ReactNode {
  const colors = useColors();
  const { runCommand } = useActions();
  const { haptics } = useDevice();
  const { tone, icon } = STATUS_STYLES[lesson.status];

  function cycleStatus(): void {
    haptics.playSelection();
    void runCommand(cycleLessonStatus(lesson));
  }

  return (
    <Touchable
      aria-label={`${STATUS_LABELS[lesson.status]}, ${studentName} at ${lesson.startTime}`}
      accessibilityHint={`Marks the lesson ${NEXT_STATUS[lesson.status]}`}
      onPress={cycleStatus}
      style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="badge" color={tone}>
        {STATUS_LABELS[lesson.status]}
      </Text>
    </Touchable>
  );
}

interface LessonRowProps {
  lesson: Lesson;
  /** For a list that spans several days. */
  dayLabel?: string;
}

export const LessonRow = memo(function LessonRow({ lesson, dayLabel }: LessonRowProps): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const student = useStudent(lesson.studentId);
  const isCompact = useIsCompact();
  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <Touchable
        onPress={() => navigation.navigate('Lesson', { lessonKey: toLessonKey(lesson) })}
        style={[styles.summary, !isCompact && [styles.row, styles.fill]]}
      >
        <View style={[styles.timeBox, { borderColor: colors.border }]}>
          <Text variant="number" color="accent">
            {lesson.startTime}
          </Text>
        </View>
        <View style={[styles.texts, !isCompact && styles.fill]}>
          <Text variant="strong">{student.name}</Text>
          <Caption>
            {[dayLabel ?? student.subject, `${lesson.durationMin}\u00A0min`].filter(Boolean).join(' · ')}
          </Caption>
          {lesson.kind === 'makeup' && <Badge {...MAKEUP_BADGE} />}
        </View>
      </Touchable>
      <StatusChip lesson={lesson} studentName={student.name} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: { gap: SPACING.md },
  timeBox: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  texts: { alignItems: 'flex-start', gap: 2 },
  chip: { alignItems: 'center', minWidth: 76, minHeight: 50, borderRadius: RADIUS.chip, padding: 6 },
});
