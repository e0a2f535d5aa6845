import { screen } from '@testing-library/react-native';

import { RADIO_STREAM, renderLiveTab } from '@/dev/testing/live-app';
import { advanceTime, restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';

it('shows a skeleton while GET /config is pending', async () => {
  await renderLiveTab({ delayMs: 2000 });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it.each(['Watch live', 'Listen live'])('offers "%s"', async (name) => {
  await renderLiveTab();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('loads no stream by itself', async () => {
  const { video, radio } = await renderLiveTab();

  expect([...video.loadedUrls, ...radio.loadedUrls]).toEqual([]);
});

it('omits the card of a stream that is not configured', async () => {
  await renderLiveTab({ body: [RADIO_STREAM] });

  expect(screen.getByText('Listen live')).toBeOnTheScreen();
  expect(screen.queryByText('Watch live')).not.toBeOnTheScreen();
});

it('shows the not-configured state without any stream', async () => {
  await renderLiveTab({ body: [] });

  expect(screen.getByText('Nothing on air')).toBeOnTheScreen();
});

it('recovers with Retry after GET /config returns 503', async () => {
  const { server } = await renderLiveTab({ status: 503 });
  await advanceTime(2000);
  server.setResponse('/config', { body: [RADIO_STREAM] });

  await pressControl('Retry');

  expect(screen.getByText('Listen live')).toBeOnTheScreen();
});

it('shows the offline state after a restart in airplane mode', async () => {
  const { services } = await renderLiveTab();
  await services.network.setConnection('offline');

  await restartApp({ services, initialUrl: '/live' });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('leaves the offline state on reconnect', async () => {
  const { services } = await renderLiveTab();
  await services.network.setConnection('offline');

  await services.network.setConnection('4g');

  expect(screen.getByText('Watch live')).toBeOnTheScreen();
});
