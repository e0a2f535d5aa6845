import type * as Zustand from 'zustand';

// Stands in for the zustand module in Jest, as its testing guide describes.
const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions: (() => void)[] = [];

export const { createStore, useStore } = zustand;

export function create<State>(initializer: Zustand.StateCreator<State>) {
  return zustand.create<State>((set, get, store) => {
    // This `set` is outside the persist middleware, so a reset writes nothing to storage.
    resetFunctions.push(() => set(store.getInitialState(), true));
    return initializer(set, get, store);
  });
}

/** Returns every store to its initial state, as the end of the app's process does. */
export function resetStores(): void {
  resetFunctions.forEach((reset) => reset());
}
