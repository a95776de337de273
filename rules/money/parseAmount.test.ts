import * as fc from 'fast-check';

import { MAX_AMOUNT } from '@/rules/records/limits';

import { formatAmount, formatAmountInput } from './formatAmount';
import { parseAmount } from './parseAmount';

const US_LOCALE = { languageTag: 'en-US', decimalMark: '.' };
const GERMAN_LOCALE = { languageTag: 'de-DE', decimalMark: ',' };

test.each([
  ['KRW', '200,000', 200000],
  ['KRW', '200.000', 200000],
  ['KRW', '₩200 000', 200000],
  ['KRW', '200000원', 200000],
  ['KRW', '２００，０００', 200000],
  ['EUR', '45,5', 4550],
  ['EUR', '45.50', 4550],
  ['EUR', '45,50 €', 4550],
  ['EUR', 'eur 45', 4500],
  ['EUR', '1.234,50', 123450],
  ['EUR', '1,234.50', 123450],
  ['EUR', "1'234.50", 123450],
  ['USD', '19.99', 1999],
  ['USD', '1,200', 120000],
  ['USD', '.5', 50],
  ['USD', '$.50', 50],
  ['USD', ' US$ 40. ', 4000],
  ['INR', 'Rs. 1,20,000', 12000000],
  ['KWD', '12.345', 12345],
  ['KWD', '١٢٫٣٤٥', 12345],
])('%s "%s" is read as %i', (currency, text, expected) => {
  expect(parseAmount(text, { ...US_LOCALE, currency })).toEqual({ ok: true, value: expected });
});

test('"1.200" is a grouped number where the decimal mark is a comma', () => {
  expect(parseAmount('1.200', { ...GERMAN_LOCALE, currency: 'EUR' })).toEqual({ ok: true, value: 120000 });
});

test.each([
  ['KRW', '30,5', 'has no decimals'],
  ['USD', '12.345', 'at most two decimals'],
  ['USD', '0,500', 'at most two decimals'],
  ['KWD', '12,345', 'read two ways'],
  ['USD', '', 'Enter an amount'],
  ['USD', '-5', 'negative'],
  ['USD', '1e3', 'in digits'],
  ['USD', '12,34,5', 'in digits'],
  ['USD', '45 50', 'in digits'],
  ['USD', '200k', 'in digits'],
  ['USD', '50¢', 'in digits'],
  ['KRW', '20만원', 'in digits'],
  ['VND', '200k₫', 'in digits'],
  ['KRW', '1000000000001', 'at most ₩1,000,000,000,000'],
])('%s "%s" is refused: %s', (currency, text, expectedMessage) => {
  const result = parseAmount(text, { ...US_LOCALE, currency });
  expect(result).toEqual({ ok: false, message: expect.stringContaining(expectedMessage) });
});

test.each([formatAmount, formatAmountInput])('parseAmount inverts %p', (toText) => {
  const locales = fc.constantFrom(
    US_LOCALE,
    GERMAN_LOCALE,
    { languageTag: 'fr-FR', decimalMark: ',' },
    { languageTag: 'de-CH', decimalMark: '.' },
    { languageTag: 'en-IN', decimalMark: '.' },
  );
  const currencies = fc.constantFrom('KRW', 'USD', 'EUR', 'KWD', 'BRL');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), locales, currencies, (amount, locale, currency) => {
      const format = { ...locale, currency };
      expect(parseAmount(toText(amount, format), format)).toEqual({ ok: true, value: amount });
    }),
  );
});
