import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ApiClient } from '@/api/client';
import type { Article } from '@/api/types';
import { filterUnexpired } from '@/domain/retention';
import { useServices } from '@/services/services';
import { cacheArticle } from '@/stores/article-cache';
import { getServerNow } from '@/stores/clock';
import { useIsOnline } from '@/stores/connection';
import { findReadingRecord, saveReadingRecord } from '@/stores/reading-history';

const READ_DURATION_MS = 5_000;

/** Caches the visible `article`, marks it as opened, and reports one read after READ_DURATION_MS. */
export function useArticleVisit(article: Article | undefined): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const articleId = article?.id;

  useEffect(() => {
    if (!article) return;
    saveReadingRecord(article.id);
    if (filterUnexpired([article], 'article', getServerNow()).length > 0)
      void cacheArticle(services, article);
  }, [article, services]);

  useEffect(() => {
    if (articleId && isFocused && isOnline) return scheduleReadReport(services.api, articleId);
  }, [articleId, isFocused, isOnline, services]);
}

/** Time in the background does not count. Returns the cancel function. */
function scheduleReadReport(api: ApiClient, articleId: string): () => void {
  const startTimer = () => setTimeout(() => reportRead(api, articleId), READ_DURATION_MS);
  let timer = startTimer();
  const subscription = AppState.addEventListener('change', (status) => {
    clearTimeout(timer);
    if (status === 'active') timer = startTimer();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function reportRead(api: ApiClient, articleId: string): void {
  if (findReadingRecord(articleId)?.isReadReported) return;
  // A failed report is not repeated: its reply may be all that was lost.
  saveReadingRecord(articleId, { isReadReported: true });
  api.POST('/articles/{id}/reads', { params: { path: { id: articleId } } }).catch(() => undefined);
}
