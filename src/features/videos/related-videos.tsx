import { StyleSheet, View } from 'react-native';

import type { VideoListItem } from '@/api/types';
import { AppText } from '@/components/app-text';
import { replaceVideo } from '@/components/open-video';
import { Skeleton } from '@/components/skeleton';
import { VideoRow, VideoRowBlocks } from '@/components/video-row';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';

import { useVideoList } from './queries';

const MAXIMUM_ROW_COUNT = 6;
const SKELETON_ROW_COUNT = 3;

/** The newest other videos in the category of `video`. */
export function RelatedVideos({ video }: { video: VideoListItem }) {
  const { t } = useTranslation();
  const { items, status } = useVideoList(video.lang, video.categoryId, { shouldPoll: false });
  const otherVideos = items.filter(({ id }) => id !== video.id).slice(0, MAXIMUM_ROW_COUNT);

  if (status !== 'loading' && otherVideos.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('videos.moreInCategory', { categoryName: video.categoryName })}
      </AppText>
      {status === 'loading' && (
        <Skeleton>
          <VideoRowBlocks rowCount={SKELETON_ROW_COUNT} />
        </Skeleton>
      )}
      {otherVideos.map((otherVideo) => (
        <VideoRow key={otherVideo.id} video={otherVideo} onPress={replaceVideo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.sm },
});
