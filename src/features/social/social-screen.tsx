import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CachedContent } from '@/components/cached-content';
import { ListEndNote } from '@/components/list-footer';
import { ScreenFrame } from '@/components/screen-frame';
import { StatusPanel } from '@/components/status-panel';
import { StackTopBar } from '@/components/top-bars';
import { UnderlinedTabs } from '@/components/underlined-tabs';
import { useRefreshControl } from '@/components/use-refresh-control';
import { LANGUAGES } from '@/domain/language';
import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';
import { useUnwithdrawnItems } from '@/stores/withdrawals';
import { pageColumn } from '@/theme/metrics';

import { PostCard, PostListSkeleton } from './post-card';
import { type SocialPost, useSocialPosts } from './queries';

export function SocialScreen() {
  const { t, lang } = useTranslation();
  const [account, setAccount] = useState(lang);
  const query = useSocialPosts(account);
  const tabs = LANGUAGES.map((value) => ({ value, label: t(`social.accounts.${value}`) }));

  return (
    <ScreenFrame>
      <StackTopBar title={t('social.title')} isRefreshable />
      <UnderlinedTabs options={tabs} value={account} onChange={setAccount} />
      <CachedContent
        key={account}
        query={query}
        offlineMessage={t('social.offlineMessage')}
        skeleton={<PostListSkeleton />}
        updatedAt={query.dataUpdatedAt}
      >
        {query.data && <PostList posts={query.data} />}
      </CachedContent>
    </ScreenFrame>
  );
}

function PostList({ posts }: { posts: SocialPost[] }) {
  const { t } = useTranslation();
  const { refreshScreen, isRefreshing } = useRefresh();
  const refreshControl = useRefreshControl();
  const visiblePosts = useUnwithdrawnItems('social', posts);

  if (visiblePosts.length === 0) {
    return (
      <StatusPanel
        icon="chatbubbles-outline"
        title={t('social.empty.title')}
        message={t('social.empty.message')}
        action={{ label: t('social.empty.action'), onPress: refreshScreen, isBusy: isRefreshing }}
      />
    );
  }
  return (
    <View style={styles.list}>
      <FlashList
        data={visiblePosts}
        renderItem={({ item }) => <PostCard post={item} />}
        keyExtractor={({ id }) => id}
        // A refresh must show new posts, not keep the previous first post in position.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListFooterComponent={
          <ListEndNote icon="checkmark-circle-outline" message={t('social.end')} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...pageColumn, flex: 1 },
});
