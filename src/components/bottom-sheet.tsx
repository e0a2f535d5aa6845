import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/locales/use-translation';
import { FLOATING_SHADOW, PAGE_MARGIN, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

type BottomSheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet over the current screen, which stays visible. Android Back and a tap outside close it. */
export function BottomSheet({ title, isOpen, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A Modal is a window of its own, and would cover a screen that an alert or a link opens.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
        <Animated.View
          entering={FadeInDown}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.sheet, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...pageColumn,
    maxHeight: '80%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: PAGE_MARGIN,
    paddingRight: spacing.xs,
  },
  content: { paddingBottom: spacing.lg },
});
