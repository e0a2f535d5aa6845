import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { Category } from '@/api/types';
import type { Language } from '@/domain/language';
import { useServices } from '@/services/services';

import { createPersistedQuery } from './persisted-query';

export function useCategories(section: Category['section'], lang: Language) {
  const { api } = useServices();
  return useQuery(
    createPersistedQuery(['categories', section, lang], (signal) =>
      getData(api.GET('/categories', { params: { query: { section, lang } }, signal })),
    ),
  );
}
