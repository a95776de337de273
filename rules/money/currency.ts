export const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

/**
 * ISO 4217 minor units, for the currencies that do not have two. This table is part of the storage
 * format: `Intl` is not used because its digits vary between engines, which would rescale stored amounts.
 */
// prettier-ignore
const ZERO_DECIMAL_CURRENCIES = [
  'BIF', 'CLP', 'DJF', 'GNF', 'ISK', 'JPY', 'KMF', 'KRW', 'PYG', 'RWF', 'UGX', 'UYI', 'VND', 'VUV', 'XAF', 'XOF', 'XPF',
];
const THREE_DECIMAL_CURRENCIES = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  if (THREE_DECIMAL_CURRENCIES.includes(currency)) return 3;
  return 2;
}

/** The currency, and the device conventions used to read and write its amounts. */
export interface MoneyFormat {
  currency: string;
  languageTag: string;
  decimalMark: '.' | ',';
}
