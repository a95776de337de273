import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WeekdayField } from '@/components/form/WeekdayField';
import { NavRow } from '@/components/ui/NavRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions, useSettings } from '@/hooks/useAppStore';
import { formatCurrencyName } from '@/rules/money/currencyList';
import { DEFAULT_SETTINGS } from '@/rules/records/settings';
import type { RootScreenProps } from '@/screens/routes';

import { BackupSection } from './BackupSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const settings = useSettings();
  const { updateSettings } = useActions();
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <View>
          <NavRow
            icon="cash-outline"
            label="Currency"
            detail={formatCurrencyName(settings.currency)}
            onPress={() => navigation.navigate('Currency')}
          />
          <NavRow
            icon="time-outline"
            label="Default lesson duration"
            detail={`${settings.defaultDuration} min`}
            onPress={() => navigation.navigate('DefaultDuration')}
          />
        </View>
        <WeekdayField
          label="First day of week"
          weekStart={DEFAULT_SETTINGS.weekStart}
          value={settings.weekStart}
          onChange={(weekStart) => updateSettings({ weekStart })}
        />
        <SwitchRow
          label="Hide amounts"
          hint="Shows ••• for every amount, also after a restart."
          value={settings.hideAmounts}
          onChange={(hideAmounts) => updateSettings({ hideAmounts })}
        />
        <BackupSection />
      </ScreenScrollView>
    </Screen>
  );
}
