import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useActions, useAppStore, useStudio, useToday } from '@/hooks/useAppStore';
import { useAmountFormatter } from '@/hooks/useMoney';
import { listArrears, sumStatements } from '@/rules/fees/ledger';
import { listUnmarkedLessons } from '@/rules/fees/unmarkedLessons';
import { formatCount } from '@/rules/text/formatCount';
import type { StoredPart } from '@/store/types';

const DAMAGED_PART_LABELS: Record<StoredPart, string> = {
  students: 'students, with their lessons and payments',
  slots: 'weekly times',
  lessons: 'lessons',
  payments: 'payments',
  events: 'events',
  todos: 'to-dos',
  messageTemplates: 'message templates',
  settings: 'settings',
  manifest: 'the index of your records',
};

export function DamageNotice(): ReactNode {
  const damagedParts = useAppStore((state) => state.damagedParts);
  const { dismissDamageNotice } = useActions();
  if (damagedParts.length === 0) return null;

  const partLabels = damagedParts.map((part) => DAMAGED_PART_LABELS[part]).join('; ');
  return (
    <Notice
      kind="error"
      icon="alert-circle-outline"
      title="Some records were damaged"
      message={`Affected: ${partLabels}. That part was set aside and the rest has been opened. In Settings you can export what was set aside, or import a backup.`}
    >
      <Button label="Got it" variant="secondary" size="small" onPress={dismissDamageNotice} />
    </Notice>
  );
}

export function OutstandingBanner(): ReactNode {
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const arrears = listArrears(useStudio(), useToday());
  if (arrears.length === 0) return null;

  const total = sumStatements(arrears).outstanding;
  return (
    <Notice
      icon="wallet-outline"
      title={`${formatAmount(total)} outstanding`}
      message={formatCount(arrears.length, 'overdue fee')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Ledger', params: { filter: 'outstanding' } })}
    />
  );
}

export function UnmarkedLessonsNotice(): ReactNode {
  const navigation = useNavigation();
  const lessonCount = listUnmarkedLessons(useStudio(), useToday()).length;
  if (lessonCount === 0) return null;
  return (
    <Notice
      kind="info"
      icon="time-outline"
      title={`${formatCount(lessonCount, 'past lesson')} not marked`}
      message="Mark hourly lessons to bill them."
      onPress={() => navigation.navigate('UnmarkedLessons')}
    />
  );
}
