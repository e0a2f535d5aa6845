import type { ColorName } from '@/theme/colors';
import { type Gradient, weatherGradients } from '@/theme/weather-colors';

import { isNight } from './sun-times';
import type { CityWeather, ConditionCode } from './types';
import type { WeatherIconName } from './weather-icon';

type Appearance = { icon: WeatherIconName; iconColor?: ColorName; gradient: Gradient };

const DAY_APPEARANCES: Record<ConditionCode, Appearance> = {
  clear: { icon: 'white-balance-sunny', iconColor: 'accent', gradient: weatherGradients.clear },
  partlyCloudy: { icon: 'weather-partly-cloudy', gradient: weatherGradients.partlyCloudy },
  cloudy: { icon: 'weather-cloudy', gradient: weatherGradients.cloudy },
  haze: { icon: 'weather-hazy', gradient: weatherGradients.haze },
  fog: { icon: 'weather-fog', gradient: weatherGradients.fog },
  dust: { icon: 'weather-dust', gradient: weatherGradients.dust },
  wind: { icon: 'weather-windy', gradient: weatherGradients.wind },
  lightRain: { icon: 'weather-rainy', gradient: weatherGradients.lightRain },
  rain: { icon: 'weather-pouring', gradient: weatherGradients.rain },
  heavyRain: { icon: 'weather-pouring', gradient: weatherGradients.heavyRain },
  thunderstorm: { icon: 'weather-lightning-rainy', gradient: weatherGradients.thunderstorm },
  hail: { icon: 'weather-hail', gradient: weatherGradients.hail },
  cyclone: { icon: 'weather-hurricane', gradient: weatherGradients.cyclone },
  heat: { icon: 'sun-thermometer-outline', gradient: weatherGradients.heat },
  cold: { icon: 'snowflake-thermometer', gradient: weatherGradients.cold },
  unknown: { icon: 'thermometer', gradient: weatherGradients.cloudy },
};

/** Replacements for the icons that show the sun. */
const NIGHT_APPEARANCES: Partial<Record<ConditionCode, Appearance>> = {
  clear: { icon: 'weather-night', gradient: weatherGradients.clearNight },
  partlyCloudy: {
    icon: 'weather-night-partly-cloudy',
    gradient: weatherGradients.partlyCloudyNight,
  },
  haze: { icon: 'blur', gradient: weatherGradients.hazeNight },
  heat: { icon: 'thermometer-high', gradient: weatherGradients.heat },
};

export function getDayAppearance(conditionCode: ConditionCode): Appearance {
  // A newer server may send a code that this release has no entry for.
  return DAY_APPEARANCES[conditionCode] ?? DAY_APPEARANCES.unknown;
}

/** Returns the appearance of the current condition, by day or night at the time of the report. */
export function getCurrentAppearance(city: CityWeather): Appearance {
  const nightAppearance = NIGHT_APPEARANCES[city.conditionCode];
  if (nightAppearance && isNight(city, Date.parse(city.fetchedAt))) return nightAppearance;
  return getDayAppearance(city.conditionCode);
}
