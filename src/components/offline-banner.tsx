import { useIsFocused } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';
import { convertToServerTime, useNow } from '@/stores/clock';
import { PAGE_MARGIN, pageColumn, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

/** `updatedAt` is the phone's time of the last successful request, as in a query's `dataUpdatedAt`. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number | null }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const { refreshScreen, isRefreshing } = useRefresh();
  const now = useNow();
  useAnnouncement(useIsFocused() ? t('common.offline.label') : undefined);

  const timeAgo = updatedAt ? formatTimeAgo(convertToServerTime(updatedAt), lang, now) : null;

  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors.banner }]}>
      <View style={styles.content}>
        <Icon name="cloud-offline-outline" size={18} color="onBanner" />
        <AppText
          variant="caption"
          color="onBanner"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.message}
        >
          <AppText variant="captionStrong" color="onBanner">
            {t('common.offline.label')}
          </AppText>
          {timeAgo && ` · ${t('common.offline.updated', { timeAgo })}`}
        </AppText>
        <Touchable
          aria-label={t('common.retry')}
          aria-busy={isRefreshing}
          onPress={refreshScreen}
          style={styles.retry}
        >
          {isRefreshing ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <AppText
              variant="captionStrong"
              color="accent"
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {t('common.retry')}
            </AppText>
          )}
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  content: { ...pageColumn, flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_MARGIN },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  retry: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: PAGE_MARGIN },
});
