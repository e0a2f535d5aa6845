import { StyleSheet, Text, View } from 'react-native';

import type { Article, ArticleListItem } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { formatDateTime } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { useArticleTypography } from '@/theme/article-typography';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { getReadingMinutes } from './article-text';

type ArticleHeaderProps = {
  listItem: ArticleListItem;
  article?: Article;
  onListen: (article: Article) => void;
};

/** Keeps a long word on one line at 320 dp, and the headline larger than a body at 200%. */
const HEADLINE_FONT_SCALE_LIMIT = 1.6;

export function ArticleHeader({ listItem, article, onListen }: ArticleHeaderProps) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const typography = useArticleTypography(listItem.lang);
  const now = useNow();
  const minuteCount = article && !article.isExcerpt ? getReadingMinutes(article) : null;

  return (
    <View style={[styles.header, { borderBottomColor: colors.border }]}>
      <AppText variant="tag" color="accentText">
        {listItem.categoryName}
      </AppText>
      <Text
        role="heading"
        maxFontSizeMultiplier={HEADLINE_FONT_SCALE_LIMIT}
        accessibilityLanguage={listItem.lang}
        style={[typography.headline, { color: colors.textPrimary }]}
      >
        {listItem.title}
      </Text>
      <View style={styles.details}>
        <View style={styles.times}>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(listItem.publishedAt, lang, now)}
            {minuteCount !== null && ` · ${t('article.readingTime', { minuteCount })}`}
          </AppText>
          {article?.updatedAt && (
            <AppText variant="captionStrong" color="accentText">
              {t('article.updated', { time: formatDateTime(article.updatedAt, lang, now) })}
            </AppText>
          )}
        </View>
        <Button
          variant="secondary"
          icon="headset-outline"
          label={t('article.listen.start')}
          disabled={!article}
          onPress={() => article && onListen(article)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  times: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
