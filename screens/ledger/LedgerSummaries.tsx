import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from '@/components/AmountLine';
import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/ui/Card';
import { Caption, Text } from '@/components/ui/Text';
import { type ColorName, SPACING } from '@/constants/theme';
import type { Tallies } from '@/rules/fees/ledger';
import type { Amount } from '@/rules/records/types';
import { formatCount } from '@/rules/text/formatCount';

function Headline({ label, amount, color }: { label: string; amount: Amount; color: ColorName }): ReactNode {
  return (
    <View>
      <Text variant="section" color="secondary">
        {label}
      </Text>
      <AmountText variant="figure" amount={amount} color={color} />
    </View>
  );
}

export function MonthSummary({
  received,
  scheduled,
  outstanding,
  credit,
  earlierOutstanding,
}: Tallies & { earlierOutstanding: Amount }): ReactNode {
  return (
    <Card role="group" aria-label="Month totals" style={styles.card}>
      <Headline label="Received" amount={received} color="accent" />
      <AmountLine label="Scheduled" amount={scheduled} />
      <AmountLine label="Outstanding" amount={outstanding} color={outstanding > 0 ? 'red' : undefined} />
      {credit > 0 && <AmountLine label="Credit" amount={credit} color="green" />}
      {earlierOutstanding > 0 && (
        <AmountLine label="Still owed from earlier" amount={earlierOutstanding} color="red" />
      )}
    </Card>
  );
}

export function OutstandingSummary({ total, feeCount }: { total: Amount; feeCount: number }): ReactNode {
  return (
    <Card role="group" aria-label="Outstanding total" style={styles.card}>
      <Headline label="Outstanding" amount={total} color="red" />
      <Caption>{formatCount(feeCount, 'overdue fee')}, oldest first</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
