import * as v from 'valibot';

import { useTranslation } from '@/locales/use-translation';
import { createPersistedStore } from '@/stores/persisted-store';
import { showToast } from '@/stores/toast';

import { getCityName } from './format-weather';
import type { CityWeather } from './types';

/** The most recently pinned city is first. */
const usePinnedCities = createPersistedStore({
  name: 'pinned-cities',
  version: 1,
  schema: v.object({ cityIds: v.array(v.string()) }),
  initialState: { cityIds: [] },
});

/** Returns the pinned `cities` followed by the others in their given order. */
export function useOrderedCities(cities: CityWeather[]): CityWeather[] {
  const pinnedIds = usePinnedCities(({ cityIds }) => cityIds);
  return [
    ...pinnedIds.flatMap((pinnedId) => cities.filter(({ cityId }) => cityId === pinnedId)),
    ...cities.filter(({ cityId }) => !pinnedIds.includes(cityId)),
  ];
}

type CityPin = { isPinned: boolean; actionLabel: string; togglePin: () => void };

export function useCityPin(city: CityWeather): CityPin {
  const { t, lang } = useTranslation();
  const isPinned = usePinnedCities(({ cityIds }) => cityIds.includes(city.cityId));

  async function togglePin(): Promise<void> {
    const isSaved = await usePinnedCities.saveState(({ cityIds }) => {
      const otherIds = cityIds.filter((cityId) => cityId !== city.cityId);
      return { cityIds: isPinned ? otherIds : [city.cityId, ...otherIds] };
    });
    const messageKey = isPinned ? 'weather.pin.removed' : 'weather.pin.added';
    if (isSaved) showToast(t(messageKey, { city: getCityName(city, lang) }));
  }

  return {
    isPinned,
    actionLabel: t(isPinned ? 'weather.pin.remove' : 'weather.pin.add'),
    togglePin: () => void togglePin(),
  };
}
