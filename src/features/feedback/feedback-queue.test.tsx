import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/dev/testing/factories';
import { ACCEPTED, FEEDBACK_ROUTE, renderFeedback, submitMessage } from '@/dev/testing/feedback';
import { advanceTime, restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';

import { useDrafts } from './drafts';

const CAPTIVE_PORTAL = { headers: { 'Content-Type': 'text/html' } };

async function reconnectNetwork({ network }, count = 1) {
  for (let index = 0; index < count; index += 1) {
    await network.setConnection('offline');
    await network.setConnection('wifi');
    await advanceTime(0);
  }
}

function getDraft() {
  return useDrafts.getState().drafts[0];
}

describe('delivery', () => {
  it('queues a draft offline and sends it on reconnection', async () => {
    const { services } = await renderFeedback();
    await services.network.setConnection('offline');
    await submitMessage();
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await reconnectNetwork(services);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('sends queued drafts oldest first', async () => {
    const { server, services } = await renderFeedback();
    await services.network.setConnection('offline');
    await submitMessage('The first message');
    await submitMessage('The second message');

    await reconnectNetwork(services);

    const messages = server.getRequests(FEEDBACK_ROUTE).map(({ body }) => body.message);
    expect(messages).toEqual(['The first message', 'The second message']);
  });

  it('sends at launch a draft whose request was in flight when the app ended', async () => {
    const { server, services } = await renderFeedback({ ...ACCEPTED, delayMs: 5000 });
    await submitMessage();

    server.setResponse(FEEDBACK_ROUTE, ACCEPTED);
    await restartApp({ services });

    expect(getDraft().status).toBe('sent');
  });

  it('repeats the same id after a lost reply', async () => {
    const { server, services } = await renderFeedback({ isDropped: true });
    await submitMessage();

    await reconnectNetwork(services);

    const ids = server.getRequests(FEEDBACK_ROUTE).map(({ body }) => body.id);
    expect(ids).toEqual([getDraft().id, getDraft().id]);
  });

  it('retries within 2 minutes after a server error', async () => {
    const { server } = await renderFeedback({ status: 503 });
    await submitMessage();

    server.setResponse(FEEDBACK_ROUTE, ACCEPTED);
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('starts no second request while one is in flight', async () => {
    const { server, services } = await renderFeedback({ ...ACCEPTED, delayMs: 5000 });
    await submitMessage();

    await reconnectNetwork(services);

    expect(server.getRequests(FEEDBACK_ROUTE)).toHaveLength(1);
  });

  it('waits for Retry-After', async () => {
    const { server } = await renderFeedback({ status: 429, headers: { 'Retry-After': '300' } });
    await submitMessage();
    server.setResponse(FEEDBACK_ROUTE, ACCEPTED);
    await advanceTime(4.5 * MINUTE_MS);
    expect(getDraft().status).toBe('queued');

    await advanceTime(2 * MINUTE_MS);

    expect(getDraft().status).toBe('sent');
  });
});

describe('attempts', () => {
  it.each([
    ['server errors', { status: 500 }],
    ['dropped requests while the API is reachable', { isDropped: true }],
  ])('marks a draft as failed after 5 %s', async (_description, response) => {
    const { server, services } = await renderFeedback(response);
    await submitMessage();

    await reconnectNetwork(services, 7);

    expect(server.getRequests(FEEDBACK_ROUTE)).toHaveLength(5);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('sends a failed draft on Retry', async () => {
    const { server, services } = await renderFeedback({ status: 500 });
    await submitMessage();
    await reconnectNetwork(services, 4);

    server.setResponse(FEEDBACK_ROUTE, ACCEPTED);
    await pressControl('Retry');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it.each([
    ['a 429 reply', { status: 429 }],
    ['a captive portal', CAPTIVE_PORTAL],
    ['a connection that carries no data', { isDropped: true }],
  ])('counts no attempt for %s', async (_description, response) => {
    const { server } = await renderFeedback(response);
    server.setResponse('/health', response);

    await submitMessage();

    expect(server.getRequests(FEEDBACK_ROUTE)).toHaveLength(1);
    expect(getDraft()).toMatchObject({ status: 'queued', failedAttemptCount: 0 });
  });

  it('counts no attempt for time offline', async () => {
    const { services } = await renderFeedback();
    await services.network.setConnection('offline');
    await submitMessage();

    await advanceTime(20 * MINUTE_MS);

    expect(getDraft()).toMatchObject({ status: 'queued', failedAttemptCount: 0 });
  });
});

it('keeps a queued draft when every other stored value is corrupt', async () => {
  const { services } = await renderFeedback();
  await services.network.setConnection('offline');
  await submitMessage();
  const otherKeys = (await AsyncStorage.getAllKeys()).filter((key) => key !== 'lokdhara:feedback');
  await AsyncStorage.multiSet(otherKeys.map((key) => [key, '{"version":1,"sta']));

  await restartApp({ services, initialUrl: '/feedback' });

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});
