import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/send-request';
import { advanceTime, renderApp, restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createCityWeather, createWeatherServices } from '@/dev/testing/weather';

const FAILURES = [
  { name: 'a timeout', response: { delayMs: 60_000 }, durationMs: 2 * REQUEST_TIMEOUT_MS },
  { name: 'a dropped connection', response: { isDropped: true }, durationMs: 0 },
  { name: 'status 404', response: { status: 404 }, durationMs: 0 },
  { name: 'status 503', response: { status: 503 }, durationMs: 0 },
];

describe.each([
  { path: '/weather', body: [createCityWeather()] },
  { path: '/weather/del', body: createCityWeather() },
])('$path', ({ path, body }) => {
  async function renderWithResponse(response) {
    const { server, services } = createWeatherServices();
    server.setResponse(path, response);
    await renderApp({ services, initialUrl: path });
    return { server, services };
  }

  it('shows a skeleton until the reply arrives', async () => {
    await renderWithResponse({ body, delayMs: 1000 });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it.each(FAILURES)('shows the offline panel after $name', async ({ response, durationMs }) => {
    await renderWithResponse(response);

    await advanceTime(durationMs);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it.each(FAILURES)(
    'shows Retry with the cached report after $name',
    async ({ response, durationMs }) => {
      const { server, services } = await renderWithResponse({ body });
      server.setResponse(path, response);

      await restartApp({ services, initialUrl: path });
      await advanceTime(durationMs);

      expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
      expect(screen.getByText('17°')).toBeOnTheScreen();
      expect(screen.getByText('Updated 12 minutes ago')).toBeOnTheScreen();
    },
  );

  it('keeps the offline panel during the automatic refetches after a timeout', async () => {
    const { server } = await renderWithResponse({ delayMs: 60_000 });

    while (server.getRequests(path).length < 3) await advanceTime(5000);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('replaces the offline panel with the report when Retry succeeds', async () => {
    const { server } = await renderWithResponse({ status: 503 });
    server.setResponse(path, { body });

    await pressControl('Retry');

    expect(screen.getByText('17°')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

it('opens the forecast of an unvisited city offline', async () => {
  const { services } = createWeatherServices();
  await renderApp({ services, initialUrl: '/weather' });
  await services.network.setConnection('offline');
  await restartApp({ services, initialUrl: '/weather' });

  await pressControl(/^Delhi/);

  expect(screen.getAllByRole('listitem')).toHaveLength(5);
});
