import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/services';

import { resetStores } from './resettable-zustand';

type RenderOptions = { services: Services; initialUrl?: string };

/** Enough for a chain of zero-delay timers: TanStack Query uses one for each notification. */
const SETTLE_STEP_COUNT = 5;

/** Launches the whole app and lets undelayed requests finish. */
export async function renderApp({ services, initialUrl = '/' }: RenderOptions): Promise<void> {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
}

/** Ends the app and launches it again. Only AsyncStorage and `services` keep their state. */
export async function restartApp(options: RenderOptions): Promise<void> {
  await advanceTime(0);
  screen.unmount();
  resetStores();
  await renderApp(options);
}

/** Advances the fake clock by `durationMs`, then lets the resulting updates render. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Moves the app to the foreground (`active`) or the background. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
  await advanceTime(0);
}

/** Keeps the app in the background for `durationMs`, then returns it to the foreground. */
export async function suspendApp(durationMs: number): Promise<void> {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}
