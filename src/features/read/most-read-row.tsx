import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { openArticle } from '@/components/open-article';
import { SkeletonBlock } from '@/components/skeleton';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { usePageWidth } from '@/components/use-page-width';
import type { Language } from '@/domain/language';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { useMostRead } from './queries';

const CARD_WIDTH = 280;
const CARD_GAP = 10;

/** Room for MAXIMUM_LINE_COUNT lines, so that the list below stays put when the row loads. */
const CARD_HEIGHTS: Record<Language, number> = { en: 76, hi: 85 };
const MAXIMUM_LINE_COUNT = 3;

export function MostReadRow({ lang, isFrozen }: { lang: Language; isFrozen: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { items, isPending } = useMostRead(lang, isFrozen);
  const isLargeText = useIsLargeText();
  const width = Math.min(
    CARD_WIDTH * useWindowDimensions().fontScale,
    usePageWidth().contentWidth - PAGE_MARGIN,
  );
  const cardSize = { width, minHeight: CARD_HEIGHTS[lang] };

  if (!isPending && items.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="headline" style={styles.heading}>
        {t('read.mostRead')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + CARD_GAP}
        decelerationRate="fast"
        scrollEnabled={!isPending}
        contentContainerStyle={styles.cards}
      >
        {isPending && [1, 2, 3].map((rank) => <SkeletonBlock key={rank} style={cardSize} />)}
        {items.map((article, index) => (
          <Touchable
            key={article.id}
            aria-label={`${t('common.list.rank', { rank: index + 1 })}, ${article.title}`}
            onPress={() => openArticle(article.id, { items })}
            style={[styles.card, cardSize, { backgroundColor: colors.surface }]}
          >
            <AppText variant="title" color="accentText">
              {index + 1}
            </AppText>
            <AppText
              variant="bodyStrong"
              numberOfLines={isLargeText ? undefined : MAXIMUM_LINE_COUNT}
              style={styles.title}
            >
              {article.title}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2 },
  cards: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: 6, paddingBottom: CARD_GAP },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  title: { flex: 1 },
});
