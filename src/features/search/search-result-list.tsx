import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ListEndNote, OlderPagesFooter } from '@/components/list-footer';
import { StatusPanel } from '@/components/status-panel';
import { useAnnouncement } from '@/components/use-announcement';
import { type ItemKind, RETENTION_DAYS } from '@/domain/retention';
import { formatDateTime } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { pageColumn } from '@/theme/metrics';

import type { SearchItem, SearchScope } from './search-scopes';
import type { SearchResults } from './use-search-results';

type SearchResultListProps<Item> = {
  scope: SearchScope<Item>;
  query: string;
  results: SearchResults<Item>;
  onSelect: (item: Item) => void;
};

export function SearchResultList<Item extends SearchItem>({
  scope,
  query,
  results: { isLoading, isOffline, sequence, olderPages },
  onSelect,
}: SearchResultListProps<Item>) {
  const { lang } = useTranslation();
  const now = useNow();

  if (isLoading) return <View style={styles.container}>{scope.skeleton}</View>;
  if (sequence.items.length === 0) {
    return <NoResultsPanel kind={scope.kind} query={query} isOffline={isOffline} />;
  }
  return (
    <View style={styles.container}>
      <FlashList
        // A new query starts at the top.
        key={query}
        testID="search-results"
        data={sequence.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) =>
          scope.renderRow(item, {
            detail: formatDateTime(item.publishedAt, lang, now),
            onPress: () => onSelect(item),
          })
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<ResultsFooter kind={scope.kind} olderPages={olderPages} />}
        onEndReached={olderPages?.status === 'available' ? olderPages.loadPage : null}
        onEndReachedThreshold={1}
      />
    </View>
  );
}

type NoResultsPanelProps = { kind: ItemKind; query: string; isOffline: boolean };

function NoResultsPanel({ kind, query, isOffline }: NoResultsPanelProps) {
  const { t } = useTranslation();
  const title = t('search.noResults');
  const messageKey = isOffline ? 'search.noSavedMatch' : (`search.${kind}.noMatch` as const);
  useAnnouncement(title);
  return (
    <StatusPanel
      icon={kind === 'article' ? 'newspaper-outline' : 'film-outline'}
      title={title}
      message={t(messageKey, { query, dayCount: RETENTION_DAYS[kind] })}
    />
  );
}

type ResultsFooterProps = { kind: ItemKind } & Pick<SearchResults<unknown>, 'olderPages'>;

function ResultsFooter({ kind, olderPages }: ResultsFooterProps) {
  const { t } = useTranslation();
  if (!olderPages) {
    return <ListEndNote icon="phone-portrait-outline" message={t('search.savedEnd')} />;
  }
  if (olderPages.status === 'ended') {
    const message = t('search.end', { dayCount: RETENTION_DAYS[kind] });
    return <ListEndNote icon="checkmark-circle-outline" message={message} />;
  }
  return <OlderPagesFooter kind={kind} status={olderPages.status} onRetry={olderPages.loadPage} />;
}

const styles = StyleSheet.create({
  container: { ...pageColumn, flex: 1, overflow: 'hidden' },
});
