import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/services';

/** Starts the app with the `services` of an entry point. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context('./app');

  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
