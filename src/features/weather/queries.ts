import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type ApiClient, getData } from '@/api/client';
import { createPersistedQuery } from '@/queries/persisted-query';
import { useServices } from '@/services/services';

import { findNewestReport } from './forecast-rules';

const REFETCH_INTERVAL_MS = 10 * 60_000;

function createCitiesQuery(api: ApiClient) {
  return createPersistedQuery(['weather'], (signal) => getData(api.GET('/weather', { signal })));
}

/** A tab stays mounted, so the list is fetched only while it is focused. */
export function useCities() {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...createCitiesQuery(api),
    enabled: isFocused,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** The list includes each forecast, so a city opens at once and offline without an earlier visit. */
export function useCity(cityId: string) {
  const { api } = useServices();
  const { data: cities = [] } = useQuery({ ...createCitiesQuery(api), enabled: false });
  const query = useQuery({
    ...createPersistedQuery(['weather', cityId], (signal) =>
      getData(api.GET('/weather/{cityId}', { params: { path: { cityId } }, signal })),
    ),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const listedReports = cities.filter((listedCity) => listedCity.cityId === cityId);
  const reports = query.data ? [query.data, ...listedReports] : listedReports;
  return { city: findNewestReport(reports), query };
}
