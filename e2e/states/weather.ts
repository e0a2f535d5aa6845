import type { CityWeather, ConditionCode } from '@/features/weather/types';
import { en } from '@/locales/en';

import { expect } from '../support/fixtures';

import { createQueryStates } from './query-states';
import { matchApiPath, type ScreenState, type StateContext } from './screen-state';

const DAY_MS = 86_400_000;
const CONDITION_CODES = [...Object.keys(en.weather.conditions), 'unknown'] as ConditionCode[];

/** Opens the list with the fields from `getOverrides` in each city. */
async function showModifiedCities(
  { page, newsroom, launchApp }: StateContext,
  getOverrides: (index: number) => Partial<CityWeather>,
): Promise<void> {
  const cities = await newsroom.getJson<CityWeather[]>('/weather');
  const json = cities.map((city, index) => ({ ...city, ...getOverrides(index) }));
  await page.route(matchApiPath('/weather'), (route) => route.fulfill({ json }));
  await launchApp('/weather');
  await expect(page.getByText('°').first()).toBeVisible();
}

export const weatherStates: ScreenState[] = [
  ...createQueryStates({
    name: 'weather',
    path: '/weather',
    getContent: (page) => page.getByText('°'),
  }),
  ...createQueryStates({
    name: 'weather-city',
    path: '/weather/ccu',
    getContent: (page) => page.getByRole('listitem'),
  }),
  {
    name: 'weather-severe-conditions',
    isMain: true,
    show: (context) =>
      showModifiedCities(context, (index) => ({
        condition: 'Humid and uncomfortable through the afternoon',
        conditionCode: CONDITION_CODES.at(-1 - index),
      })),
  },
  {
    name: 'weather-outdated-night',
    show(context) {
      const fetchedAt = new Date(new Date(Date.now() - DAY_MS).setUTCHours(17)).toISOString();
      return showModifiedCities(context, (index) => ({
        fetchedAt,
        conditionCode: CONDITION_CODES[index],
      }));
    },
  },
  {
    name: 'weather-pinned',
    isMain: true,
    async show({ page, launchApp, t }) {
      await launchApp('/weather', { stores: { 'pinned-cities': { cityIds: ['amd'] } } });
      await expect(page.getByRole('button', { name: t('weather.pin.state') })).toBeVisible();
    },
  },
  {
    name: 'weather-city-expired',
    async show(context) {
      const { page, phone, t } = context;
      const fetchedAt = new Date(Date.now() - 6 * DAY_MS).toISOString();
      await showModifiedCities(context, () => ({ fetchedAt, forecast: [] }));
      await phone.setNetwork('offline');
      await page.getByRole('button', { name: '°' }).first().click();
      await expect(page.getByText(t('weather.forecastExpired'))).toBeVisible();
    },
  },
];
