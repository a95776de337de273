import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavRow } from '@/components/ui/NavRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { SearchField } from '@/components/ui/SearchField';
import { useActions, useStudio } from '@/hooks/useAppStore';
import { canChangeCurrency, changeCurrency, getDecimalShift } from '@/rules/money/changeCurrency';
import { formatCurrencyName, searchCurrencies } from '@/rules/money/currencyList';
import type { RootScreenProps } from '@/screens/routes';

const FACE_VALUE_MESSAGE = 'Your figures keep their face value: 200 stays 200. Nothing is converted.';
const ROUNDING_MESSAGE = 'The two currencies differ in decimals, so rounding may leave small balances.';

export function CurrencyScreen({ navigation }: RootScreenProps<'Currency'>): ReactNode {
  const studio = useStudio();
  const { runCommand, showToast } = useActions();
  const [query, setQuery] = useState('');
  const [pendingCurrency, setPendingCurrency] = useState<string>();

  async function applyCurrency(currency: string): Promise<void> {
    setPendingCurrency(undefined);
    if (await runCommand(changeCurrency(currency), `Currency set to ${currency}`)) navigation.goBack();
  }

  async function selectCurrency(currency: string): Promise<void> {
    Keyboard.dismiss();
    if (currency === studio.settings.currency || studio.students.length === 0) await applyCurrency(currency);
    else if (canChangeCurrency(studio, currency)) setPendingCurrency(currency);
    else showToast(`Can’t change to ${currency}: one of your amounts would pass its limit.`, 'error');
  }

  return (
    <Screen title="Currency" subtitle={`Now ${formatCurrencyName(studio.settings.currency)}`}>
      <ScreenToolbar>
        <SearchField label="Search currencies" value={query} onChange={setQuery} />
      </ScreenToolbar>
      <ScreenList
        data={searchCurrencies(query)}
        initialNumToRender={16}
        ItemSeparatorComponent={null}
        keyExtractor={(currency) => currency}
        renderItem={({ item }) => (
          <NavRow label={formatCurrencyName(item)} onPress={() => selectCurrency(item)} />
        )}
        ListEmptyComponent={
          <EmptyState icon="search" title="No match" message="Try a code, a name or a country." />
        }
      />
      {pendingCurrency && (
        <ConfirmSheet
          title={`Change to ${pendingCurrency}?`}
          message={
            getDecimalShift(studio, pendingCurrency) === 0
              ? FACE_VALUE_MESSAGE
              : `${FACE_VALUE_MESSAGE} ${ROUNDING_MESSAGE}`
          }
          confirmLabel="Change currency"
          onConfirm={() => applyCurrency(pendingCurrency)}
          onClose={() => setPendingCurrency(undefined)}
        />
      )}
    </Screen>
  );
}
