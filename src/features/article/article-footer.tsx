import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { pageColumn, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

type ArticleFooterProps = {
  nextTitle?: string;
  hasMore: boolean;
  onPrevious: () => void;
  onNext: () => void;
};

/** The buttons that do what a swipe does. */
export function ArticleFooter({ nextTitle, hasMore, onPrevious, onNext }: ArticleFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = nextTitle
    ? t('article.nextTitle', { title: nextTitle })
    : t(hasMore ? 'article.moreStories' : 'article.lastStory');
  return (
    <View style={[styles.footer, { borderTopColor: colors.border }]}>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('article.previous')}
          onPress={onPrevious}
        />
        <Touchable
          aria-label={t('article.next')}
          accessibilityHint={nextTitle}
          onPress={onNext}
          style={styles.next}
        >
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.label}
          >
            {label}
          </AppText>
          <Icon name="chevron-forward" size={20} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  buttons: {
    ...pageColumn,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  next: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: 14,
  },
  label: { flex: 1, textAlign: 'center' },
});
