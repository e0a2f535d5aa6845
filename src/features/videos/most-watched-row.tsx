import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VideoListItem } from '@/api/types';
import { AppText } from '@/components/app-text';
import { ImageCard } from '@/components/image-card';
import { openVideo } from '@/components/open-video';
import { SkeletonBlock, SkeletonLine } from '@/components/skeleton';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useNewsImage } from '@/components/use-news-image';
import { usePageWidth } from '@/components/use-page-width';
import { getVideoLabel } from '@/components/video-label';
import { VideoThumbnail } from '@/components/video-thumbnail';
import { useTranslation } from '@/locales/use-translation';
import type { Ranking } from '@/queries/use-ranking';
import { IMAGE_ASPECT_RATIO, PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

const CARD_WIDTH = 156;
const CARD_GAP = 10;
const TITLE_LINE_COUNT = 2;
const SKELETON_CARD_COUNT = 5;

/** Each mounted card downloads a picture, so only those near the viewport are mounted. */
const RENDER_WINDOW = { initialNumToRender: 3, windowSize: 2 };

export function MostWatchedRow({ items, isPending }: Ranking<VideoListItem>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useCardSize();

  if (!isPending && items.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('videos.mostWatched')}
      </AppText>
      {isPending ? (
        <RankedCardBlocks />
      ) : (
        <FlatList
          horizontal
          data={items}
          renderItem={({ item, index }) => <RankedCard video={item} rank={index + 1} />}
          showsHorizontalScrollIndicator={false}
          snapToInterval={width + CARD_GAP}
          decelerationRate="fast"
          contentContainerStyle={styles.cards}
          {...RENDER_WINDOW}
        />
      )}
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
    </View>
  );
}

function RankedCard({ video, rank }: { video: VideoListItem; rank: number }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const { width, titleHeight } = useCardSize();
  const isLargeText = useIsLargeText();
  const image = useNewsImage({ url: video.thumbUrl, usage: 'thumbnail', width });
  return (
    <ImageCard
      labelParts={[t('common.list.rank', { rank }), getVideoLabel(video, lang)]}
      image={image}
      onPress={() => openVideo(video)}
      style={[styles.card, { width }]}
    >
      <VideoThumbnail video={video} image={image} width={width} />
      <View style={[styles.rank, { backgroundColor: colors.accent }]}>
        <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {rank}
        </AppText>
      </View>
      <AppText
        variant="bodyStrong"
        numberOfLines={isLargeText ? undefined : TITLE_LINE_COUNT}
        style={[styles.title, { minHeight: titleHeight }]}
      >
        {video.title}
      </AppText>
    </ImageCard>
  );
}

function RankedCardBlocks() {
  const { width, titleHeight } = useCardSize();
  return (
    <View style={[styles.cards, styles.skeletonCards]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={[styles.card, { width }]}>
          <SkeletonBlock style={{ aspectRatio: IMAGE_ASPECT_RATIO }} />
          <View style={[styles.skeletonTitle, { height: titleHeight }]}>
            <SkeletonLine height={12} />
            <SkeletonLine height={12} width="60%" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Cards and skeleton have one size, so that the list below stays put when the row loads. */
function useCardSize(): { width: number; titleHeight: number } {
  const { lang } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = usePageWidth();
  const { lineHeight = 0 } = getTextStyle('bodyStrong', lang === 'hi');
  return {
    width: Math.min(CARD_WIDTH * fontScale, contentWidth - PAGE_MARGIN),
    titleHeight: TITLE_LINE_COUNT * lineHeight * fontScale,
  };
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.md },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: PAGE_MARGIN,
    marginTop: spacing.xs,
  },
  heading: { paddingHorizontal: PAGE_MARGIN },
  cards: { paddingLeft: PAGE_MARGIN, paddingRight: PAGE_MARGIN - CARD_GAP },
  card: { gap: 6, marginRight: CARD_GAP },
  title: { paddingRight: spacing.sm },
  rank: {
    position: 'absolute',
    top: 6,
    left: 6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  skeletonCards: { flexDirection: 'row', overflow: 'hidden' },
  skeletonTitle: { justifyContent: 'space-around' },
});
