import { StyleSheet, View } from 'react-native';

import type { Video, VideoListItem } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EditorialNotice } from '@/components/editorial-notice';
import { MetadataLine } from '@/components/metadata-line';
import { Skeleton, SkeletonBlock, SkeletonLine } from '@/components/skeleton';
import { useBookmarkActions } from '@/components/use-bookmark-actions';
import { useExternalActions } from '@/components/use-external-actions';
import { formatDay } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useBookmark } from '@/stores/bookmark-index';
import { useNow } from '@/stores/clock';
import { PAGE_MARGIN, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { formatViewCount } from './format-view-count';

type VideoDetailsProps = {
  listItem: VideoListItem;
  /** Undefined while it loads. */
  video?: Video;
  isWithdrawn?: boolean;
};

export function VideoDetails({ listItem, video, isWithdrawn = false }: VideoDetailsProps) {
  const { t, lang } = useTranslation();
  const { title, categoryName, publishedAt, viewCount } = listItem;
  const dayText = formatDay(publishedAt, lang, useNow());

  return (
    <View style={styles.details}>
      {isWithdrawn && (
        <EditorialNotice
          icon="alert-circle-outline"
          title={t('videos.withdrawn.title')}
          message={t('videos.withdrawn.notice')}
        />
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="leadHeadline">
          {title}
        </AppText>
        <MetadataLine
          categoryName={categoryName}
          detail={viewCount > 0 ? `${dayText} · ${formatViewCount(viewCount, lang)}` : dayText}
        />
      </View>
      {video ? (
        <>
          <VideoActions video={video} />
          {video.description !== '' && (
            <AppText selectable color="textSecondary">
              {video.description}
            </AppText>
          )}
        </>
      ) : (
        <Skeleton style={styles.skeleton}>
          <DescriptionBlocks />
        </Skeleton>
      )}
    </View>
  );
}

export function VideoDetailsSkeleton() {
  return (
    <Skeleton style={styles.details}>
      <SkeletonLine height={18} />
      <SkeletonLine height={18} width="65%" />
      <SkeletonLine height={12} width="45%" />
      <DescriptionBlocks />
    </Skeleton>
  );
}

function VideoActions({ video }: { video: Video }) {
  const { t } = useTranslation();
  const { toggleBookmark } = useBookmarkActions();
  const { shareItem } = useExternalActions();
  const isBookmarked = useBookmark('video', video.id) !== undefined;
  return (
    <View style={styles.actions}>
      <Button
        variant={isBookmarked ? 'primary' : 'secondary'}
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={t(isBookmarked ? 'videos.saved' : 'videos.save')}
        accessibilityHint={t(isBookmarked ? 'common.bookmark.remove' : 'common.bookmark.add')}
        hasHaptic
        onPress={() => void toggleBookmark({ kind: 'video', snapshot: video })}
      />
      <Button
        variant="secondary"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => shareItem(video)}
      />
    </View>
  );
}

function DescriptionBlocks() {
  return (
    <>
      <View style={styles.actions}>
        <SkeletonBlock style={styles.actionBlock} />
        <SkeletonBlock style={styles.actionBlock} />
      </View>
      <SkeletonLine />
      <SkeletonLine width="80%" />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 14, padding: PAGE_MARGIN },
  heading: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actionBlock: { width: 108, height: TOUCH_TARGET_SIZE, borderRadius: radii.pill },
  skeleton: { gap: 14 },
});
