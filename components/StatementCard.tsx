import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';
import { useAmountFormatter } from '@/hooks/useMoney';
import { formatDay, formatMonth } from '@/rules/calendar/format';
import { describeCharge } from '@/rules/fees/describe';
import type { Statement } from '@/rules/fees/statement';
import { getDistinctName } from '@/rules/students/distinctName';

import { AmountLine } from './AmountLine';
import { PAYMENT_METHOD_LABELS, SETTLEMENT_BADGES } from './labels';
import { Badge } from './ui/Badge';
import { Button } from './ui/Button';
import { ButtonRow } from './ui/ButtonRow';
import { Card } from './ui/Card';
import { SplitRow } from './ui/SplitRow';
import { Caption, Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface StatementCardProps {
  statement: Statement;
  /** What identifies the card in its list. */
  heading: 'student' | 'month';
}

function StatementActions({ statement, cardLabel }: { statement: Statement; cardLabel: string }): ReactNode {
  const navigation = useNavigation();
  const params = { studentId: statement.student.id, month: statement.month };
  return (
    <ButtonRow>
      <Button
        label="Adjust"
        aria-label={`Adjust: ${cardLabel}`}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Adjustment', params)}
      />
      {statement.remaining > 0 && (
        <Button
          label="Message"
          aria-label={`Message parent: ${cardLabel}`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Message', params)}
        />
      )}
      <Button
        label="Fee"
        aria-label={`Fee: ${cardLabel}`}
        icon="add"
        variant={statement.outstanding > 0 ? 'primary' : 'tinted'}
        size="small"
        onPress={() => navigation.navigate('Payment', params)}
      />
    </ButtonRow>
  );
}

/** Props are compared by value, because one edit recomputes every statement of its month. */
export const StatementCard = memo(function StatementCard({
  statement,
  heading,
}: StatementCardProps): ReactNode {
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const { student, month, charge, payments, due, remaining, outstanding, credit } = statement;
  const name = useAppStore(({ studio }) => getDistinctName(studio.students, student));
  const label = `${name}, ${formatMonth(month)}`;
  const dueDate = formatDay(charge.dueDate, 'dayMonth');
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View>
        <SplitRow>
          <Text variant="strong">{heading === 'student' ? name : formatMonth(month)}</Text>
          <Badge {...SETTLEMENT_BADGES[statement.settlement]} />
        </SplitRow>
        <Caption>
          {heading === 'student' ? `${formatMonth(month)} · pay by ${dueDate}` : `Pay by ${dueDate}`}
        </Caption>
      </View>
      <View style={payments.length === 0 && styles.spacedLines}>
        <AmountLine label={describeCharge(statement, formatAmount)} amount={due} />
        {payments.map((payment) => (
          <Touchable
            key={payment.id}
            accessibilityHint="Edit or delete this payment"
            onPress={() => navigation.navigate('Payment', { studentId: student.id, month, payment })}
          >
            <AmountLine
              label={`Payment ${formatDay(payment.paidOn, 'dayMonth')} · ${PAYMENT_METHOD_LABELS[payment.method]} ›`}
              amount={payment.amount}
              color="accent"
            />
          </Touchable>
        ))}
        {outstanding > 0 && <AmountLine label="Outstanding" amount={outstanding} color="red" />}
        {outstanding === 0 && remaining > 0 && remaining < due && (
          <AmountLine label="Left to pay" amount={remaining} />
        )}
        {credit > 0 && <AmountLine label="Credit" amount={credit} color="green" />}
      </View>
      <StatementActions statement={statement} cardLabel={label} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: 10 },
  spacedLines: { gap: SPACING.sm },
});
