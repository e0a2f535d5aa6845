import { Stack } from 'expo-router';

import { ToastHost } from '@/components/toast-host';
import { AlertHost } from '@/features/alerts/alert-host';
import { useFeedbackSync } from '@/features/feedback/feedback-queue';
import { useRadioPlayer } from '@/features/live/use-radio-player';
import { SystemTheme } from '@/features/shell/system-theme';
import { useWithdrawalSync } from '@/queries/use-withdrawal-sync';

export { CrashScreen as ErrorBoundary } from '@/features/shell/fallback-screens';

/** The tabs stay under a deep-linked screen, so Back leads to Read. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useRadioPlayer();
  useWithdrawalSync();
  useFeedbackSync();
  return (
    <SystemTheme>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="alert-explanation"
          options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        />
      </Stack>
      <AlertHost />
      <ToastHost />
    </SystemTheme>
  );
}
