import { getData } from '@/api/client';
import type { VideoListItem } from '@/api/types';
import type { Language } from '@/domain/language';
import { type PagedList, usePagedList } from '@/queries/use-paged-list';
import { type Ranking, useRanking } from '@/queries/use-ranking';
import { useServices } from '@/services/services';

/** A `categoryId` of null lists every category. */
export function useVideoList(
  lang: Language,
  categoryId: string | null,
  { shouldPoll = true } = {},
): PagedList<VideoListItem> {
  const { api } = useServices();
  return usePagedList({
    kind: 'video',
    queryKey: ['videos', lang, categoryId],
    fetchPage: (before, signal) =>
      getData(
        api.GET('/videos', {
          params: { query: { lang, category: categoryId ?? undefined, before } },
          signal,
        }),
      ),
    shouldPoll,
  });
}

export function useMostWatched(lang: Language, isFrozen: boolean): Ranking<VideoListItem> {
  const { api } = useServices();
  return useRanking({
    kind: 'video',
    queryKey: ['most-watched', lang],
    fetchItems: (signal) =>
      getData(api.GET('/most-watched', { params: { query: { lang } }, signal })),
    isFrozen,
  });
}
