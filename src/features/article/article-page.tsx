import { router } from 'expo-router';

import { OfflinePanel, StatusPanel } from '@/components/status-panel';
import { RETENTION_DAYS } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';

import { ArticleContent, type ArticleContentProps } from './article-content';
import { PageVisibilityContext, usePageVisibility } from './page-visibility';
import { useArticle } from './use-article';

type ArticlePageProps = Omit<ArticleContentProps, 'article' | 'isWithdrawn'> & {
  isVisible: boolean;
  shouldFetch: boolean;
};

/** One page of the pager: the article, or the reason why it cannot be shown. */
export function ArticlePage({ isVisible, shouldFetch, ...props }: ArticlePageProps) {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh();
  const state = useArticle(props.articleId, shouldFetch);
  const visibility = usePageVisibility(isVisible);

  switch (state.status) {
    case 'offline':
      return (
        <OfflinePanel message={t('article.offline')} onRetry={refresh} isRetrying={isRefreshing} />
      );
    case 'expired':
    case 'withdrawn':
      return (
        <StatusPanel
          icon={state.status === 'expired' ? 'time-outline' : 'remove-circle-outline'}
          title={t(`article.${state.status}.title`)}
          message={t(`article.${state.status}.message`, { dayCount: RETENTION_DAYS.article })}
          action={{ label: t('article.latestNews'), onPress: () => router.dismissTo('/') }}
        />
      );
    case 'loading':
    case 'ready':
      return (
        <PageVisibilityContext value={visibility}>
          <ArticleContent {...props} article={state.article} isWithdrawn={state.isWithdrawn} />
        </PageVisibilityContext>
      );
  }
}
