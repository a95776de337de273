import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from '@/components/AmountLine';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useAmountFormatter, useAreAmountsHidden } from '@/hooks/useMoney';
import { formatMonth } from '@/rules/calendar/format';
import type { Month } from '@/rules/calendar/types';
import { listMonthlyIncome, type MonthIncome } from '@/rules/fees/ledger';
import type { Amount } from '@/rules/records/types';

const BAR_WIDTH = 14;
const MAX_BAR_HEIGHT = 130;

function Bar({ month, received, maxReceived }: MonthIncome & { maxReceived: Amount }): ReactNode {
  const colors = useColors();
  const formatAmount = useAmountFormatter();
  const isEmpty = useAreAmountsHidden() || received === 0;
  const height = isEmpty ? 0 : Math.ceil((received / maxReceived) * MAX_BAR_HEIGHT);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(month)}: ${formatAmount(received)}`}
      style={styles.column}
    >
      <View style={[styles.track, { backgroundColor: colors.panel }]}>
        <View testID="income-bar" style={{ height, backgroundColor: colors.accentFill }} />
      </View>
      <Text variant="badge" color="secondary">
        {formatMonth(month, 'initial')}
      </Text>
    </View>
  );
}

export function IncomeChart({ lastMonth }: { lastMonth: Month }): ReactNode {
  const payments = useAppStore((state) => state.studio.payments);
  const incomes = listMonthlyIncome(payments, lastMonth);
  const maxReceived = Math.max(...incomes.map((income) => income.received));
  return (
    <>
      <SectionLabel>{`Income, 12 months to ${formatMonth(lastMonth)}`}</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.bars}>
          {incomes.map((income) => (
            <Bar key={income.month} {...income} maxReceived={maxReceived} />
          ))}
        </View>
        <AmountLine label="Best month" amount={maxReceived} />
        <AmountLine label="12-month total" amount={sumBy(incomes, (income) => income.received)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  bars: { flexDirection: 'row', marginBottom: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  track: {
    width: BAR_WIDTH,
    height: MAX_BAR_HEIGHT,
    borderRadius: BAR_WIDTH / 2,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
});
