import type { ReactNode } from 'react';

import { StatementCard } from '@/components/StatementCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { useStudent } from '@/hooks/useRetainedRecord';
import { listFeeHistory } from '@/rules/fees/ledger';
import type { RootScreenProps } from '@/screens/routes';

export function FeeHistoryScreen({ route }: RootScreenProps<'FeeHistory'>): ReactNode {
  const student = useStudent(route.params.studentId);
  const statements = listFeeHistory(useStudio(), student, useToday());
  return (
    <Screen title="Fee history" subtitle={student.name}>
      <ScreenList
        data={statements}
        keyExtractor={(statement) => statement.month}
        renderItem={({ item }) => <StatementCard statement={item} heading="month" />}
      />
    </Screen>
  );
}
