import { StyleSheet, View } from 'react-native';

import type { VideoListItem } from '@/api/types';
import { AppText } from '@/components/app-text';
import { ImageCard } from '@/components/image-card';
import { NewsImageView } from '@/components/news-image';
import { openVideo } from '@/components/open-video';
import { PlayDisc } from '@/components/play-disc';
import { SkeletonBlock } from '@/components/skeleton';
import { useNewsImage } from '@/components/use-news-image';
import { usePageWidth } from '@/components/use-page-width';
import { getVideoLabel } from '@/components/video-label';
import { DurationBadge } from '@/components/video-thumbnail';
import { formatDay, formatTime } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { IMAGE_ASPECT_RATIO, PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { MediaScrim } from './media-scrim';

/** The newest video, with its title over the picture. A long title makes the card taller. */
export function LeadVideoCard({ video }: { video: VideoListItem }) {
  const { lang } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const width = usePageWidth().contentWidth;
  const image = useNewsImage({ url: video.thumbUrl, usage: 'lead', width });
  const hasPicture =
    video.thumbUrl !== null && (image.status === 'shown' || image.status === 'pending');
  const hasPlaceholder = video.thumbUrl !== null && !hasPicture;
  const imageView = <NewsImageView image={image} isInCard width={width} style={styles.image} />;
  const timeText = `${formatDay(video.publishedAt, lang, now)}, ${formatTime(video.publishedAt, lang)}`;

  return (
    <ImageCard
      labelParts={[getVideoLabel(video, lang), timeText]}
      image={image}
      onPress={() => openVideo(video)}
      style={[
        styles.card,
        {
          minHeight: Math.round(width / IMAGE_ASPECT_RATIO),
          backgroundColor: colors.surfaceRaised,
        },
      ]}
    >
      {hasPicture && imageView}
      <View style={styles.symbolArea}>{hasPlaceholder ? imageView : <PlayDisc />}</View>
      <View style={[styles.caption, !hasPicture && { backgroundColor: colors.surface }]}>
        {hasPicture && <MediaScrim />}
        <AppText variant="leadHeadline" color={hasPicture ? 'onMedia' : 'textPrimary'}>
          {video.title}
        </AppText>
        <View style={styles.details}>
          <AppText
            variant="caption"
            color={hasPicture ? 'onMedia' : 'textSecondary'}
            style={styles.time}
          >
            {timeText}
          </AppText>
          <DurationBadge durationSec={video.durationSec} />
        </View>
      </View>
    </ImageCard>
  );
}

/** The shape of a LeadVideoCard, for use inside a Skeleton. */
export function LeadVideoBlock() {
  const height = usePageWidth().contentWidth / IMAGE_ASPECT_RATIO;
  return <SkeletonBlock style={[styles.card, { height }]} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: PAGE_MARGIN,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  image: { position: 'absolute', top: 0, left: 0, height: '100%' },
  symbolArea: {
    zIndex: 1,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 104,
    paddingTop: spacing.xxxl,
  },
  caption: { gap: 2, paddingHorizontal: 14, paddingTop: spacing.sm, paddingBottom: 10 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
});
