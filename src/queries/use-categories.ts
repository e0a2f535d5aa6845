import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getData } from '@/api/client';
import type { Category } from '@/api/types';
import type { Language } from '@/domain/language';
import { useServices } from '@/services/services';

import { usePersistedQuery } from './persisted-query';
import { LONG_STALE_TIME_MS } from './query-client';

export function useCategories(
  section: Category['section'],
  lang: Language,
): UseQueryResult<Category[]> {
  const { api } = useServices();
  return usePersistedQuery({
    queryKey: ['categories', section, lang],
    fetchData: (signal) =>
      getData(api.GET('/categories', { params: { query: { section, lang } }, signal })),
    staleTime: LONG_STALE_TIME_MS,
  });
}

/** The selected category's id. Null selects all, and replaces a category that has been removed. */
export function useSelectedCategory(
  section: Category['section'],
  lang: Language,
): [string | null, (categoryId: string | null) => void] {
  const { data: categories = [] } = useCategories(section, lang);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  if (categoryId !== null && !categories.some(({ id }) => id === categoryId)) setCategoryId(null);
  return [categoryId, setCategoryId];
}
