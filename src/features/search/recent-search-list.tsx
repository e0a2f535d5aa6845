import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { StatusPanel } from '@/components/status-panel';
import { Touchable } from '@/components/touchable';
import { type ItemKind, RETENTION_DAYS } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';
import { showToast } from '@/stores/toast';
import { PAGE_MARGIN, pageColumn, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { setRecentSearches, useRecentSearches } from './recent-searches';

type RecentSearchListProps = { kind: ItemKind; onSelect: (query: string) => void };

/** The section's recent searches, or an introduction while it has none. */
export function RecentSearchList({ kind, onSelect }: RecentSearchListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queries = useRecentSearches((state) => state[kind]);

  function removeQuery(query: string) {
    const otherQueries = queries.filter((other) => other !== query);
    setRecentSearches(kind, otherQueries);
  }

  function clearQueries() {
    // The keyboard would cover the toast's Undo.
    Keyboard.dismiss();
    setRecentSearches(kind, []);
    showToast(t('search.recent.cleared'), {
      label: t('common.undo'),
      onPress: () => setRecentSearches(kind, queries),
    });
  }

  if (queries.length === 0) {
    return (
      <StatusPanel
        icon="search-outline"
        title={t(`search.${kind}.introTitle`)}
        message={t(`search.${kind}.introMessage`, { dayCount: RETENTION_DAYS[kind] })}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={pageColumn} keyboardShouldPersistTaps="handled">
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.text}>
          {t('search.recent.title')}
        </AppText>
        <Touchable onPress={clearQueries} style={styles.clearButton}>
          <AppText variant="captionStrong" color="accentText">
            {t('search.recent.clear')}
          </AppText>
        </Touchable>
      </View>
      {queries.map((query) => (
        <View key={query} style={[styles.row, { borderBottomColor: colors.border }]}>
          <Touchable aria-label={query} onPress={() => onSelect(query)} style={styles.queryButton}>
            <Icon name="time-outline" size={22} color="textSecondary" />
            <AppText style={styles.text}>{query}</AppText>
          </Touchable>
          <IconButton
            icon="close"
            size={20}
            color="textSecondary"
            label={t('search.recent.remove', { query })}
            onPress={() => removeQuery(query)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_MARGIN },
  clearButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: PAGE_MARGIN,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  queryButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingLeft: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
