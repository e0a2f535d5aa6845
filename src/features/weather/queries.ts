import type { UseQueryResult } from '@tanstack/react-query';

import { getData } from '@/api/client';
import { usePersistedQuery } from '@/queries/persisted-query';
import { useServices } from '@/services/services';

import { findNewestReport } from './forecast-rules';
import type { CityWeather } from './types';

const REFETCH_INTERVAL_MS = 10 * 60_000;

export function useCities({ enabled = true } = {}): UseQueryResult<CityWeather[]> {
  const { api } = useServices();
  return usePersistedQuery({
    queryKey: ['weather'],
    fetchData: (signal) => getData(api.GET('/weather', { signal })),
    enabled,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** The list includes each forecast, so a city opens at once and offline without an earlier visit. */
export function useCity(cityId: string): { city?: CityWeather; query: UseQueryResult } {
  const { api } = useServices();
  const { data: cities = [] } = useCities({ enabled: false });
  const query = usePersistedQuery({
    queryKey: ['weather', cityId],
    fetchData: (signal) =>
      getData(api.GET('/weather/{cityId}', { params: { path: { cityId } }, signal })),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  const listedReports = cities.filter((listedCity) => listedCity.cityId === cityId);
  const reports = query.data ? [query.data, ...listedReports] : listedReports;
  return { city: findNewestReport(reports), query };
}
