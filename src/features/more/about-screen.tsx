import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { GroupHeading, ListRow } from '@/components/list-row';
import { ScreenFrame } from '@/components/screen-frame';
import { StackTopBar } from '@/components/top-bars';
import { useExternalActions } from '@/components/use-external-actions';
import { useTranslation } from '@/locales/use-translation';
import { getAppVersion } from '@/services/app-info';
import { PAGE_MARGIN, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppIdentity } from './app-identity';
import { LICENSED_ASSETS } from './licensed-assets';

/** Every kind of data that the app sends. A request that sends a new kind needs an entry here. */
const SENT_DATA = [
  { name: 'requests', icon: 'newspaper-outline' },
  { name: 'counts', icon: 'stats-chart-outline' },
  { name: 'search', icon: 'search-outline' },
  { name: 'alerts', icon: 'notifications-outline' },
  { name: 'feedback', icon: 'chatbox-ellipses-outline' },
  { name: 'thirdParties', icon: 'globe-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openLink } = useExternalActions();
  return (
    <ScreenFrame>
      <StackTopBar title={t('more.about.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <AppIdentity size="large" caption={t('more.about.version', { version: getAppVersion() })} />
        <View style={[styles.summary, { backgroundColor: colors.surface }]}>
          <PrivacyNote
            icon="shield-checkmark-outline"
            title={t('more.about.privacy.title')}
            message={t('more.about.privacy.message')}
          />
        </View>

        <GroupHeading title={t('more.about.sentDataHeading')} />
        {SENT_DATA.map(({ name, icon }) => (
          <PrivacyNote
            key={name}
            icon={icon}
            title={t(`more.about.sentData.${name}.title`)}
            message={t(`more.about.sentData.${name}.message`)}
          />
        ))}

        <GroupHeading title={t('more.about.licensesHeading')} />
        {LICENSED_ASSETS.map(({ name, author, license }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={`© ${author} · ${license.name}`}
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => openLink(license.url)}
          />
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

function PrivacyNote({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  return (
    <View accessible style={styles.note}>
      <Icon name={icon} size={22} color="accentText" />
      <View style={styles.noteText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  summary: {
    marginHorizontal: PAGE_MARGIN,
    marginTop: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  note: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
  noteText: { flex: 1 },
});
