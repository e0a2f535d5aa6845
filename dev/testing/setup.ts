import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { NOW } from './factories';
import { resetNotificationSystem } from './fake-notification-modules';
import { resetStores } from './resettable-zustand';

jest.mock('zustand', () => jest.requireActual('./resettable-zustand'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./fake-notification-modules').notificationsModule,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./fake-notification-modules').taskManagerModule,
);
jest.mock(
  'expo-background-task',
  () => jest.requireActual('./fake-notification-modules').backgroundTaskModule,
);

// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));

// FlashList draws no rows until it has measured them. These are the mocks of its own jestSetup.js,
// which cannot be loaded because it also replaces FlashList with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// react-native-render-html warns about two renders less than 60 ms of real time apart.
let elapsedMs = 0;
jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 60));

/** Android cannot read a larger value back, which the library's mock does not simulate. */
const MAXIMUM_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

jest.mocked(AsyncStorage.getItem).mockImplementation(async (key) => {
  const value = (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null;
  if (value !== null && Buffer.byteLength(value) > MAXIMUM_VALUE_BYTE_COUNT) {
    throw new Error(`The value of ${key} exceeds ${MAXIMUM_VALUE_BYTE_COUNT} bytes`);
  }
  return value;
});

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  AppState.currentState = 'active';
  resetStores();
  resetNotificationSystem();
  await AsyncStorage.clear();
  // Without this, the first-launch explanation covers Read.
  await AsyncStorage.multiSet([
    ['lokdhara:alert-explanation', JSON.stringify({ version: 1, state: { isPending: false } })],
  ]);
});
