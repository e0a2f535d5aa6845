import { create } from 'zustand';

import { type ConnectionQuality, shouldLoadImages } from '@/domain/image-policy';
import { classifyTransfer, type Transfer } from '@/domain/link-speed';
import type { NetworkState } from '@/services/network';

import { useSettings } from './settings';

export type ConnectionState = NetworkState & {
  /** False from a request that got no reply until the next one that does. */
  isApiReachable: boolean;
  /** When an image last showed a slow link, in epoch milliseconds. */
  slowMeasuredAt: number | null;
  /** When the app last entered or left the foreground, in epoch milliseconds. */
  appStateChangedAt: number;
};

export const useConnection = create<ConnectionState>(() => ({
  isConnected: true,
  type: 'other',
  is2g: false,
  isApiReachable: true,
  slowMeasuredAt: null,
  appStateChangedAt: 0,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isApiReachable;
}

export function selectIsSlow(state: ConnectionState): boolean {
  return state.is2g || state.slowMeasuredAt !== null;
}

export function selectQuality(state: ConnectionState): ConnectionQuality {
  return { type: state.type, isSlow: selectIsSlow(state) };
}

/** The device's link alone, whether or not the API answers. */
export function useIsConnected(): boolean {
  return useConnection((state) => state.isConnected);
}

export function useIsOnline(): boolean {
  return useConnection(selectIsOnline);
}

export function useIsSlowNetwork(): boolean {
  return useConnection(selectIsSlow);
}

/** Returns whether the image mode allows downloads on the current connection. */
export function useShouldLoadImages(): boolean {
  const imageMode = useSettings((settings) => settings.imageMode);
  return useConnection((state) => shouldLoadImages(imageMode, selectQuality(state)));
}

export function recordImageTransfer(transfer: Transfer): void {
  // The system pauses image downloads in the background, and that time is not the link's.
  if (Date.now() - transfer.durationMs < useConnection.getState().appStateChangedAt) return;
  const speed = classifyTransfer(transfer);
  if (speed === 'unknown') return;
  useConnection.setState({ slowMeasuredAt: speed === 'slow' ? Date.now() : null });
}
