import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import type { Amount } from '@/rules/records/types';

import { AmountText } from './AmountText';
import { SplitRow } from './ui/SplitRow';
import { Text } from './ui/Text';

/** The amount moves to its own line when the label would be narrower than this. */
const MIN_LABEL_WIDTH = 110;

interface AmountLineProps {
  label: string;
  amount: Amount;
  /** Colours both the label and the amount. */
  color?: ColorName;
}

export function AmountLine({ label, amount, color }: AmountLineProps): ReactNode {
  const flexBasis = MIN_LABEL_WIDTH * useFontScale();
  return (
    <SplitRow>
      <Text variant="caption" color={color ?? 'secondary'} style={[styles.label, { flexBasis }]}>
        {label}
      </Text>
      <AmountText variant="number" amount={amount} color={color} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
