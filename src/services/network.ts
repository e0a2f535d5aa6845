import * as NetInfo from '@react-native-community/netinfo';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';

import type { ConnectionType } from '@/domain/image-policy';

export type NetworkState = { isConnected: boolean; type: ConnectionType; is2g: boolean };

export type NetworkService = {
  getState: () => Promise<NetworkState>;
  /**
   * Calls `listener` when the state may have changed. It gets no payload, because events queued
   * while the app was in the background are stale. Returns the unsubscribe function.
   */
  addChangeListener: (listener: () => void) => () => void;
};

const CONNECTION_TYPES: Partial<Record<NetworkStateType, ConnectionType>> = {
  [NetworkStateType.WIFI]: 'wifi',
  [NetworkStateType.ETHERNET]: 'wifi',
  [NetworkStateType.CELLULAR]: 'cellular',
};

/** For a moment after its `isConnected: false` event, Android 13 still returns the lost network. */
const LOST_NETWORK_DELAY_MS = 1_000;

/** expo-network never reports the cellular generation, so that alone comes from netinfo. */
export function createDeviceNetwork(): NetworkService {
  // By default netinfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let disconnectedAt: number | null = null;

  return {
    async getState() {
      if (disconnectedAt !== null && Date.now() - disconnectedAt < LOST_NETWORK_DELAY_MS) {
        return { isConnected: false, type: 'other', is2g: false };
      }
      const state = await getNetworkStateAsync();
      return {
        isConnected: state.isConnected ?? true,
        type: CONNECTION_TYPES[state.type ?? NetworkStateType.UNKNOWN] ?? 'other',
        is2g: state.type === NetworkStateType.CELLULAR && (await isCellular2g()),
      };
    },
    addChangeListener(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        disconnectedAt = Platform.OS === 'android' && isConnected === false ? Date.now() : null;
        listener();
      });
      const removeNetInfoListener = NetInfo.addEventListener(() => listener());
      return () => {
        subscription.remove();
        removeNetInfoListener();
      };
    },
  };
}

async function isCellular2g(): Promise<boolean> {
  // Without an interface name, fetch returns the state of the last event, which can be stale.
  const state = await NetInfo.fetch('cellular');
  return state.type === 'cellular' && state.details.cellularGeneration === '2g';
}
