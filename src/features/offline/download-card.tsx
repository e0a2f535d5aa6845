import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useTranslation } from '@/locales/use-translation';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { DownloadControls } from './download-controls';
import { useDownload } from './download-state';
import { useCacheSummary } from './use-cache-summary';

export function DownloadCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const summary = useCacheSummary();
  const isCompleted = useDownload(({ status }) => status === 'completed');
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <View style={[styles.disc, { backgroundColor: colors.accent }]}>
          <Icon
            name={isCompleted ? 'checkmark' : 'cloud-download-outline'}
            size={28}
            color="onAccent"
          />
        </View>
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            {t('offline.cardTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
      </View>
      <DownloadControls />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
