import { screen } from '@testing-library/react-native';

import { DAY_MS, getIsoTimeAgo, NOW } from '@/dev/testing/factories';
import { advanceTime, renderApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createCityWeather, createWeatherServices } from '@/dev/testing/weather';

async function renderForecast({ city = createCityWeather(), serverTime = NOW } = {}) {
  const { server, services } = createWeatherServices([city]);
  server.clockOffsetMs = serverTime - NOW;
  await renderApp({ services, initialUrl: '/weather/del' });
}

function getRowLabels() {
  return screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);
}

it('shows five days with their condition, high and low', async () => {
  await renderForecast();

  expect(getRowLabels()).toEqual([
    'Today, Clear, High 20° · Low 8°',
    'Sunday, Clear, High 21° · Low 9°',
    'Monday, Clear, High 22° · Low 10°',
    'Tuesday, Clear, High 23° · Low 11°',
    'Wednesday, Clear, High 24° · Low 12°',
  ]);
});

it('shows the whole phrase of the current condition', async () => {
  await renderForecast({ city: createCityWeather({ condition: 'Dense fog until noon' }) });

  expect(screen.getByText('Dense fog until noon')).toBeOnTheScreen();
});

it('drops the first day at midnight in India', async () => {
  await renderForecast({ serverTime: Date.parse('2027-01-09T23:59:30+05:30') });
  expect(getRowLabels()).toHaveLength(5);

  await advanceTime(60_000);

  expect(getRowLabels()[0]).toBe('Today, Clear, High 21° · Low 9°');
  expect(screen.getByText('4-day forecast')).toBeOnTheScreen();
});

it('takes the high and low of today from the forecast of an earlier report', async () => {
  await renderForecast({ serverTime: NOW + 2 * DAY_MS });

  expect(screen.getByText(/^High/)).toHaveTextContent('High 22° · Low 10°');
});

it('replaces every high and low with a notice after the last forecast day', async () => {
  await renderForecast({ serverTime: NOW + 5 * DAY_MS });

  expect(screen.getByText(/^This forecast is out of date/)).toBeOnTheScreen();
  expect(screen.queryByText(/^High/)).toBeNull();
});

it.each([
  { ageMs: 0, expectedText: '30°' },
  { ageMs: DAY_MS, expectedText: '17°' },
])(
  'shows the newer of the listed report and one that is $ageMs ms old',
  async ({ ageMs, expectedText }) => {
    const { server, services } = createWeatherServices();
    server.setResponse('/weather/del', {
      body: createCityWeather({ tempC: 30, fetchedAt: getIsoTimeAgo(ageMs) }),
    });
    await renderApp({ services, initialUrl: '/weather' });

    await pressControl(/^Delhi/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
