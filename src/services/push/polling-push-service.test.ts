import { Platform } from 'react-native';

import { createAlert } from '@/dev/testing/factories';
import {
  backgroundTaskModule,
  notificationsModule,
  notificationSystem,
  runBackgroundTasks,
  tapNotification,
} from '@/dev/testing/fake-notification-modules';
import { advanceTime, setAppState } from '@/dev/testing/render-app';

import { createPollingPushService } from './polling-push-service';

const ALERT = createAlert();
const NO_ALERTS = { newAlerts: [], activeAlertIds: [] };
const NEW_ALERT = { newAlerts: [ALERT], activeAlertIds: [ALERT.id] };

function createService() {
  const pollAlerts = jest.fn(async () => NO_ALERTS);
  const push = createPollingPushService({ pollAlerts, getHeading: () => 'Breaking news' });
  return { push, pollAlerts };
}

async function deliverInBackground() {
  const { push, pollAlerts } = createService();
  await push.register();
  await setAppState('background');
  pollAlerts.mockResolvedValueOnce(NEW_ALERT);
  await runBackgroundTasks();
  return { push, pollAlerts };
}

describe('polling', () => {
  it('polls at registration and every 30 seconds, however often it registers', async () => {
    const { push, pollAlerts } = createService();
    await push.register();
    await push.register();

    await advanceTime(60_000);

    expect(pollAlerts).toHaveBeenCalledTimes(3);
  });

  it('pauses in the background and polls on the return to the foreground', async () => {
    const { push, pollAlerts } = createService();
    await setAppState('background');
    await push.register();
    await advanceTime(100_000);

    await setAppState('active');

    expect(pollAlerts).toHaveBeenCalledTimes(1);
  });

  it('continues after a failed poll', async () => {
    const { push, pollAlerts } = createService();
    pollAlerts.mockRejectedValueOnce(new Error('No reply'));
    await push.register();

    await advanceTime(30_000);

    expect(pollAlerts).toHaveBeenCalledTimes(2);
  });

  it('schedules the background task every 15 minutes', async () => {
    await createService().push.register();

    expect(backgroundTaskModule.registerTaskAsync).toHaveBeenCalledWith('poll-alerts', {
      minimumInterval: 15,
    });
  });

  it('reports a failed background poll to the scheduler', async () => {
    const { push, pollAlerts } = createService();
    await push.register();
    pollAlerts.mockRejectedValueOnce(new Error('No reply'));

    expect(await runBackgroundTasks()).toEqual([backgroundTaskModule.BackgroundTaskResult.Failed]);
  });

  it('stops foreground and background polling on unregister', async () => {
    const { push, pollAlerts } = createService();
    await push.register();
    pollAlerts.mockClear();

    await push.unregister();
    await advanceTime(60_000);
    await runBackgroundTasks();

    expect(pollAlerts).not.toHaveBeenCalled();
  });

  it('returns the same token after a restart', async () => {
    const token = await createService().push.register();

    expect(await createService().push.register()).toBe(token);
  });
});

describe('presentation', () => {
  it('passes a foreground alert to onNotification', async () => {
    const { push, pollAlerts } = createService();
    const handler = jest.fn();
    push.onNotification(handler);
    pollAlerts.mockResolvedValueOnce(NEW_ALERT);

    await push.register();
    await advanceTime(0);

    expect(handler.mock.calls).toEqual([[{ articleId: 'a1', title: 'Alert a1' }]]);
  });

  it('suppresses the system banner in the foreground', async () => {
    createService();

    const [{ handleNotification }] = notificationsModule.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
  });

  it('posts a background alert to the tray', async () => {
    await deliverInBackground();

    expect(notificationSystem.tray).toMatchObject([
      { request: { content: { title: 'Breaking news', body: 'Alert a1' } } },
    ]);
  });

  it.each([
    ['keeps an active alert in', [ALERT.id], 1],
    ['removes a withdrawn alert from', [], 0],
  ])('%s the tray', async (_description, activeAlertIds, expectedCount) => {
    const { pollAlerts } = await deliverInBackground();

    pollAlerts.mockResolvedValueOnce({ newAlerts: [], activeAlertIds });
    await runBackgroundTasks();

    expect(notificationSystem.tray).toHaveLength(expectedCount);
  });

  it('removes only alerts from the tray on unregister', async () => {
    const { push } = await deliverInBackground();
    const mediaNotification = { request: { identifier: 'radio', content: {} } };
    notificationSystem.tray.push(mediaNotification);

    await push.unregister();

    expect(notificationSystem.tray).toEqual([mediaNotification]);
  });
});

describe('taps', () => {
  it('reports a tap while the app runs', async () => {
    const { push } = await deliverInBackground();
    const handler = jest.fn();
    push.onTap(handler);

    tapNotification();

    expect(handler.mock.calls).toEqual([[{ articleId: 'a1' }]]);
  });

  it('reports a launch tap once when it also arrives as an event', async () => {
    const { push } = await deliverInBackground();
    const response = tapNotification();
    const handler = jest.fn();

    push.onTap(handler);
    notificationSystem.responseListeners.forEach((listener) => listener(response));

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a launch tap to the first handler only', async () => {
    const { push } = await deliverInBackground();
    tapNotification();
    const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];

    push.onTap(firstHandler);
    push.onTap(secondHandler);

    expect(firstHandler).toHaveBeenCalledWith({ articleId: 'a1' });
    expect(secondHandler).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each(['granted', 'denied'])('returns the answer "%s" to the prompt', async (status) => {
    notificationSystem.permission = { status: 'undetermined', canAskAgain: true };
    notificationsModule.requestPermissionsAsync.mockImplementationOnce(() => {
      notificationSystem.permission = { status, canAskAgain: false };
    });

    expect(await createService().push.requestPermission()).toBe(status);
  });

  it('returns "denied" without a prompt when the system allows none', async () => {
    notificationSystem.permission = { status: 'denied', canAskAgain: false };

    expect(await createService().push.requestPermission()).toBe('denied');
    expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('permission on Android', () => {
  let platformProperty;
  beforeEach(() => (platformProperty = jest.replaceProperty(Platform, 'OS', 'android')));
  afterEach(() => platformProperty.restore());

  it('creates the channel before the prompt', async () => {
    notificationSystem.permission = { status: 'denied', canAskAgain: true };

    await createService().push.requestPermission();

    const [channelOrder] = notificationsModule.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder] = notificationsModule.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  it('returns "denied" when the reader has blocked the channel', async () => {
    notificationsModule.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: notificationsModule.AndroidImportance.NONE,
    });

    expect(await createService().push.getPermission()).toBe('denied');
  });
});
