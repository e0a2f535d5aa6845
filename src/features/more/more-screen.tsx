import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LanguageToggle } from '@/components/language-toggle';
import { ListRow } from '@/components/list-row';
import { ScreenFrame } from '@/components/screen-frame';
import { TabTopBar } from '@/components/top-bars';
import { useTranslation } from '@/locales/use-translation';
import { useBookmarks } from '@/stores/bookmark-index';
import { PAGE_MARGIN, pageColumn, spacing } from '@/theme/metrics';

import { AppIdentity } from './app-identity';

type MoreScreenProps = { downloadCard: ReactNode; nightModeSetting: ReactNode };

export function MoreScreen({ downloadCard, nightModeSetting }: MoreScreenProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame isTab>
      <TabTopBar title={t('common.tabs.more')}>
        <View style={styles.language}>
          <LanguageToggle isCompact />
        </View>
      </TabTopBar>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.card}>{downloadCard}</View>
        <BookmarksRow />
        <ListRow
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={t('more.settingsHint')}
          onPress={() => router.navigate('/settings')}
        />
        <ListRow
          icon="chatbox-ellipses-outline"
          title={t('feedback.title')}
          subtitle={t('more.feedbackHint')}
          onPress={() => router.navigate('/feedback')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('more.about.title')}
          subtitle={t('more.aboutHint')}
          onPress={() => router.navigate('/about')}
        />
        {nightModeSetting}
        <View style={styles.footer}>
          <AppIdentity size="small" caption={t('more.tagline')} />
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

function BookmarksRow() {
  const { t } = useTranslation();
  const bookmarks = useBookmarks((state) => state.bookmarks);
  const counts = (['article', 'video'] as const).flatMap((kind) => {
    const count = bookmarks.filter((bookmark) => bookmark.kind === kind).length;
    return count > 0 ? [t(`more.bookmarkCount.${kind}`, { count })] : [];
  });
  return (
    <ListRow
      icon="bookmark-outline"
      title={t('bookmarks.title')}
      subtitle={counts.join(', ') || t('more.bookmarksHint')}
      onPress={() => router.navigate('/bookmarks')}
    />
  );
}

const styles = StyleSheet.create({
  language: { marginRight: spacing.md },
  content: { ...pageColumn, flexGrow: 1 },
  card: { marginHorizontal: PAGE_MARGIN, marginVertical: spacing.sm },
  footer: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
});
