import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLOR_SCHEMES, SIZE } from '@/constants/theme';
import type { Device } from '@/device/types';
import { MetronomeProvider } from '@/hooks/metronome/MetronomeProvider';
import { StoreContext, useActions, useAppStore } from '@/hooks/useAppStore';
import { ColorsContext } from '@/hooks/useColors';
import { DeviceContext } from '@/hooks/useDevice';
import { CrashScreen } from '@/screens/recovery/CrashScreen';
import { LoadFailureScreen } from '@/screens/recovery/LoadFailureScreen';
import { RootNavigator } from '@/screens/RootNavigator';
import { createAppStore } from '@/store/createAppStore';

/** Renders nothing until the records are loaded, so that the first frame already has the right figures and masking. */
function AppContent(): ReactNode {
  const status = useAppStore((state) => state.status);
  const { loadRecords } = useActions();
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const isLoading = status === 'loading' || (!isFontLoaded && !fontError);

  useEffect(() => {
    void loadRecords();
  }, [loadRecords]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <LoadFailureScreen failure={status} />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <MetronomeProvider>
        <RootNavigator />
      </MetronomeProvider>
    </ErrorBoundary>
  );
}

export function App({ device }: { device: Device }): ReactNode {
  const [store] = useState(() => createAppStore(device));
  const colors = useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: colors.page }]}>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <StoreContext value={store}>
              <ColorsContext value={colors}>
                <View role="main" style={styles.column}>
                  <AppContent />
                  <ToastHost />
                </View>
              </ColorsContext>
            </StoreContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
});
