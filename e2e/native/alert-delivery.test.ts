// The production PushService cannot run in a browser, so Jest runs it against the real server.
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';

import { createApiClient } from '@/api/client';
import {
  notificationSystem,
  runBackgroundTasks,
  tapNotification,
} from '@/dev/testing/fake-notification-modules';
import { resetStores } from '@/dev/testing/resettable-zustand';
import { createPushService } from '@/features/alerts/create-push-service';
import { setSubscribedLanguage } from '@/features/alerts/poll-alerts';
import { loadPersistedStores } from '@/stores/persisted-store';

import { API_URL, PUBLISH_TOKEN } from '../support/environment';

import { fetchOverHttp, startServer } from './server-process';

const TITLE = 'चक्रवात तट से टकराया';

const api = createApiClient(API_URL, fetchOverHttp);
const headers = { Authorization: `Bearer ${PUBLISH_TOKEN}` };
let stopServer;
let push;
let articleId;

async function publishAlert() {
  await api.PUT(`/publish/alerts/${randomUUID()}`, { headers, body: { articleId } });
}

async function withdrawArticle() {
  await api.DELETE(`/publish/articles/${articleId}`, { headers });
}

beforeAll(async () => {
  stopServer = await startServer();
  const body = { section: 'read', lang: 'hi', name: 'देश', order: 1 };
  await api.PUT('/publish/categories/india', { headers, body });
});

afterAll(() => stopServer?.());

beforeEach(async () => {
  jest.useRealTimers();
  articleId = randomUUID();
  await api.PUT(`/publish/articles/${articleId}`, {
    headers,
    body: {
      lang: 'hi',
      categoryId: 'india',
      title: TITLE,
      bodyHtml: '<p>तटीय ज़िलों में राहत शिविर खोले गए।</p>',
      publishedAt: new Date().toISOString(),
      shareUrl: 'https://news.example/cyclone',
    },
  });
  await loadPersistedStores();
  setSubscribedLanguage('hi');
  push = createPushService(api);
});

afterEach(async () => {
  await push.unregister();
  await withdrawArticle();
});

it('passes a published alert to onNotification in the foreground', async () => {
  const notification = new Promise((resolve) => push.onNotification(resolve));
  await publishAlert();

  await push.register();

  expect(await notification).toEqual({ articleId, title: TITLE });
});

describe('with the app closed', () => {
  let token;

  beforeEach(async () => {
    AppState.currentState = 'background';
    token = await push.register();
    resetStores();
  });

  it('posts one notification for a published alert', async () => {
    await publishAlert();

    await runBackgroundTasks();
    await runBackgroundTasks();

    expect(notificationSystem.tray).toMatchObject([{ request: { content: { body: TITLE } } }]);
  });

  it('passes the article id of a tapped notification to onTap', async () => {
    await publishAlert();
    await runBackgroundTasks();

    tapNotification();

    expect(await new Promise((resolve) => push.onTap(resolve))).toEqual({ articleId });
  });

  it('removes the notification after the article is withdrawn', async () => {
    await publishAlert();
    await runBackgroundTasks();
    expect(notificationSystem.tray).toHaveLength(1);

    await withdrawArticle();
    await runBackgroundTasks();

    expect(notificationSystem.tray).toEqual([]);
  });

  it('has a token that POST /devices accepts', async () => {
    const body = { token, lang: 'hi', platform: 'android' };

    const { response } = await api.POST('/devices', { body });

    expect(response.status).toBe(204);
  });
});
