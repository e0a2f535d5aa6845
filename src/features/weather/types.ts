import type { Schemas } from '@/api/types';

export type CityWeather = Schemas['CityWeather'];
export type ForecastDay = Schemas['ForecastDay'];
export type ConditionCode = Schemas['ConditionCode'];

export type TemperatureRange = Pick<ForecastDay, 'highC' | 'lowC'>;
