import { weakMapMemoize } from 'reselect';

import type { Amount } from '@/rules/records/types';

import { getDecimalCount, type MoneyFormat } from './currency';

export const AMOUNT_MASK = '•••';

/** Digits of any script, with single separators between them. */
const NUMBER_PATTERN = /\p{Nd}+(?:[.,'’\u00A0\u202F\u066B\u066C]\p{Nd}+)*/gu;

/** Formats an amount for display. It may return `AMOUNT_MASK`. */
export type AmountFormatter = (amount: Amount) => string;

const getNumberFormat = weakMapMemoize((languageTag: string, currency: string): Intl.NumberFormat => {
  const decimalCount = getDecimalCount(currency);
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
});

function toMajorUnits(amount: Amount, currency: string): number {
  return amount / 10 ** getDecimalCount(currency);
}

export function formatAmount(amount: Amount, { currency, languageTag }: MoneyFormat): string {
  return getNumberFormat(languageTag, currency).format(toMajorUnits(amount, currency));
}

/** Formats an amount for a text field: no symbol and no grouping, so that deleting a digit leaves it valid. */
export function formatAmountInput(amount: Amount, { currency, decimalMark }: MoneyFormat): string {
  return toMajorUnits(amount, currency).toFixed(getDecimalCount(currency)).replace('.', decimalMark);
}

/** Masks every number in `text` that carries the currency's sign. */
export function maskAmounts(text: string, format: MoneyFormat): string {
  const [prefix, suffix] = formatAmount(0, format).split(NUMBER_PATTERN);
  // Longest first, so that "$5" does not match the start of "$50".
  const numbers = [...(text.match(NUMBER_PATTERN) ?? [])].sort(
    (first, second) => second.length - first.length,
  );
  return numbers.reduce((masked, digits) => masked.replaceAll(prefix + digits + suffix, AMOUNT_MASK), text);
}
