import { StyleSheet, View } from 'react-native';

import type { ArticleListItem } from '@/api/types';
import { formatTimeAgo } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { useIsArticleOpened } from '@/stores/reading-history';
import { IMAGE_ASPECT_RATIO, PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { type CardAction, ImageCard } from './image-card';
import { MetadataLine } from './metadata-line';
import { NewsImageView } from './news-image';
import { Skeleton, SkeletonBlock, SkeletonLine } from './skeleton';
import { useIsLargeText } from './use-is-large-text';
import { useNewsImage } from './use-news-image';
import { usePageWidth } from './use-page-width';

type ArticleCardProps = {
  article: ArticleListItem;
  onPress: (article: ArticleListItem) => void;
  /** Draws the picture at full width above the headline, not as a thumbnail beside it. */
  isLead?: boolean;
  /** Replaces the time since publication. */
  detail?: string;
  /** Ends the card's label, for what is drawn outside the card. */
  labelSuffix?: string;
  dimsWhenOpened?: boolean;
  actions?: CardAction[];
};

const THUMBNAIL = { widthRatio: 0.3, maximumWidth: 160, aspectRatio: 108 / 76 };
const SKELETON_ROW_COUNT = 8;

export function ArticleCard({
  article,
  onPress,
  isLead = false,
  detail,
  labelSuffix,
  dimsWhenOpened = true,
  actions,
}: ArticleCardProps) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const { contentWidth } = usePageWidth();
  const now = useNow();
  const isStacked = useIsLargeText();
  const isDimmed = useIsArticleOpened(article.id) && dimsWhenOpened;
  const imageWidth = isLead ? contentWidth : getThumbnailWidth(contentWidth);
  const image = useNewsImage({
    url: article.imageUrl,
    usage: isLead ? 'lead' : 'thumbnail',
    width: imageWidth,
  });
  const detailText = detail ?? formatTimeAgo(article.publishedAt, lang, now);

  return (
    <ImageCard
      labelParts={[
        article.title,
        article.categoryName,
        detailText,
        isDimmed && t('common.opened'),
        labelSuffix,
      ]}
      image={image}
      actions={actions}
      onPress={() => onPress(article)}
      style={
        isLead
          ? [styles.lead, { backgroundColor: colors.surface }]
          : [
              styles.row,
              isStacked && styles.stackedRow,
              styles.divider,
              { borderBottomColor: colors.border },
            ]
      }
    >
      {article.imageUrl && (
        <NewsImageView
          image={image}
          isInCard
          width={imageWidth}
          aspectRatio={isLead ? IMAGE_ASPECT_RATIO : THUMBNAIL.aspectRatio}
          style={!isLead && styles.thumbnail}
        />
      )}
      <View style={isLead ? styles.leadText : [styles.rowText, isStacked && styles.stackedText]}>
        <AppText
          variant={isLead ? 'leadHeadline' : 'headline'}
          color={isDimmed ? 'textOpened' : 'textPrimary'}
        >
          {article.title}
        </AppText>
        <MetadataLine categoryName={article.categoryName} detail={detailText} />
      </View>
    </ImageCard>
  );
}

export function ArticleListSkeleton({ hasLead = false }: { hasLead?: boolean }) {
  const { colors } = useTheme();
  const { contentWidth } = usePageWidth();
  return (
    <Skeleton>
      {hasLead && (
        <View style={[styles.lead, { backgroundColor: colors.surface }]}>
          <SkeletonBlock style={styles.leadImageSkeleton} />
          <View style={[styles.leadText, styles.skeletonText]}>
            <SkeletonLine height={18} />
            <SkeletonLine height={18} width="70%" />
            <SkeletonLine height={12} width="40%" />
          </View>
        </View>
      )}
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            style={{ width: getThumbnailWidth(contentWidth), aspectRatio: THUMBNAIL.aspectRatio }}
          />
          <View style={[styles.rowText, styles.skeletonText]}>
            <SkeletonLine />
            <SkeletonLine width="80%" />
            <SkeletonLine height={10} width="45%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

function getThumbnailWidth(contentWidth: number): number {
  return Math.min(Math.round(contentWidth * THUMBNAIL.widthRatio), THUMBNAIL.maximumWidth);
}

const styles = StyleSheet.create({
  lead: {
    marginHorizontal: PAGE_MARGIN,
    marginTop: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  leadText: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  leadImageSkeleton: { aspectRatio: IMAGE_ASPECT_RATIO, borderRadius: 0 },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: spacing.lg,
    marginHorizontal: PAGE_MARGIN,
    paddingVertical: 14,
  },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth },
  rowText: { flex: 1, gap: spacing.xs },
  stackedRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stackedText: { minWidth: '100%' },
  thumbnail: { borderRadius: radii.card },
  skeletonText: { gap: spacing.md },
});
