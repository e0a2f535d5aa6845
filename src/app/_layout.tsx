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

/** iOS 26 goes back on a right swipe anywhere, which competes with the pager and the seek bar. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export default function RootLayout() {
  useRadioPlayer();
  useWithdrawalSync();
  useFeedbackSync();
  return (
    <SystemTheme>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="article/[id]" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="video/[id]" options={EDGE_SWIPE_OPTIONS} />
        {/* Not a modal presentation, which iOS draws above AlertHost and ToastHost. */}
        <Stack.Screen
          name="alert-explanation"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
      </Stack>
      <AlertHost />
      <ToastHost />
    </SystemTheme>
  );
}
