import type { ReactElement, ReactNode } from 'react';

import { AddStudentButton } from '@/components/AddStudentButton';
import { StatementCard } from '@/components/StatementCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { formatMonth } from '@/rules/calendar/format';
import type { Month } from '@/rules/calendar/types';
import { listArrears, listMonthStatements, sumStatements } from '@/rules/fees/ledger';
import type { Statement } from '@/rules/fees/statement';

import { IncomeChart } from './IncomeChart';
import { MonthSummary, OutstandingSummary } from './LedgerSummaries';

/** A statement, or the heading of a section. */
type LedgerRow = Statement | string;

/** Statement cards are tall, so few fill the first screen. */
const INITIAL_ROW_COUNT = 4;

function toSection(heading: string, statements: readonly Statement[]): LedgerRow[] {
  return statements.length === 0 ? [] : [heading, ...statements];
}

function getRowKey(row: LedgerRow): string {
  return typeof row === 'string' ? row : `${row.month}:${row.student.id}`;
}

function renderRow({ item }: { item: LedgerRow }): ReactElement {
  return typeof item === 'string' ? (
    <SectionLabel>{item}</SectionLabel>
  ) : (
    <StatementCard statement={item} heading="student" />
  );
}

const LIST_PROPS = { keyExtractor: getRowKey, renderItem: renderRow, initialNumToRender: INITIAL_ROW_COUNT };

export function MonthLedger({ month }: { month: Month }): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const statements = listMonthStatements(studio, month, today);
  const earlierArrears = listArrears(studio, today).filter((statement) => statement.month < month);
  return (
    <ScreenList<LedgerRow>
      {...LIST_PROPS}
      data={[
        ...toSection('Owed from earlier months', earlierArrears),
        ...toSection(formatMonth(month), statements),
      ]}
      header={
        <MonthSummary
          {...sumStatements(statements)}
          earlierOutstanding={sumStatements(earlierArrears).outstanding}
        />
      }
      footer={<IncomeChart lastMonth={month} />}
      ListEmptyComponent={
        <EmptyState
          icon="wallet-outline"
          title="No fees this month"
          message="Each student that you add appears here from their first billed month."
        >
          <AddStudentButton variant="tinted" />
        </EmptyState>
      }
    />
  );
}

export function OutstandingLedger(): ReactNode {
  const arrears = listArrears(useStudio(), useToday());
  return (
    <ScreenList<LedgerRow>
      {...LIST_PROPS}
      data={arrears}
      header={
        arrears.length > 0 && (
          <OutstandingSummary total={sumStatements(arrears).outstanding} feeCount={arrears.length} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          title="All settled"
          message="Every fee that has fallen due is paid."
        />
      }
    />
  );
}
