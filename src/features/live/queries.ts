import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Language } from '@/domain/language';
import { createPersistedQuery } from '@/queries/persisted-query';
import { useServices } from '@/services/services';

export type LiveStream = Schemas['LiveStream'];

export function useLiveStreams(lang: Language) {
  const { api } = useServices();
  return useQuery(
    createPersistedQuery(['live-streams', lang], (signal) =>
      getData(api.GET('/config', { params: { query: { lang } }, signal })),
    ),
  );
}
