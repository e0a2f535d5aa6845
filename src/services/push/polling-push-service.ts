import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Schemas } from '@/api/types';

import { startForegroundPolling } from './foreground-polling';
import { getInstallationId } from './installation-id';
import type { PushService } from './push-service';
import {
  addAlertListener,
  addTapListener,
  dismissAlertsExcept,
  getPermission,
  presentAlert,
  requestPermission,
  suppressForegroundPresentation,
  upsertChannel,
} from './system-notifications';

export type AlertPollResult = {
  /** The alerts to show now, oldest first. */
  newAlerts: Schemas['Alert'][];
  /** Every alert that is still valid. Any other is removed from the notification tray. */
  activeAlertIds: string[];
};

type PollingPushOptions = {
  pollAlerts: () => Promise<AlertPollResult>;
  /** Returns the name of the channel and the title of a notification, in the reader's language. */
  getHeading: () => string;
};

const BACKGROUND_TASK_NAME = 'poll-alerts';

/** The shortest interval that Android allows. iOS chooses its own. */
const BACKGROUND_INTERVAL_MINUTES = 15;

/**
 * Creates a PushService that needs no vendor: it polls and posts local notifications. Call it at
 * the entry point's top level, because a background launch runs the task without mounting the app.
 */
export function createPollingPushService({
  pollAlerts,
  getHeading,
}: PollingPushOptions): PushService {
  let stopForegroundPolling: (() => void) | null = null;

  async function deliverAlerts(): Promise<void> {
    const { newAlerts, activeAlertIds } = await pollAlerts();
    for (const alert of newAlerts) await presentAlert(alert, getHeading());
    await dismissAlertsExcept(activeAlertIds);
  }

  suppressForegroundPresentation();
  defineTask(BACKGROUND_TASK_NAME, () =>
    deliverAlerts().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );

  return {
    getPermission,
    onNotification: addAlertListener,
    onTap: addTapListener,
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await upsertChannel(getHeading());
      return requestPermission();
    },
    async register() {
      await upsertChannel(getHeading());
      stopForegroundPolling ??= startForegroundPolling(deliverAlerts);
      await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
        minimumInterval: BACKGROUND_INTERVAL_MINUTES,
      });
      return getInstallationId();
    },
    async unregister() {
      stopForegroundPolling?.();
      stopForegroundPolling = null;
      await BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME);
      await dismissAlertsExcept([]);
    },
  };
}
