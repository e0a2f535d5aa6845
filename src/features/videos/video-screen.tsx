import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/screen-frame';
import { StackTopBar } from '@/components/top-bars';
import { UnavailableItemPanel } from '@/components/unavailable-item-panel';
import { VideoStatusOverlay } from '@/components/video-status-overlay';
import { useTranslation } from '@/locales/use-translation';
import { useOpenedVideo } from '@/stores/opened-video';
import { pageColumn, spacing } from '@/theme/metrics';

import { InlinePlayer } from './player/inline-player';
import { PlayerFrame, Poster } from './player/player-frame';
import { RelatedVideos } from './related-videos';
import { useVideo } from './use-video';
import { VideoDetails, VideoDetailsSkeleton } from './video-details';

export function VideoScreen({ videoId }: { videoId: string }) {
  return (
    <ScreenFrame>
      <StackTopBar />
      <VideoContent videoId={videoId} />
    </ScreenFrame>
  );
}

function VideoContent({ videoId }: { videoId: string }) {
  const { t } = useTranslation();
  const { status, item: video, isWithdrawn } = useVideo(videoId);
  const openedVideo = useOpenedVideo((state) => (state.video?.id === videoId ? state.video : null));
  const listItem = video ?? openedVideo;

  if (status !== 'loading' && status !== 'ready') {
    return <UnavailableItemPanel kind="video" reason={status} />;
  }

  return (
    <View style={styles.page}>
      <PlayerFrame>
        {video ? (
          <InlinePlayer video={video} />
        ) : (
          <>
            <Poster url={listItem?.thumbUrl ?? null} />
            <VideoStatusOverlay status="loading" message={t('videos.player.loading')} />
          </>
        )}
      </PlayerFrame>
      <ScrollView contentContainerStyle={styles.content}>
        {listItem ? (
          <>
            <VideoDetails listItem={listItem} video={video} isWithdrawn={isWithdrawn} />
            <RelatedVideos video={listItem} />
          </>
        ) : (
          <VideoDetailsSkeleton />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...pageColumn, flex: 1 },
  content: { paddingBottom: spacing.xxl },
});
