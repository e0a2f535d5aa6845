import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** Sits above a card, and overlaps its top padding. The card's label repeats its text. */
export function WithdrawnBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.warningBackground }]}>
      <Icon name="alert-circle-outline" size={15} />
      <AppText variant="badge" style={styles.label}>
        {t('bookmarks.withdrawn')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginHorizontal: PAGE_MARGIN,
    marginTop: spacing.md,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
