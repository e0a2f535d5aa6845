import type { UseQueryResult } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Language } from '@/domain/language';
import { usePersistedQuery } from '@/queries/persisted-query';
import { LONG_STALE_TIME_MS } from '@/queries/query-client';
import { useServices } from '@/services/services';

export type SocialPost = Schemas['SocialPost'];

export function useSocialPosts(account: Language): UseQueryResult<SocialPost[]> {
  const { api } = useServices();
  return usePersistedQuery({
    queryKey: ['social', account],
    fetchData: (signal) => getData(api.GET('/social', { params: { query: { account } }, signal })),
    // Each return from a post's browser is a return to the foreground.
    staleTime: LONG_STALE_TIME_MS,
  });
}
