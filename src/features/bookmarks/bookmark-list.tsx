import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ListEndNote } from '@/components/list-footer';
import { StatusPanel } from '@/components/status-panel';
import type { ItemKind } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';
import { useBookmarks } from '@/stores/bookmark-index';
import { pageColumn } from '@/theme/metrics';

import { BookmarkRow } from './bookmark-row';

const BROWSE_PATHS = { article: '/', video: '/play' } as const;

export function BookmarkList({ kind }: { kind: ItemKind }) {
  const { t } = useTranslation();
  const allBookmarks = useBookmarks((state) => state.bookmarks);
  const bookmarks = allBookmarks.filter((bookmark) => bookmark.kind === kind);

  if (bookmarks.length === 0) {
    return (
      <StatusPanel
        icon="bookmark-outline"
        title={t('bookmarks.emptyTitle')}
        message={t(`bookmarks.${kind}.emptyMessage`)}
        action={{
          label: t(`bookmarks.${kind}.browse`),
          onPress: () => router.dismissTo(BROWSE_PATHS[kind]),
        }}
      />
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        data={bookmarks}
        keyExtractor={(bookmark) => bookmark.id}
        // The key keeps a recycled cell from inheriting the swipe offset of a removed row.
        renderItem={({ item }) => <BookmarkRow key={item.id} bookmark={item} />}
        // Otherwise Undo restores the first row above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          <ListEndNote icon="arrow-back-outline" message={t('bookmarks.swipeHint')} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...pageColumn, flex: 1 },
});
