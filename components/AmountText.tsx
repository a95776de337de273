import type { ReactNode } from 'react';

import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useAmountFormatter } from '@/hooks/useMoney';
import type { Amount } from '@/rules/records/types';

import { useCardContentWidth } from './ui/Card';
import { Text } from './ui/Text';

/** An upper estimate of the mean character width of a bold amount, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.64;

interface AmountTextProps {
  amount: Amount;
  variant: 'figure' | 'number';
  color?: ColorName;
}

/** An amount inside a card. It shrinks to fit one line, because a number broken in two is easily misread. */
export function AmountText({ amount, variant, color }: AmountTextProps): ReactNode {
  const text = useAmountFormatter()(amount);
  const lineWidth = useCardContentWidth();
  const fittingSize = lineWidth / (text.length * CHARACTER_WIDTH_EM * useFontScale());
  return (
    <Text
      variant={variant}
      color={color}
      style={{ fontSize: Math.min(TYPOGRAPHY[variant].fontSize, fittingSize) }}
    >
      {text}
    </Text>
  );
}
