import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import {
  PAGE_MARGIN,
  pageColumn,
  spacing,
  TOP_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
} from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT, type TextVariant } from '@/theme/typography';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { useRefreshAction } from './use-refresh-action';

/** The bar of a tab's screen: a large title, with `children` as its actions. */
export function TabTopBar({
  title,
  titleVariant = 'title',
  leading,
  children,
}: {
  title: string;
  titleVariant?: TextVariant;
  leading?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      {leading}
      <AppText
        role="heading"
        variant={titleVariant}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

type StackTopBarProps = {
  title?: string;
  /** Set it on a screen with pull to refresh, which the title then offers to a screen reader. */
  isRefreshable?: boolean;
  children?: ReactNode;
};

/** The bar of a pushed screen: Back and a centred title, with `children` as its actions. */
export function StackTopBar({ title, isRefreshable = false, children }: StackTopBarProps) {
  const refreshAction = useRefreshAction();
  return (
    <View style={styles.bar}>
      <BackButton />
      {title && (
        <AppText
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={[styles.title, styles.centered]}
          {...(isRefreshable && refreshAction)}
        >
          {title}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const styles = StyleSheet.create({
  bar: {
    ...pageColumn,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  tabBar: { gap: spacing.sm, paddingLeft: PAGE_MARGIN },
  title: { flex: 1 },
  centered: { textAlign: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: TOUCH_TARGET_SIZE },
});
