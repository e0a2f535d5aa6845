import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { VideoListItem } from '@/api/types';
import { formatDuration } from '@/locales/format-duration';
import { IMAGE_ASPECT_RATIO, radii, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { NewsImageView } from './news-image';
import type { NewsImageState } from './use-news-image';

type VideoThumbnailProps = { video: VideoListItem; image: NewsImageState; width: number };

/** The picture of a video inside an ImageCard, with its duration. */
export function VideoThumbnail({ video, image, width }: VideoThumbnailProps) {
  const { colors } = useTheme();
  // The placeholder's label would run under a badge in the bottom corner.
  const hasPlaceholderLabel = image.requestImage !== null;
  return (
    <View style={[styles.thumbnail, { width, backgroundColor: colors.surfaceRaised }]}>
      {video.thumbUrl ? (
        <NewsImageView image={image} isInCard width={width} />
      ) : (
        <Icon name="play-circle-outline" size={30} color="textSecondary" />
      )}
      <DurationBadge
        durationSec={video.durationSec}
        style={hasPlaceholderLabel ? styles.topCorner : styles.bottomCorner}
      />
    </View>
  );
}

type DurationBadgeProps = { durationSec: number; style?: StyleProp<ViewStyle> };

/** Draws nothing for a `durationSec` of 0, which means that the source gave no duration. */
export function DurationBadge({ durationSec, style }: DurationBadgeProps) {
  const { colors } = useTheme();
  if (durationSec === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.mediaOverlay }, style]}>
      <AppText variant="badge" color="onMedia" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {formatDuration(durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: IMAGE_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.small,
    pointerEvents: 'none',
  },
  topCorner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  bottomCorner: { position: 'absolute', right: 6, bottom: 6 },
});
