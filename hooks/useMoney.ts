import type { MoneyFormat } from '@/rules/money/currency';
import { AMOUNT_MASK, type AmountFormatter, formatAmount } from '@/rules/money/formatAmount';

import { useAppStore } from './useAppStore';
import { useDevice } from './useDevice';

export function useMoneyFormat(): MoneyFormat {
  const { locale } = useDevice();
  const currency = useAppStore((state) => state.studio.settings.currency);
  return { ...locale, currency };
}

export function useAreAmountsHidden(): boolean {
  return useAppStore((state) => state.studio.settings.hideAmounts);
}

/** Returns the formatter for every amount on screen. It masks while amounts are hidden. */
export function useAmountFormatter(): AmountFormatter {
  const format = useMoneyFormat();
  const areAmountsHidden = useAreAmountsHidden();
  return (amount) => (areAmountsHidden ? AMOUNT_MASK : formatAmount(amount, format));
}
