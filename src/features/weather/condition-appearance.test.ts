import { createCityWeather } from '@/dev/testing/weather';

import { getCurrentAppearance } from './condition-appearance';

const NOON = '2027-01-09T12:00:00+05:30';
const NIGHT = '2027-01-09T22:00:00+05:30';

function getIcon(conditionCode, fetchedAt) {
  return getCurrentAppearance(createCityWeather({ conditionCode, fetchedAt })).icon;
}

it.each([
  ['clear', NOON, 'white-balance-sunny'],
  ['clear', NIGHT, 'weather-night'],
  ['partlyCloudy', NIGHT, 'weather-night-partly-cloudy'],
  ['fog', NIGHT, 'weather-fog'],
])('draws %s at %s as %s', (conditionCode, fetchedAt, expectedIcon) => {
  expect(getIcon(conditionCode, fetchedAt)).toBe(expectedIcon);
});

it.each([NOON, NIGHT])('has distinct icons for haze, fog, dust and thunderstorm at %s', (time) => {
  const icons = ['haze', 'fog', 'dust', 'thunderstorm'].map((code) => getIcon(code, time));

  expect(new Set(icons).size).toBe(4);
});
