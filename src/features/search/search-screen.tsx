import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { ScreenFrame } from '@/components/screen-frame';
import { containsDevanagari } from '@/domain/language';
import { useTranslation } from '@/locales/use-translation';

import { isQueryLongEnough, MINIMUM_QUERY_LENGTH } from './query-limits';
import { RecentSearchList } from './recent-search-list';
import { addRecentSearch } from './recent-searches';
import { SearchBar } from './search-bar';
import { SearchNote } from './search-note';
import { SearchResultList } from './search-result-list';
import type { SearchItem, SearchScope } from './search-scopes';
import { useDebouncedValue } from './use-debounced-value';
import { useSearchResults } from './use-search-results';

export const DEBOUNCE_MS = 300;

export function SearchScreen<Item extends SearchItem>({ scope }: { scope: SearchScope<Item> }) {
  const { t, lang } = useTranslation();
  const [text, setText] = useState('');
  const [submittedQuery, setSubmittedQuery] = useState('');
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const isSearching = isQueryLongEnough(query);
  const results = useSearchResults({
    scope,
    query,
    lang: containsDevanagari(query) ? 'hi' : lang,
    isTyping: query !== debouncedQuery && query !== submittedQuery,
  });

  function submitQuery(newQuery: string) {
    if (!isQueryLongEnough(newQuery)) return;
    Keyboard.dismiss();
    setText(newQuery);
    setSubmittedQuery(newQuery);
    addRecentSearch(scope.kind, newQuery);
  }

  function openResult(item: Item) {
    submitQuery(query);
    scope.openItem(item, results.sequence);
  }

  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <SearchBar
          label={t(`search.${scope.kind}.label`)}
          text={text}
          onChangeText={setText}
          onSubmit={() => submitQuery(query)}
        />
        {results.isOffline && <OfflineBanner />}
        {query !== '' && !isSearching ? (
          <SearchNote
            icon="information-circle-outline"
            message={t('search.tooShort', { characterCount: MINIMUM_QUERY_LENGTH })}
          />
        ) : (
          results.isOffline && (
            <SearchNote icon="phone-portrait-outline" message={t('search.savedItems')} />
          )
        )}
        {results.interpretedQuery && (
          <SearchNote
            icon="swap-horizontal-outline"
            message={t('search.interpreted', { query: results.interpretedQuery })}
          />
        )}
        {isSearching ? (
          <SearchResultList scope={scope} query={query} results={results} onSelect={openResult} />
        ) : (
          <RecentSearchList kind={scope.kind} onSelect={submitQuery} />
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
