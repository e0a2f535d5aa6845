import { create } from 'zustand';

import type { ArticleListItem, Page } from '@/api/types';

/** A copy of the list that the reader came from, which fixes the swipe order. */
export type ArticleSequence = {
  items: ArticleListItem[];
  /** With `fetchPage`, continues the list after `items`. */
  nextCursor?: string | null;
  fetchPage?: (cursor: string) => Promise<Page<ArticleListItem>>;
};

/** Hands the sequence from a list to the article screen, which copies it when it mounts. */
export const useArticleSequence = create<{ sequence: ArticleSequence }>(() => ({
  sequence: { items: [] },
}));
