import currencyByRegion from 'country-to-currency';
import { code as findIsoCurrency } from 'currency-codes';

import { normalizeForSearch } from '@/rules/text/characters';

const FALLBACK_CURRENCY = 'USD';
const CURRENCY_BY_REGION: Record<string, string> = currencyByRegion;

export function getRegionCurrency(regionCode: string | null | undefined): string {
  return CURRENCY_BY_REGION[regionCode ?? ''] ?? FALLBACK_CURRENCY;
}

/** Returns the code with its ISO 4217 name: "KRW · Won". */
export function formatCurrencyName(currency: string): string {
  const name = findIsoCurrency(currency)?.currency;
  return name ? `${currency} · ${name}` : currency;
}

/** Lists the circulating currencies whose code, name or country contains `query`. */
export function searchCurrencies(query: string): string[] {
  const normalizedQuery = normalizeForSearch(query);
  return [...new Set(Object.values(CURRENCY_BY_REGION))].sort().filter((currency) => {
    const countries = findIsoCurrency(currency)?.countries ?? [];
    return normalizeForSearch([formatCurrencyName(currency), ...countries].join(' ')).includes(
      normalizedQuery,
    );
  });
}
