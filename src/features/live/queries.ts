import type { UseQueryResult } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Language } from '@/domain/language';
import { usePersistedQuery } from '@/queries/persisted-query';
import { useServices } from '@/services/services';

export type LiveStream = Schemas['LiveStream'];

export function useLiveStreams(lang: Language): UseQueryResult<LiveStream[]> {
  const { api } = useServices();
  return usePersistedQuery({
    queryKey: ['live-streams', lang],
    fetchData: (signal) => getData(api.GET('/config', { params: { query: { lang } }, signal })),
  });
}
