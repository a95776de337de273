import { getLocales } from 'expo-localization';

import { readLocale } from '.';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [
    { languageTag: 'de-DE', decimalSeparator: ',', currencyCode: 'EUR' },
    { currency: 'EUR', decimalMark: ',' },
  ],
  [{ languageTag: 'ko-KR', currencyCode: null, regionCode: 'KR' }, { currency: 'KRW' }],
  [{ languageTag: 'en', currencyCode: null, regionCode: null }, { currency: 'USD' }],
  [{ languageTag: 'en-US@posix' }, { languageTag: 'en-US' }],
])('the device locale %j is read as %j', (deviceLocale, expected) => {
  getLocales.mockReturnValue([deviceLocale]);
  expect(readLocale()).toMatchObject(expected);
});
