import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import type { Bookmark } from '@/stores/bookmark-files';
import { findBookmark } from '@/stores/bookmark-index';
import {
  addBookmark,
  type BookmarkContent,
  removeBookmark,
  restoreBookmark,
} from '@/stores/bookmarks';
import { showToast } from '@/stores/toast';

type BookmarkActions = {
  toggleBookmark: (content: BookmarkContent) => Promise<void>;
  /** Resolves to whether the bookmark was removed. */
  removeWithUndo: (bookmark: Bookmark) => Promise<boolean>;
};

/** Bookmark changes with their toasts. */
export function useBookmarkActions(): BookmarkActions {
  const { t } = useTranslation();
  const services = useServices();

  async function removeWithUndo(bookmark: Bookmark) {
    if (!(await removeBookmark(services.files, bookmark))) return false;
    showToast(t('common.bookmark.removed'), {
      label: t('common.undo'),
      onPress: () => void restoreBookmark(services.files, bookmark),
    });
    return true;
  }

  async function toggleBookmark(content: BookmarkContent) {
    const bookmark = findBookmark(content.kind, content.snapshot.id);
    if (bookmark) await removeWithUndo(bookmark);
    else if (await addBookmark(services, content)) showToast(t('common.bookmark.added'));
  }

  return { toggleBookmark, removeWithUndo };
}
