import { Stack } from 'expo-router';

import { ToastHost } from '@/components/toast-host';
import { SystemTheme } from '@/features/shell/system-theme';
import { useWithdrawalSync } from '@/queries/use-withdrawal-sync';

export { CrashScreen as ErrorBoundary } from '@/features/shell/fallback-screens';

/** The tabs stay under a deep-linked screen, so Back leads to Read. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useWithdrawalSync();
  return (
    <SystemTheme>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </SystemTheme>
  );
}
