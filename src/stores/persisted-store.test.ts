import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { resetStores } from '@/dev/testing/resettable-zustand';
import { runWithUnreadableStore } from '@/dev/testing/storage-helpers';

import { createPersistedStore, loadPersistedStores } from './persisted-store';
import { useSaveFailures } from './save-failures';

function createCounterStore(options = {}) {
  return createPersistedStore({
    name: 'counter',
    version: 1,
    schema: v.object({ count: v.number() }),
    initialState: { count: 0 },
    ...options,
  });
}

function storeCount(count, name = 'counter') {
  return AsyncStorage.setItem(`lokdhara:${name}`, JSON.stringify({ version: 1, state: { count } }));
}

it('restores the saved state after a restart', async () => {
  const store = createCounterStore();
  await loadPersistedStores();
  await store.saveState({ count: 7 });

  resetStores();
  await loadPersistedStores();

  expect(store.getState()).toEqual({ count: 7 });
});

it('hydrates a store that is created after the load at once', async () => {
  await storeCount(7);
  await loadPersistedStores();

  expect(createCounterStore().getState()).toEqual({ count: 7 });
});

it.each(['{"version":1,"sta', 'null', '{"version":1,"state":{"count":"7"}}'])(
  'starts from initialState when the stored value is %s',
  async (storedValue) => {
    await AsyncStorage.setItem('lokdhara:counter', storedValue);
    await loadPersistedStores();

    expect(createCounterStore().getState()).toEqual({ count: 0 });
  },
);

it('migrates the state of an earlier version', async () => {
  await storeCount(7, 'migrated');
  await loadPersistedStores();

  const store = createCounterStore({
    name: 'migrated',
    version: 2,
    migrate: ({ count }) => ({ count: count * 10 }),
  });

  expect(store.getState()).toEqual({ count: 70 });
});

it('reports a failed write and resolves to false', async () => {
  await loadPersistedStores();
  const store = createCounterStore();
  const error = new Error('database or disk is full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error);

  expect(await store.saveState({ count: 1 })).toBe(false);
  expect(useSaveFailures.getState().lastError).toBe(error);
});

it('does not overwrite a stored value before the load', async () => {
  await storeCount(7);
  const store = createCounterStore();

  await store.saveState({ count: 1 });
  await loadPersistedStores();

  expect(store.getState()).toEqual({ count: 7 });
});

it('does not overwrite a stored value that could not be read', async () => {
  await storeCount(7);
  const store = createCounterStore();
  await runWithUnreadableStore('counter', loadPersistedStores);

  await store.saveState({ count: 1 });
  resetStores();
  await loadPersistedStores();

  expect(store.getState()).toEqual({ count: 7 });
});

it('loads the other stores when one value cannot be read', async () => {
  await storeCount(7);
  await storeCount(1, 'oversized');

  await runWithUnreadableStore('oversized', loadPersistedStores);

  expect(createCounterStore().getState()).toEqual({ count: 7 });
});

it('keeps newer state when loadPersistedStores is called again', async () => {
  await storeCount(7);
  const store = createCounterStore();
  await loadPersistedStores();
  await store.saveState({ count: 8 });

  await loadPersistedStores();

  expect(store.getState()).toEqual({ count: 8 });
});
