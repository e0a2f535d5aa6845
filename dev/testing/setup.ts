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
