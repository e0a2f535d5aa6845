import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { useTranslation } from '@/locales/use-translation';
import type { PagedList } from '@/queries/use-paged-list';
import { useIsSlowNetwork, useShouldLoadImages } from '@/stores/connection';
import { FLOATING_SHADOW, pageColumn, spacing } from '@/theme/metrics';

import { Button } from './button';
import { OlderPagesFooter } from './list-footer';
import { useAnnouncement } from './use-announcement';
import { useRefreshControl } from './use-refresh-control';

type PagedListViewProps<Item> = Pick<FlashListProps<Item>, 'renderItem'> & {
  list: PagedList<Item>;
  header?: ReactElement | null;
  /** Drawn under `header` until the first page arrives. */
  skeleton: ReactElement;
};

/** Within this offset the reader counts as being at the top. */
const TOP_OFFSET = 24;

/** Draws a PagedList with pull to refresh, older pages and the pill for new items. */
export function PagedListView<Item extends { id: string }>({
  list,
  renderItem,
  header,
  skeleton,
}: PagedListViewProps<Item>) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [initialScrollIndex] = useState(list.getScrolledIndex);
  const refreshControl = useRefreshControl();
  const isSlow = useIsSlowNetwork();
  const shouldLoadImages = useShouldLoadImages();
  const pillLabel = list.hasNewItems ? t(`common.list.${list.kind}.new`) : undefined;
  useScrollToTop(listRef);
  useAnnouncement(pillLabel);

  function showNewItems() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    list.setScrolledIndex(null);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID={`${list.kind}-list`}
        data={list.items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(_item, index) => (index === 0 ? 'lead' : 'row')}
        initialScrollIndex={initialScrollIndex}
        // A mounted row downloads its picture, which on a slow link delays the visible ones.
        drawDistance={isSlow && shouldLoadImages ? 0 : undefined}
        // usePagedList holds new items back; at the top they must push the old ones down.
        maintainVisibleContentPosition={{ disabled: true }}
        scrollEnabled={list.items.length > 0}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={skeleton}
        ListFooterComponent={
          list.items.length > 0 ? (
            <OlderPagesFooter
              kind={list.kind}
              status={list.olderPagesStatus}
              onRetry={list.loadOlderPage}
            />
          ) : null
        }
        onEndReached={list.olderPagesStatus === 'available' ? list.loadOlderPage : null}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => {
          const isAtTop = nativeEvent.contentOffset.y <= TOP_OFFSET;
          list.setScrolledIndex(isAtTop ? null : (listRef.current?.getFirstVisibleIndex() ?? 0));
        }}
      />
      {pillLabel && (
        <Animated.View entering={FadeInUp} exiting={FadeOut} style={styles.pillPosition}>
          <Button
            variant="accent"
            icon="arrow-up"
            label={pillLabel}
            onPress={showNewItems}
            style={styles.pill}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...pageColumn, flex: 1 },
  pillPosition: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  pill: { boxShadow: FLOATING_SHADOW },
});
