import { getLocales } from 'expo-localization';

import { getRegionCurrency } from '@/rules/money/currencyList';

import type { DeviceLocale } from './types';

const FALLBACK_LANGUAGE_TAG = 'en-US';

function isValidLanguageTag(languageTag: string): boolean {
  try {
    return Intl.getCanonicalLocales(languageTag).length > 0;
  } catch {
    return false;
  }
}

export function readLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator, currencyCode, regionCode }] = getLocales();
  return {
    // A POSIX locale is reported as "en-US@posix", which Intl rejects.
    languageTag: isValidLanguageTag(languageTag) ? languageTag : FALLBACK_LANGUAGE_TAG,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    currency: currencyCode || getRegionCurrency(regionCode),
  };
}
