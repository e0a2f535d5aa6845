import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ArticleListItem } from '@/api/types';
import { type ArticleSequence, useArticleSequence } from '@/stores/article-sequence';
import { useIsOnline } from '@/stores/connection';

/** `listItem` is missing for an article that was opened from an alert or a link. */
export type SwipePage = { articleId: string; listItem?: ArticleListItem };

export type SwipeOrder = {
  pages: SwipePage[];
  index: number;
  setIndex: (index: number) => void;
  /** The list continues after `pages`. */
  hasMore: boolean;
  hasLoadFailed: boolean;
  loadMore: () => void;
};

/** The list's next page is requested when fewer pages than this follow the visible one. */
const LOAD_AHEAD_COUNT = 3;

/** Follows the list that the reader came from, as it was when the article opened. */
export function useSwipeOrder(articleId: string, isFromList: boolean): SwipeOrder {
  const [sequence, setSequence] = useState(() => getInitialSequence(articleId, isFromList));
  const { items, nextCursor, fetchPage } = sequence;
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      items.findIndex(({ id }) => id === articleId),
    ),
  );
  const isOnline = useIsOnline();

  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => appendNextPage(sequence),
    onSuccess: setSequence,
  });
  const hasMore = Boolean(nextCursor && fetchPage);

  function loadMore() {
    if (hasMore && !isPending) mutate();
  }

  const loadAhead = useEffectEvent(loadMore);
  useEffect(() => {
    if (isOnline && items.length - index <= LOAD_AHEAD_COUNT) loadAhead();
  }, [index, isOnline, items.length]);

  const pages =
    items.length > 0
      ? items.map((listItem) => ({ articleId: listItem.id, listItem }))
      : [{ articleId }];
  return { pages, index, setIndex, hasMore, hasLoadFailed: isError || !isOnline, loadMore };
}

function getInitialSequence(articleId: string, isFromList: boolean): ArticleSequence {
  const { sequence } = useArticleSequence.getState();
  return isFromList && sequence.items.some(({ id }) => id === articleId) ? sequence : { items: [] };
}

async function appendNextPage(sequence: ArticleSequence): Promise<ArticleSequence> {
  if (!sequence.nextCursor || !sequence.fetchPage) return sequence;
  const page = await sequence.fetchPage(sequence.nextCursor);
  const knownIds = new Set(sequence.items.map(({ id }) => id));
  const newItems = page.items.filter(({ id }) => !knownIds.has(id));
  return { ...sequence, items: [...sequence.items, ...newItems], nextCursor: page.nextCursor };
}
