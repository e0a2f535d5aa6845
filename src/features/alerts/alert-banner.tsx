import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { useAnnouncement } from '@/components/use-announcement';
import { useTranslation } from '@/locales/use-translation';
import { FLOATING_SHADOW, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { openAlertArticle } from './open-alert-article';
import { useAlertQueue } from './use-alert-queue';

/** Draws a foreground alert over the top of the current screen. */
export function AlertBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { alert, dismissAlert } = useAlertQueue();
  const label = alert && `${t('alerts.breakingNews')}: ${alert.title}`;
  useAnnouncement(label);

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {alert && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOutUp}
          style={[styles.banner, { backgroundColor: colors.alertBackground }]}
        >
          <Touchable
            aria-label={label}
            onPress={() => {
              dismissAlert();
              openAlertArticle(alert);
            }}
            style={styles.story}
          >
            <View style={styles.heading}>
              <Icon name="flash" size={14} color="onAlert" />
              <AppText variant="tag" color="onAlert">
                {t('alerts.breakingNews')}
              </AppText>
            </View>
            <AppText variant="headline" color="onAlert">
              {alert.title}
            </AppText>
          </Touchable>
          <IconButton
            icon="close"
            size={22}
            color="onAlert"
            label={t('alerts.dismiss')}
            onPress={dismissAlert}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', right: spacing.sm, left: spacing.sm, pointerEvents: 'box-none' },
  banner: {
    ...pageColumn,
    flexDirection: 'row',
    borderRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  story: { flex: 1, gap: spacing.xs, paddingVertical: spacing.lg, paddingLeft: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
