import { AppState } from 'react-native';
import * as v from 'valibot';
import { create } from 'zustand';

import type { ApiClient } from '@/api/client';

import { createPersistedStore } from './persisted-store';

const TICK_INTERVAL_MS = 60_000;

/** A cached reply keeps its original Date header, so smaller differences are noise. */
const OFFSET_TOLERANCE_MS = 120_000;

/** The server's clock minus the phone's. */
const useClockOffset = createPersistedStore({
  name: 'clock-offset',
  version: 1,
  schema: v.object({ offsetMs: v.number() }),
  initialState: { offsetMs: 0 },
});

const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

/** Corrects `phoneTime`, in epoch milliseconds, by the last known offset. */
export function convertToServerTime(phoneTime: number): number {
  return phoneTime + useClockOffset.getState().offsetMs;
}

export function getServerNow(): number {
  return convertToServerTime(Date.now());
}

/** Returns getServerNow(), and renders the caller again every TICK_INTERVAL_MS. */
export function useNow(): number {
  return useClock((state) => state.now);
}

/** Keeps useNow current and the offset in step with the API's replies. Returns the stop function. */
export function startClock(api: ApiClient): () => void {
  const updateNow = () => useClock.setState({ now: getServerNow() });
  updateNow();

  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', updateNow);
  const removeOutcomeListener = api.addOutcomeListener(({ serverTime }) => {
    if (serverTime === null) return;
    if (Math.abs(serverTime - getServerNow()) < OFFSET_TOLERANCE_MS) return;
    void useClockOffset.saveState({ offsetMs: serverTime - Date.now() });
    updateNow();
  });

  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    removeOutcomeListener();
  };
}
