import { App } from '@/App';
import { device } from '@/device';
import type { Device } from '@/device/types';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';

/** Starts the app on the real device, with the parts in `overridesPromise` replaced. */
export function registerApp(overridesPromise: Promise<Partial<Device>>): void {
  const devicePromise = overridesPromise.then((overrides) => ({ ...device, ...overrides }));

  function LoadedApp(): ReactNode {
    return <App device={use(devicePromise)} />;
  }

  registerRootComponent(() => (
    <Suspense>
      <LoadedApp />
    </Suspense>
  ));
}
