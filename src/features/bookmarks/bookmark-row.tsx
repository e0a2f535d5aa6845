import { ArticleCard } from '@/components/article-card';
import { openArticle } from '@/components/open-article';
import { openVideo } from '@/components/open-video';
import { useBookmarkActions } from '@/components/use-bookmark-actions';
import { VideoRow } from '@/components/video-row';
import { formatDate } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import type { Bookmark } from '@/stores/bookmark-files';
import { useBookmarks } from '@/stores/bookmark-index';
import { useNow } from '@/stores/clock';

import { SwipeToRemove } from './swipe-to-remove';
import { WithdrawnBadge } from './withdrawn-badge';

export function BookmarkRow({ bookmark }: { bookmark: Bookmark }) {
  const { t, lang } = useTranslation();
  const now = useNow();
  const { removeWithUndo } = useBookmarkActions();

  const handleRemove = () => removeWithUndo(bookmark);
  const cardProps = {
    detail: formatDate(bookmark.item.publishedAt, lang, now),
    labelSuffix: bookmark.isWithdrawn ? t('bookmarks.withdrawn') : undefined,
    actions: [{ name: 'remove', label: t('common.bookmark.remove'), onPress: handleRemove }],
  };
  return (
    <SwipeToRemove onRemove={handleRemove}>
      {bookmark.isWithdrawn && <WithdrawnBadge />}
      {bookmark.kind === 'article' ? (
        <ArticleCard
          article={bookmark.item}
          dimsWhenOpened={false}
          onPress={({ id }) => openBookmarkedArticle(id)}
          {...cardProps}
        />
      ) : (
        <VideoRow video={bookmark.item} onPress={openVideo} {...cardProps} />
      )}
    </SwipeToRemove>
  );
}

function openBookmarkedArticle(articleId: string): void {
  const items = useBookmarks
    .getState()
    .bookmarks.filter((bookmark) => bookmark.kind === 'article')
    .map(({ item }) => item);
  openArticle(articleId, { items });
}
