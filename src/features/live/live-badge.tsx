import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useTranslation } from '@/locales/use-translation';
import { radii, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export function LiveBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.alertBackground }]}>
      <View style={[styles.dot, { backgroundColor: colors.onAlert }]} />
      <AppText variant="tag" color="onAlert" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {t('live.badge')}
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
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
