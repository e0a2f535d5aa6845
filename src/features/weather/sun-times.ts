import { getIndiaDate } from './india-time';

type Coordinates = { lat: number; lon: number };

const DAY_MS = 86_400_000;
const MS_PER_DEGREE = DAY_MS / 360;
const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_EPOCH = Date.parse('2000-01-01T12:00:00Z');
const AXIAL_TILT_DEGREES = 23.44;

/** The altitude of the sun's centre at sunrise, given its radius and atmospheric refraction. */
const SUNRISE_ALTITUDE_DEGREES = -0.833;

const sin = (degrees: number) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);

/**
 * Returns sunrise and sunset on India's date at `time`, in epoch milliseconds, from the standard
 * low-precision solar coordinates. Angles are in degrees.
 */
export function getSunTimes(
  { lat, lon }: Coordinates,
  time: number,
): { sunrise: number; sunset: number } {
  const meanNoon = Date.parse(`${getIndiaDate(time)}T12:00:00Z`) - lon * MS_PER_DEGREE;
  const daysSinceEpoch = (meanNoon - J2000_EPOCH) / DAY_MS;
  const equationOfCenter = 1.915 * sin(357.528 + 0.9856003 * daysSinceEpoch);
  const eclipticLongitude = 280.46 + 0.9856474 * daysSinceEpoch + equationOfCenter;
  const equationOfTime = 2.466 * sin(2 * eclipticLongitude) - equationOfCenter;
  const declination =
    Math.asin(sin(AXIAL_TILT_DEGREES) * sin(eclipticLongitude)) / RADIANS_PER_DEGREE;
  const hourAngleCosine =
    (sin(SUNRISE_ALTITUDE_DEGREES) - sin(lat) * sin(declination)) / (cos(lat) * cos(declination));

  const solarNoon = meanNoon - equationOfTime * MS_PER_DEGREE;
  const halfDaylightMs = (Math.acos(hourAngleCosine) / RADIANS_PER_DEGREE) * MS_PER_DEGREE;
  return { sunrise: solarNoon - halfDaylightMs, sunset: solarNoon + halfDaylightMs };
}

export function isNight(coordinates: Coordinates, time: number): boolean {
  const { sunrise, sunset } = getSunTimes(coordinates, time);
  return time < sunrise || time > sunset;
}
