import { StyleSheet, View } from 'react-native';

import type { VideoListItem } from '@/api/types';
import { formatDay } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { IMAGE_ASPECT_RATIO, PAGE_MARGIN, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { type CardAction, ImageCard } from './image-card';
import { Skeleton, SkeletonBlock, SkeletonLine } from './skeleton';
import { useIsLargeText } from './use-is-large-text';
import { useNewsImage } from './use-news-image';
import { usePageWidth } from './use-page-width';
import { getVideoLabel } from './video-label';
import { VideoThumbnail } from './video-thumbnail';

type VideoRowProps = {
  video: VideoListItem;
  onPress: (video: VideoListItem) => void;
  /** Replaces the day of publication. */
  detail?: string;
  /** Ends the card's label, for what is drawn outside the card. */
  labelSuffix?: string;
  actions?: CardAction[];
};

const THUMBNAIL = { widthRatio: 0.4, maximumWidth: 200 };
const SKELETON_ROW_COUNT = 8;

export function VideoRow({ video, onPress, detail, labelSuffix, actions }: VideoRowProps) {
  const { lang } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const isStacked = useIsLargeText();
  const width = useThumbnailWidth();
  const image = useNewsImage({ url: video.thumbUrl, usage: 'thumbnail', width });
  const detailText = detail ?? formatDay(video.publishedAt, lang, now);

  return (
    <ImageCard
      labelParts={[getVideoLabel(video, lang), detailText, labelSuffix]}
      image={image}
      actions={actions}
      onPress={() => onPress(video)}
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        styles.divider,
        { borderBottomColor: colors.border },
      ]}
    >
      <VideoThumbnail video={video} image={image} width={width} />
      <View style={[styles.text, isStacked && styles.stackedText]}>
        <AppText variant="bodyStrong">{video.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detailText}
        </AppText>
      </View>
    </ImageCard>
  );
}

export function VideoListSkeleton() {
  return (
    <Skeleton>
      <VideoRowBlocks rowCount={SKELETON_ROW_COUNT} />
    </Skeleton>
  );
}

/** The shapes of `rowCount` rows, for use inside a Skeleton. */
export function VideoRowBlocks({ rowCount }: { rowCount: number }) {
  const width = useThumbnailWidth();
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock style={{ width, aspectRatio: IMAGE_ASPECT_RATIO }} />
      <View style={[styles.text, styles.skeletonText]}>
        <SkeletonLine />
        <SkeletonLine width="75%" />
        <SkeletonLine height={10} width="35%" />
      </View>
    </View>
  ));
}

function useThumbnailWidth(): number {
  const { contentWidth } = usePageWidth();
  return Math.min(Math.round(contentWidth * THUMBNAIL.widthRatio), THUMBNAIL.maximumWidth);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    marginHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth },
  text: { flex: 1, gap: spacing.xs },
  stackedRow: { flexWrap: 'wrap', gap: spacing.sm },
  stackedText: { minWidth: '100%' },
  skeletonText: { gap: spacing.md, paddingTop: spacing.xs },
});
