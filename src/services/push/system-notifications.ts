import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushNotification, PushPermission, PushService } from './push-service';

const CHANNEL_ID = 'breaking-news';

/** In the foreground the app draws its own banner, so the system presents nothing. */
export function suppressForegroundPresentation(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

/** Creates or renames the Android notification channel. */
export async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function getPermission(): Promise<PushPermission> {
  // On Android the reply's `granted` stays true when the app's notifications are switched off.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

export async function requestPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted' && canAskAgain) await Notifications.requestPermissionsAsync();
  return getPermission();
}

export async function presentAlert(
  { id, articleId, title }: PushNotification & { id: string },
  heading: string,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: heading, body: title, data: { articleId }, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Removes the alerts from the notification tray, except those in `keptAlertIds`. */
export async function dismissAlertsExcept(keptAlertIds: string[]): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const { identifier } = notification.request;
    // The tray also holds the radio's media notification.
    if (parseAlert(notification) && !keptAlertIds.includes(identifier)) {
      await Notifications.dismissNotificationAsync(identifier);
    }
  }
}

export const addAlertListener: PushService['onNotification'] = (handler) => {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const alert = parseAlert(notification);
    if (alert) handler(alert);
  });
  return () => subscription.remove();
};

export const addTapListener: PushService['onTap'] = (handler) => {
  let handledIdentifier: string | null = null;

  // The tap that launches the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const alert = parseAlert(notification);
    if (!alert || notification.request.identifier === handledIdentifier) return;
    handledIdentifier = notification.request.identifier;
    handler({ articleId: alert.articleId });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function parseAlert({ request }: Notifications.Notification): PushNotification | null {
  const articleId = request.content.data?.articleId;
  return typeof articleId === 'string' ? { articleId, title: request.content.body ?? '' } : null;
}
