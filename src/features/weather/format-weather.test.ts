import { createCityWeather } from '@/dev/testing/weather';

import { describeCondition, formatTemperature } from './format-weather';

it.each([
  [30.5, '31°'],
  [-0.4, '0°'],
  [-1.6, '-2°'],
])('formats %d as %s', (temperatureC, expectedText) => {
  expect(formatTemperature(temperatureC)).toBe(expectedText);
});

it.each([
  ['Dense fog', 'en', 'Dense fog'],
  ['Dense fog', 'hi', 'कोहरा'],
  ['घना कोहरा', 'hi', 'घना कोहरा'],
  ['घना कोहरा', 'en', 'Fog'],
  ['DENSE_FOG', 'en', 'Fog'],
])('describes "%s" in %s as "%s"', (condition, lang, expectedText) => {
  expect(describeCondition(createCityWeather({ condition }), lang)).toBe(expectedText);
});
