import type { NotificationRequestInput } from 'expo-notifications';
import { AppState } from 'react-native';

// Jest's stand-ins for the three Expo modules under the production PushService.

type Notification = { request: NotificationRequestInput };
type Response = { notification: Notification };

function createSystemState() {
  return {
    permission: { status: 'granted', canAskAgain: true },
    tray: [] as Notification[],
    lastResponse: null as Response | null,
    receivedListeners: new Set<(notification: Notification) => void>(),
    responseListeners: new Set<(response: Response) => void>(),
    tasksByName: new Map<string, () => Promise<unknown>>(),
    registeredTaskNames: new Set<string>(),
  };
}

export const notificationSystem = createSystemState();

export function resetNotificationSystem(): void {
  Object.assign(notificationSystem, createSystemState());
}

/** Taps the first notification in the tray. */
export function tapNotification(): Response {
  const notification = notificationSystem.tray.shift();
  if (!notification) throw new Error('The notification tray is empty');
  const response = { notification };
  notificationSystem.lastResponse = response;
  notificationSystem.responseListeners.forEach((listener) => listener(response));
  return response;
}

/** Runs each registered background task, as the system's scheduler does, and returns the results. */
export function runBackgroundTasks(): Promise<unknown[]> {
  const { registeredTaskNames, tasksByName } = notificationSystem;
  return Promise.all([...registeredTaskNames].map((name) => tasksByName.get(name)?.()));
}

export const notificationsModule = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => notificationSystem.permission,
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    if (AppState.currentState !== 'active') notificationSystem.tray.push({ request });
    else notificationSystem.receivedListeners.forEach((listener) => listener({ request }));
  },
  getPresentedNotificationsAsync: async () => notificationSystem.tray,
  async dismissNotificationAsync(identifier: string) {
    notificationSystem.tray = notificationSystem.tray.filter(
      ({ request }) => request.identifier !== identifier,
    );
  },
  addNotificationReceivedListener: (listener: (notification: Notification) => void) =>
    addListener(notificationSystem.receivedListeners, listener),
  addNotificationResponseReceivedListener: (listener: (response: Response) => void) =>
    addListener(notificationSystem.responseListeners, listener),
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse() {
    notificationSystem.lastResponse = null;
  },
};

export const taskManagerModule = {
  defineTask: (name: string, task: () => Promise<unknown>) =>
    notificationSystem.tasksByName.set(name, task),
};

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async (name: string) =>
    notificationSystem.registeredTaskNames.add(name),
  ),
  unregisterTaskAsync: async (name: string) => notificationSystem.registeredTaskNames.delete(name),
};

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
