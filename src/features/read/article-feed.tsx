import { useEffect, useEffectEvent } from 'react';

import type { ArticleListItem } from '@/api/types';
import { ArticleCard, ArticleListSkeleton } from '@/components/article-card';
import { CategoryStrip } from '@/components/category-strip';
import { EmptyCategoryPanel } from '@/components/empty-category-panel';
import { OfflineBanner } from '@/components/offline-banner';
import { openArticle } from '@/components/open-article';
import { PagedListView } from '@/components/paged-list-view';
import type { Language } from '@/domain/language';
import { useTranslation } from '@/locales/use-translation';
import { useSelectedCategory } from '@/queries/use-categories';
import { usePagedList } from '@/queries/use-paged-list';
import { useServices } from '@/services/services';

import { CachedArticleList } from './cached-article-list';
import { MostReadRow } from './most-read-row';
import { createArticlePageFetcher } from './queries';

type ArticleFeedProps = { lang: Language; onHeadlinesShown?: () => void };

/** The category strip and the list of one language. */
export function ArticleFeed({ lang, onHeadlinesShown }: ArticleFeedProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const [categoryId, setCategoryId] = useSelectedCategory('read', lang);
  const fetchPage = createArticlePageFetcher(api, { lang, categoryId });
  const list = usePagedList({
    kind: 'article',
    queryKey: ['articles', lang, categoryId],
    fetchPage,
  });
  const { items, nextCursor, status } = list;

  const hasHeadlines = status === 'ready' && items.length > 0;
  const reportHeadlinesShown = useEffectEvent(() => onHeadlinesShown?.());
  useEffect(() => {
    if (hasHeadlines) reportHeadlinesShown();
  }, [hasHeadlines]);

  const handlePress = ({ id }: ArticleListItem) =>
    openArticle(id, { items, nextCursor, fetchPage });
  const renderItem = ({ item, index }: { item: ArticleListItem; index: number }) => (
    <ArticleCard article={item} isLead={index === 0} onPress={handlePress} />
  );

  return (
    <>
      {status === 'offline' && <OfflineBanner updatedAt={list.updatedAt} />}
      <CategoryStrip
        section="read"
        allLabel={t('read.top')}
        categoryId={categoryId}
        onChange={setCategoryId}
      />
      {status === 'offline' && (
        <CachedArticleList key={categoryId} lang={lang} categoryId={categoryId} />
      )}
      {status === 'ready' && items.length === 0 && <EmptyCategoryPanel kind="article" />}
      {(status === 'loading' || hasHeadlines) && (
        <PagedListView
          key={categoryId}
          list={list}
          renderItem={renderItem}
          header={
            categoryId === null ? <MostReadRow lang={lang} isFrozen={list.isScrolled} /> : null
          }
          skeleton={<ArticleListSkeleton hasLead />}
        />
      )}
    </>
  );
}
