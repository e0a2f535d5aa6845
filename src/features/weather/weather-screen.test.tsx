import { fireEvent, screen } from '@testing-library/react-native';

import { getIsoTimeAgo, MINUTE_MS } from '@/dev/testing/factories';
import { advanceTime, renderApp, restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createCityWeather, createWeatherServices } from '@/dev/testing/weather';

const DELHI = createCityWeather();
const MUMBAI = createCityWeather({ cityId: 'bom', name: 'Mumbai', nameHi: 'मुंबई' });
const PUNE = createCityWeather({ cityId: 'pnq', name: 'Pune', nameHi: 'पुणे' });

async function renderWeather(cities = [DELHI, MUMBAI, PUNE], initialUrl = '/weather') {
  const { server, services } = createWeatherServices(cities);
  await renderApp({ services, initialUrl });
  return { server, services };
}

function getCardLabels() {
  return screen.getAllByRole('button', { name: /°/ }).map((card) => card.props.accessibilityLabel);
}

function getCityNames() {
  return getCardLabels().map((label) => label.split(',')[0]);
}

async function firePuneEvent(eventName, event = {}) {
  fireEvent(screen.getByRole('button', { name: /^Pune/ }), eventName, event);
  await advanceTime(0);
}

it('shows the temperature, condition, high and low of a city', async () => {
  await renderWeather([DELHI]);

  expect(getCardLabels()).toEqual(['Delhi, 17°, Fog, High 20° · Low 8°']);
});

it('shows the age of the newest fetchedAt', async () => {
  await renderWeather([{ ...PUNE, fetchedAt: getIsoTimeAgo(50 * MINUTE_MS) }, DELHI]);

  expect(screen.getByText(/^Updated/)).toHaveTextContent('Updated 12 minutes ago');
});

it('shows the age on the card of a city whose report is 3 hours old', async () => {
  await renderWeather([DELHI, { ...PUNE, fetchedAt: getIsoTimeAgo(180 * MINUTE_MS) }]);

  expect(screen.getByRole('button', { name: /^Pune/ })).toHaveTextContent(/Updated 3 hours ago/);
});

it.each(['unknown', 'codeOfNewerServer'])('shows the source text for code %s', async (code) => {
  await renderWeather([{ ...DELHI, condition: 'Sultry', conditionCode: code }]);

  expect(screen.getByText('Sultry')).toBeOnTheScreen();
});

it('translates the city and the condition into Hindi', async () => {
  await renderWeather([DELHI], '/');

  fireEvent.press(screen.getByText('हिंदी'));
  await pressControl('मौसम', 'tab');

  expect(getCardLabels()).toEqual(['दिल्ली, 17°, कोहरा, अधिकतम 20° · न्यूनतम 8°']);
});

it('opens the forecast of a pressed city', async () => {
  await renderWeather();

  await pressControl(/^Mumbai/);

  expect(screen.getByRole('heading', { name: 'Mumbai' })).toBeOnTheScreen();
});

it('opens one forecast after a double press', async () => {
  await renderWeather();
  const card = screen.getByRole('button', { name: /^Mumbai/ });
  fireEvent.press(card);
  fireEvent.press(card);
  await advanceTime(0);

  await pressControl('Back');

  expect(screen).toHavePathname('/weather');
});

it('refetches after 10 minutes', async () => {
  const { server } = await renderWeather([DELHI]);
  server.setResponse('/weather', { body: [{ ...DELHI, tempC: 19 }] });

  await advanceTime(10 * MINUTE_MS);

  expect(screen.getByText('19°')).toBeOnTheScreen();
});

it('does not refetch while another tab is focused', async () => {
  const { server } = await renderWeather();

  await pressControl('Read', 'tab');
  await advanceTime(11 * MINUTE_MS);

  expect(server.getRequests('/weather')).toHaveLength(1);
});

describe('pinning', () => {
  it('moves a city to the top on a long press', async () => {
    await renderWeather();

    await firePuneEvent('longPress');

    expect(getCityNames()).toEqual(['Pune', 'Delhi', 'Mumbai']);
  });

  it('is an accessibility action of the card', async () => {
    await renderWeather();

    await firePuneEvent('accessibilityAction', { nativeEvent: { actionName: 'togglePin' } });

    expect(getCardLabels()[0]).toMatch(/^Pune.*Pinned$/);
  });

  it('is a button on the forecast screen', async () => {
    await renderWeather();

    await pressControl(/^Mumbai/);
    await pressControl('Pin to top');
    await pressControl('Back');

    expect(getCityNames()).toEqual(['Mumbai', 'Delhi', 'Pune']);
  });

  it('restores the order on a second long press', async () => {
    await renderWeather();

    await firePuneEvent('longPress');
    await firePuneEvent('longPress');

    expect(getCityNames()).toEqual(['Delhi', 'Mumbai', 'Pune']);
  });

  it('persists after a restart', async () => {
    const { services } = await renderWeather();
    await firePuneEvent('longPress');

    await restartApp({ services, initialUrl: '/weather' });

    expect(getCityNames()).toEqual(['Pune', 'Delhi', 'Mumbai']);
  });
});
