import dayjs from 'dayjs';

import { containsDevanagari, type Language } from '@/domain/language';
import { formatTime, formatTimeAgo } from '@/locales/format-time';
import { createTranslator } from '@/locales/use-translation';

import { getIndiaDate, getIndiaDateTime } from './india-time';
import type { CityWeather, ForecastDay, TemperatureRange } from './types';

export function getCityName(city: CityWeather, lang: Language): string {
  return lang === 'hi' ? city.nameHi : city.name;
}

/** "31°" */
export function formatTemperature(temperatureC: number): string {
  return `${Math.round(temperatureC)}°`;
}

/** "High 34° · Low 24°", or "H 34° · L 24°" for `shortRange`. */
export function formatRange(
  { highC, lowC }: TemperatureRange,
  lang: Language,
  format: 'range' | 'shortRange' = 'range',
): string {
  const values = { high: formatTemperature(highC), low: formatTemperature(lowC) };
  return createTranslator(lang)(`weather.${format}`, values);
}

/** Translates `conditionCode`, or returns the source's text if the code is `unknown`. */
export function formatCondition(
  { condition, conditionCode }: CityWeather | ForecastDay,
  lang: Language,
): string {
  if (conditionCode === 'unknown') return condition;
  // A newer server may send a code that this release has no translation for.
  return createTranslator(lang)(`weather.conditions.${conditionCode}`, { defaultValue: condition });
}

/** Prefers the source's text, which says more than the code, if it is a phrase in `lang`. */
export function describeCondition(city: CityWeather, lang: Language): string {
  const sourceLang = containsDevanagari(city.condition) ? 'hi' : 'en';
  const isPhrase = city.condition.includes(' ');
  return isPhrase && sourceLang === lang ? city.condition : formatCondition(city, lang);
}

/** "Updated 12 minutes ago" */
export function formatReportAge(city: CityWeather, lang: Language, now: number): string {
  const timeAgo = formatTimeAgo(city.fetchedAt, lang, now);
  return createTranslator(lang)('weather.updated', { timeAgo });
}

/** "Today" if `date` is India's date at `now`, otherwise the weekday. */
export function formatForecastDate(date: string, lang: Language, now: number): string {
  if (date === getIndiaDate(now)) return createTranslator(lang)('common.time.today');
  return dayjs(date).locale(lang).format('dddd');
}

/** "7:15 am" in India's time zone. */
export function formatIndiaTime(time: number, lang: Language): string {
  return formatTime(getIndiaDateTime(time), lang);
}
