import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ArticleCard } from '@/components/article-card';
import { ListEndNote } from '@/components/list-footer';
import { openArticle } from '@/components/open-article';
import { StatusPanel } from '@/components/status-panel';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useTranslation } from '@/locales/use-translation';
import { useCachedArticles } from '@/stores/article-cache';
import { pageColumn } from '@/theme/metrics';

import type { ArticleFilter } from './queries';

/** The offline list. It comes from the cache index, so every article in it opens. */
export function CachedArticleList({ lang, categoryId }: ArticleFilter) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const items = useCachedArticles().filter(
    (article) =>
      article.lang === lang && (categoryId === null || article.categoryId === categoryId),
  );

  if (items.length === 0) {
    return (
      <StatusPanel
        icon="cloud-offline-outline"
        title={t('read.offlineEmpty.title')}
        message={t('read.offlineEmpty.message')}
      />
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={(article) => article.id}
        renderItem={({ item }) => (
          <ArticleCard article={item} onPress={() => openArticle(item.id, { items })} />
        )}
        refreshControl={refreshControl}
        ListFooterComponent={
          <ListEndNote icon="phone-portrait-outline" message={t('read.offlineEnd')} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...pageColumn, flex: 1 },
});
