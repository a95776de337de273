import { type ReactNode, useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useAreAmountsHidden, useMoneyFormat } from '@/hooks/useMoney';
import { AMOUNT_MASK, formatAmount } from '@/rules/money/formatAmount';
import { parseAmount } from '@/rules/money/parseAmount';

/** Shows how the text was read. While amounts are hidden, it is masked unless it has the focus. */
export function AmountField({ value, error, ...props }: TextFieldProps): ReactNode {
  const format = useMoneyFormat();
  const [isFocused, setIsFocused] = useState(false);
  const areAmountsHidden = useAreAmountsHidden();
  const isMasked = areAmountsHidden && !isFocused && value !== '';

  const parsed = parseAmount(value, format);
  const hint = parsed.ok ? `Read as ${formatAmount(parsed.value, format)}` : `In ${format.currency}`;
  const content = isMasked
    ? { value: AMOUNT_MASK, hint: 'Tap to see or edit', error: error && 'Tap to correct this amount.' }
    : { value, hint, error };

  return (
    <TextField
      {...props}
      {...content}
      inputMode="decimal"
      // On iOS, a selection made on the mask leaves the caret inside the revealed amount.
      selectTextOnFocus={!areAmountsHidden}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
