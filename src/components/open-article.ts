import { router } from 'expo-router';

import { type ArticleSequence, useArticleSequence } from '@/stores/article-sequence';

/** Opens an article from a list. Swiping follows `sequence`. */
export function openArticle(articleId: string, sequence: ArticleSequence): void {
  useArticleSequence.setState({ sequence });
  router.navigate({ pathname: '/article/[id]', params: { id: articleId, origin: 'list' } });
}
