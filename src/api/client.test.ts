import { API_URL, FakeServer } from '@/dev/testing/fake-server';

import { createApiClient, getData } from './client';
import { NetworkError } from './errors';

function createClient() {
  const server = new FakeServer();
  return { server, api: createApiClient(`${API_URL}/`, server.fetch) };
}

it('returns the body of a JSON reply', async () => {
  const { server, api } = createClient();
  server.setResponse('/most-read', { body: [{ title: 'चुनाव' }] });

  expect(await getData(api.GET('/most-read'))).toEqual([{ title: 'चुनाव' }]);
});

it('retries a read when it has had no reply for 10 s', async () => {
  const { server, api } = createClient();
  server.setResponse('/health', { delayMs: 60_000 });
  api.GET('/health').catch(() => {});

  await jest.advanceTimersByTimeAsync(9_999);
  expect(server.getRequests()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.getRequests()).toHaveLength(2);
});

it('rejects with NetworkError when the retry times out too', async () => {
  const { server, api } = createClient();
  server.setResponse('/health', { delayMs: 60_000 });
  const error = api.GET('/health').catch((reason) => reason);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await error).toBeInstanceOf(NetworkError);
});

it.each([
  [404, 1],
  [503, 2],
])('rejects with status %i after %i attempts', async (status, attemptCount) => {
  const { server, api } = createClient();
  server.setResponse('/health', { status });

  await expect(api.GET('/health')).rejects.toMatchObject({ name: 'HttpError', status });
  expect(server.getRequests()).toHaveLength(attemptCount);
});

it('never retries a write', async () => {
  const { server, api } = createClient();
  server.setResponse('POST /articles/a1/reads', { isDropped: true });

  await expect(
    api.POST('/articles/{id}/reads', { params: { path: { id: 'a1' } } }),
  ).rejects.toThrow(NetworkError);
  expect(server.getRequests()).toHaveLength(1);
});

it('treats an HTML reply with status 200 as a network failure', async () => {
  const { server, api } = createClient();
  server.setResponse('/health', { body: 'Sign in', headers: { 'Content-Type': 'text/html' } });

  await expect(api.GET('/health')).rejects.toThrow(NetworkError);
});

it('retries a read whose body was cut short', async () => {
  const bodies = ['[{"title":"Monso', '[{"title":"Monsoon"}]'];
  const headers = { 'Content-Type': 'application/json' };
  const api = createApiClient(API_URL, async () => new Response(bodies.shift(), { headers }));

  expect(await getData(api.GET('/most-read'))).toEqual([{ title: 'Monsoon' }]);
});

it('reports an HTTP error as an answer', async () => {
  const { api } = createClient();
  const listener = jest.fn();
  api.addOutcomeListener(listener);

  await api.GET('/config').catch(() => {});

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isAnswered: true }));
});

it('reports no outcome for a cancelled request', async () => {
  const { server, api } = createClient();
  server.setResponse('/health', { delayMs: 1_000 });
  const listener = jest.fn();
  api.addOutcomeListener(listener);
  const controller = new AbortController();

  const request = api.GET('/health', { signal: controller.signal }).catch(() => {});
  controller.abort();
  await request;

  expect(listener).not.toHaveBeenCalled();
});
