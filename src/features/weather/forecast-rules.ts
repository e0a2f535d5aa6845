import { getIndiaDate } from './india-time';
import type { CityWeather, ForecastDay, TemperatureRange } from './types';

/** From this age a report's temperature no longer counts as current. */
const OUTDATED_AGE_MS = 3 * 60 * 60_000;

export function isOutdated(city: CityWeather, now: number): boolean {
  return now - Date.parse(city.fetchedAt) >= OUTDATED_AGE_MS;
}

/** Returns the report with the latest `fetchedAt`, and the first one in a tie. */
export function findNewestReport(reports: readonly CityWeather[]): CityWeather | undefined {
  const newestTime = Math.max(...reports.map(({ fetchedAt }) => Date.parse(fetchedAt)));
  return reports.find(({ fetchedAt }) => Date.parse(fetchedAt) === newestTime);
}

export function getRemainingDays(city: CityWeather, now: number): ForecastDay[] {
  const today = getIndiaDate(now);
  return city.forecast.filter(({ date }) => date >= today);
}

/** A report's own high and low hold only on its date. On later dates its forecast supplies them. */
export function findTodayRange(city: CityWeather, now: number): TemperatureRange | undefined {
  const today = getIndiaDate(now);
  if (getIndiaDate(Date.parse(city.fetchedAt)) >= today) return city;
  return city.forecast.find(({ date }) => date === today);
}

export function getOverallRange(days: readonly TemperatureRange[]): TemperatureRange {
  return {
    lowC: Math.min(...days.map(({ lowC }) => lowC)),
    highC: Math.max(...days.map(({ highC }) => highC)),
  };
}

/** Returns the fractions of a track spanning `scale` that lie before, within and after `range`. */
export function getBarFractions(
  range: TemperatureRange,
  scale: TemperatureRange,
): { before: number; within: number; after: number } {
  const spanC = scale.highC - scale.lowC;
  if (spanC === 0) return { before: 0, within: 1, after: 0 };
  return {
    before: (range.lowC - scale.lowC) / spanC,
    within: (range.highC - range.lowC) / spanC,
    after: (scale.highC - range.highC) / spanC,
  };
}
