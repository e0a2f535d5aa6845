import { UnavailableItemPanel } from '@/components/unavailable-item-panel';

import { ArticleContent, type ArticleContentProps } from './article-content';
import { PageVisibilityContext, usePageVisibility } from './page-visibility';
import { useArticle } from './use-article';

type ArticlePageProps = Omit<ArticleContentProps, 'article' | 'isWithdrawn'> & {
  isVisible: boolean;
  shouldFetch: boolean;
};

/** One page of the pager: the article, or the reason why it cannot be shown. */
export function ArticlePage({ isVisible, shouldFetch, ...props }: ArticlePageProps) {
  const { status, item: article, isWithdrawn } = useArticle(props.articleId, shouldFetch);
  const visibility = usePageVisibility(isVisible);

  if (status !== 'loading' && status !== 'ready') {
    return <UnavailableItemPanel kind="article" reason={status} />;
  }

  return (
    <PageVisibilityContext value={visibility}>
      <ArticleContent {...props} article={article} isWithdrawn={isWithdrawn} />
    </PageVisibilityContext>
  );
}
