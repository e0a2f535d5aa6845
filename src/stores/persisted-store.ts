import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { reportSaveFailure } from './save-failures';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /**
   * Applies `update` at once and writes the state to storage. A failed write resolves to false; the
   * update stays in memory.
   */
  saveState: (update: Partial<State> | ((state: State) => Partial<State>)) => Promise<boolean>;
  /** False if the stored value could not be read. The store then refuses to overwrite it. */
  isLoaded: () => boolean;
};

type PersistedStoreOptions<State> = {
  name: string;
  /** Raise it, and add a `migrate` step, when `schema` rejects what an earlier release stored. */
  version: number;
  /** A stored value that does not match is replaced by `initialState`. */
  schema: v.GenericSchema<unknown, State>;
  initialState: NoInfer<State>;
  migrate?: (storedState: unknown, storedVersion: number) => NoInfer<State>;
  /** False for a store that is written repeatedly without the reader asking for it. */
  reportsSaveFailures?: boolean;
};

const KEY_PREFIX = 'lokdhara:';

type LaunchValues = { valuesByKey: Map<string, string | null> | null; unreadableKeys: string[] };

/** Stored values, read once at launch, so that a store created later hydrates at once. */
const useLaunchValues = create<LaunchValues>(() => ({ valuesByKey: null, unreadableKeys: [] }));

const storage: StateStorage = {
  getItem: (key) => useLaunchValues.getState().valuesByKey?.get(key) ?? null,
  async setItem(key, value) {
    if (!isKeyLoaded(key)) {
      throw new Error(`Refusing to overwrite ${key}: loadPersistedStores has not read it`);
    }
    await AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Hydrates every persisted store. A second call does nothing. */
export async function loadPersistedStores(): Promise<void> {
  if (useLaunchValues.getState().valuesByKey) return;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const valuesByKey = new Map<string, string | null>();
  const unreadableKeys: string[] = [];
  // multiGet rejects for all keys if one value is unreadable, as one over 2 MB is on Android.
  await Promise.all(
    keys.map((key) =>
      AsyncStorage.getItem(key).then(
        (value) => valuesByKey.set(key, value),
        () => unreadableKeys.push(key),
      ),
    ),
  );
  // A concurrent call may have finished first, and the stores may have changed since.
  if (useLaunchValues.getState().valuesByKey) return;
  useLaunchValues.setState({ valuesByKey, unreadableKeys });
}

function isKeyLoaded(key: string): boolean {
  const { valuesByKey, unreadableKeys } = useLaunchValues.getState();
  return valuesByKey !== null && !unreadableKeys.includes(key);
}

export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate,
  reportsSaveFailures = true,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const store = create(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      merge(storedState) {
        const result = v.safeParse(schema, storedState);
        return result.success ? result.output : initialState;
      },
    }),
  );
  useLaunchValues.subscribe(() => void store.persist.rehydrate());

  const saveState: PersistedStore<State>['saveState'] = async (update) => {
    try {
      await store.setState(update);
      return true;
    } catch (error) {
      if (reportsSaveFailures) reportSaveFailure(error);
      return false;
    }
  };
  return Object.assign(store, { saveState, isLoaded: () => isKeyLoaded(KEY_PREFIX + name) });
}
