import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Language } from '@/domain/language';
import { createPersistedQuery } from '@/queries/persisted-query';
import { useServices } from '@/services/services';

export type SocialPost = Schemas['SocialPost'];

export function useSocialPosts(account: Language) {
  const { api } = useServices();
  return useQuery(
    createPersistedQuery(['social', account], (signal) =>
      getData(api.GET('/social', { params: { query: { account } }, signal })),
    ),
  );
}
