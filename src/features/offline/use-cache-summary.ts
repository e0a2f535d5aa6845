import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { measureCacheBytes, useArticleCache } from '@/stores/article-cache';

import { useDownload } from './download-state';
import { formatByteCount } from './format-byte-count';

/** Returns "64 articles, 3.1 MB", without the size until it is measured. */
export function useCacheSummary(): string {
  const { t } = useTranslation();
  const { files } = useServices();
  const entries = useArticleCache((state) => state.entries);
  const isFocused = useIsFocused();
  const isDownloading = useDownload(({ status }) => status === 'running');
  const { data: byteCount } = useQuery({
    queryKey: ['cache-byte-count', entries.length],
    queryFn: () => measureCacheBytes(files, entries),
    // A measurement makes a synchronous call for each file, so it does not follow every write.
    enabled: isFocused && !isDownloading,
    staleTime: 0,
    gcTime: 0,
  });

  if (entries.length === 0) return t('offline.noArticles');
  const countText = t('offline.articleCount', { count: entries.length });
  return byteCount === undefined ? countText : `${countText}, ${formatByteCount(byteCount)}`;
}
