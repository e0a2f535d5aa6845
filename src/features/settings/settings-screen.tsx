import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LanguageToggle } from '@/components/language-toggle';
import { GroupHeading } from '@/components/list-row';
import { ScreenFrame } from '@/components/screen-frame';
import { StackTopBar } from '@/components/top-bars';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, pageColumn, spacing } from '@/theme/metrics';

import { ImageModeSetting } from './image-mode-setting';
import { NightModeSetting } from './night-mode-setting';
import { TextSettingsRow } from './text-settings-row';

type SettingsScreenProps = { alertsRow: ReactNode; offlineArticlesRow: ReactNode };

export function SettingsScreen({ alertsRow, offlineArticlesRow }: SettingsScreenProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <StackTopBar title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <GroupHeading title={t('common.language.label')} />
        <View style={styles.language}>
          <LanguageToggle />
        </View>
        <NightModeSetting />
        <ImageModeSetting />
        <GroupHeading title={t('settings.alertsHeading')} />
        {alertsRow}
        <GroupHeading title={t('settings.readingHeading')} />
        <TextSettingsRow />
        {offlineArticlesRow}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, paddingBottom: spacing.xxl },
  language: { marginHorizontal: PAGE_MARGIN },
});
