import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';

import { HideAmountsButton } from '@/components/HideAmountsButton';
import { MonthSelector } from '@/components/MonthSelector';
import { IconButton } from '@/components/ui/IconButton';
import { toChoices } from '@/components/ui/RadioGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useAppStore';
import { getMonth } from '@/rules/calendar/months';
import type { Month } from '@/rules/calendar/types';
import type { LedgerFilter, TabRoutes } from '@/screens/routes';

import { IncomeChart } from './IncomeChart';
import { MonthLedger, OutstandingLedger } from './LedgerLists';

const FILTER_CHOICES = toChoices<LedgerFilter>({ all: 'All', outstanding: 'Outstanding' });

export function LedgerScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Ledger'>): ReactNode {
  const filter = route.params?.filter ?? 'all';
  const thisMonth = getMonth(useToday());
  // Undefined follows this month, also into the next one.
  const [pickedMonth, setPickedMonth] = useState<Month>();
  const month = pickedMonth ?? thisMonth;
  // The chart also ends the month's list, which is a long scroll in a full studio.
  const [isChartOpen, setIsChartOpen] = useState(false);

  return (
    <Screen
      isTabRoot
      title="Ledger"
      headerActions={
        <>
          <IconButton icon="bar-chart-outline" label="Income chart" onPress={() => setIsChartOpen(true)} />
          <HideAmountsButton />
        </>
      }
    >
      <ScreenToolbar>
        <SegmentedControl
          label="Show"
          choices={FILTER_CHOICES}
          value={filter}
          onChange={(nextFilter) => navigation.setParams({ filter: nextFilter })}
        />
        {filter === 'all' && (
          <MonthSelector
            month={month}
            onChange={(nextMonth) => setPickedMonth(nextMonth === thisMonth ? undefined : nextMonth)}
          />
        )}
      </ScreenToolbar>
      {filter === 'all' ? <MonthLedger month={month} /> : <OutstandingLedger />}
      {isChartOpen && (
        <Sheet title="Received by month" onClose={() => setIsChartOpen(false)}>
          <IncomeChart lastMonth={month} />
        </Sheet>
      )}
    </Screen>
  );
}
