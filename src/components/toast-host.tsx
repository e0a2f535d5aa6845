import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useSaveFailures } from '@/stores/save-failures';
import { hideToast, showToast, useToast } from '@/stores/toast';
import { useToastOffset } from '@/stores/toast-offset';
import {
  FLOATING_SHADOW,
  PAGE_MARGIN,
  pageColumn,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
} from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';
import { useDismissTimer } from './use-dismiss-timer';

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 8_000;

/** Draws the current toast above the tab bar. The root layout mounts it once. */
export function ToastHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accessibility } = useServices();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const offset = useToastOffset((state) => state.offset);
  useDismissTimer(toast, toast?.action ? DURATION_WITH_ACTION_MS : DURATION_MS, hideToast);

  useEffect(() => useSaveFailures.subscribe(() => showToast(t('common.saveFailed'))), [t]);

  // Not useAnnouncement: a toast that repeats the previous one's message is spoken too.
  useEffect(() => {
    if (toast) accessibility.announceMessage(toast.message);
  }, [accessibility, toast]);

  function handleAction() {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View
      testID="toast-host"
      style={[styles.host, { bottom: insets.bottom + TAB_BAR_HEIGHT + offset + spacing.md }]}
    >
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInDown}
          exiting={FadeOut}
          style={[styles.toast, { backgroundColor: colors.textPrimary }]}
        >
          <AppText color="background" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={handleAction} style={styles.action}>
              <AppText variant="label" color="background">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', right: PAGE_MARGIN, left: PAGE_MARGIN, pointerEvents: 'box-none' },
  toast: {
    ...pageColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg },
});
