import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LabelledText } from '@/components/ui/LabelledText';
import { SPACING } from '@/constants/theme';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { useAmountFormatter } from '@/hooks/useMoney';
import { formatTimeRange, formatWeekday } from '@/rules/calendar/format';
import { getMonth } from '@/rules/calendar/months';
import { describeFees } from '@/rules/fees/describe';
import type { Student } from '@/rules/records/types';
import { listWeeklySlots } from '@/rules/schedule/slots';

export function StudentDetails({ student }: { student: Student }): ReactNode {
  const today = useToday();
  const formatAmount = useAmountFormatter();
  const slotLines = listWeeklySlots(useStudio(), student.id).map(
    (slot) => `${formatWeekday(slot.weekday, 'long')} ${formatTimeRange(slot.startTime, slot.durationMin)}`,
  );
  return (
    <Card style={styles.card}>
      <LabelledText
        label="Parent"
        text={[student.parentName, student.parentPhone].filter(Boolean).join(' · ')}
      />
      <LabelledText label="Weekly lessons" text={slotLines.join('\n') || 'None'} />
      <LabelledText label="Fee" text={describeFees(student, getMonth(today), formatAmount).join('\n')} />
      <LabelledText label="Memo" text={student.memo} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
