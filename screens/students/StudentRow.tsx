import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { StudentCard } from '@/components/StudentCard';
import { useAppStore, useToday } from '@/hooks/useAppStore';
import { formatRelativeDay } from '@/rules/calendar/format';
import type { Student } from '@/rules/records/types';
import { findNextLesson } from '@/rules/schedule/queries';

import { SettlementBadge } from './SettlementBadge';

export const StudentRow = memo(function StudentRow({ student }: { student: Student }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const nextLesson = useAppStore(({ studio, now }) => findNextLesson(studio, student.id, now));
  return (
    <StudentCard
      student={student}
      detail={
        nextLesson
          ? `Next: ${formatRelativeDay(nextLesson.date, today)}, ${nextLesson.startTime}`
          : 'No upcoming lesson'
      }
      badge={<SettlementBadge student={student} />}
      onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}
    />
  );
});
