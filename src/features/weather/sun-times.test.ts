import { MINUTE_MS } from '@/dev/testing/factories';

import { getSunTimes, isNight } from './sun-times';

const DELHI = { lat: 28.61, lon: 77.21 };
const KOLKATA = { lat: 22.57, lon: 88.36 };

const parseIndiaTime = (dateTime) => Date.parse(`${dateTime}:00+05:30`);

it.each([
  ['sunrise', '2027-01-09T07:15'],
  ['sunset', '2027-01-09T17:41'],
  ['sunrise', '2027-06-21T05:24'],
  ['sunset', '2027-06-21T19:22'],
])('computes the %s in Delhi within 2 minutes of %s', (eventName, dateTime) => {
  const expectedTime = parseIndiaTime(dateTime);

  const time = getSunTimes(DELHI, expectedTime)[eventName];

  expect(Math.abs(time - expectedTime)).toBeLessThan(2 * MINUTE_MS);
});

it('is still night in Delhi after sunrise in Kolkata', () => {
  const time = parseIndiaTime('2027-01-09T06:45');

  expect([isNight(DELHI, time), isNight(KOLKATA, time)]).toEqual([true, false]);
});
