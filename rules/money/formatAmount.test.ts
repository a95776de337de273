import { maskAmounts } from './formatAmount';

test.each([
  ['en-US', 'USD', 'Pay $5 of $1,250.50 by 5 March 2027.', 'Pay ••• of ••• by 5 March 2027.'],
  ['de-DE', 'EUR', 'Pay 1.250,50\u00A0€ by 16:00.', 'Pay ••• by 16:00.'],
])('maskAmounts masks amounts and no other number, in %s', (languageTag, currency, text, expected) => {
  expect(maskAmounts(text, { languageTag, currency })).toBe(expected);
});
