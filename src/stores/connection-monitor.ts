import { AppState } from 'react-native';

import type { NetworkService } from '@/services/network';
import type { Services } from '@/services/services';

import { selectIsOnline, useConnection } from './connection';

const CHECK_INTERVAL_MS = 15_000;

/** Withheld images are never measured, so a slow measurement expires and is taken again. */
const SLOW_MEASUREMENT_LIFETIME_MS = 180_000;

export async function refreshNetworkState(network: NetworkService): Promise<void> {
  const next = await network.getState();
  useConnection.setState((current) => {
    const isSameLink = next.isConnected === current.isConnected && next.type === current.type;
    return isSameLink ? next : { ...next, isApiReachable: true, slowMeasuredAt: null };
  });
}

/** Keeps useConnection in step with the system and with requests. Returns the stop function. */
export function startConnectionMonitor({
  api,
  network,
}: Pick<Services, 'api' | 'network'>): () => void {
  function checkConnection(): void {
    if (AppState.currentState !== 'active') return;
    const state = useConnection.getState();
    const { slowMeasuredAt } = state;
    if (slowMeasuredAt !== null && Date.now() - slowMeasuredAt >= SLOW_MEASUREMENT_LIFETIME_MS) {
      useConnection.setState({ slowMeasuredAt: null });
    }
    // The outcome listener below records the probe's result.
    if (!selectIsOnline(state)) api.GET('/health').catch(() => undefined);
  }

  const timer = setInterval(checkConnection, CHECK_INTERVAL_MS);
  const removeNetworkListener = network.addChangeListener(() => void refreshNetworkState(network));
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    useConnection.setState({ appStateChangedAt: Date.now() });
    if (status === 'active') void refreshNetworkState(network);
  });
  const removeOutcomeListener = api.addOutcomeListener(({ isAnswered }) => {
    useConnection.setState(
      isAnswered ? { isConnected: true, isApiReachable: true } : { isApiReachable: false },
    );
  });

  return () => {
    clearInterval(timer);
    removeNetworkListener();
    appStateSubscription.remove();
    removeOutcomeListener();
  };
}
