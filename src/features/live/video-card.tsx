import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { usePageWidth } from '@/components/use-page-width';
import { isLiveStreamActive } from '@/domain/live-stream';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { IMAGE_ASPECT_RATIO, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AudioOffer } from './audio-offer';
import { useVideoSession, videoController } from './live-controller';
import type { LiveStream } from './queries';
import { useDisplayStatus } from './use-display-status';
import { useLiveVideoPlayer } from './use-live-video-player';
import { VideoOverlay } from './video-overlay';

type VideoCardProps = { stream: LiveStream; radioStream?: LiveStream };

export function VideoCard({ stream, radioStream }: VideoCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoPlayer } = useServices().playback;
  const { playerRef, handleStatusChange } = useLiveVideoPlayer();
  const status = useVideoSession(({ state }) => state.status);
  const displayStatus = useDisplayStatus(status);
  const isActive = isLiveStreamActive(status);
  const minHeight = usePageWidth().contentWidth / IMAGE_ASPECT_RATIO;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.surface }]}>
      <View style={{ minHeight, backgroundColor: colors.mediaBackground }}>
        <VideoPlayer ref={playerRef} onStatusChange={handleStatusChange} />
        <VideoOverlay status={displayStatus} onStart={() => videoController.startStream(stream)} />
      </View>
      <View style={styles.footer}>
        <View style={styles.summary}>
          <AppText role="heading" variant="section">
            {t('live.video.title')}
          </AppText>
          <AppText color="textSecondary">
            {isActive ? stream.title : `${stream.title} · ${t('live.video.qualityNote')}`}
          </AppText>
        </View>
        {isActive && (
          <>
            <IconButton
              icon="pause"
              label={t('live.video.pause')}
              hasHaptic
              onPress={videoController.pauseStream}
            />
            <IconButton
              icon="expand-outline"
              label={t('live.video.fullscreen')}
              onPress={() => playerRef.current?.enterFullscreen()}
            />
          </>
        )}
      </View>
      {radioStream && <AudioOffer radioStream={radioStream} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The border outlines a black picture on the dark theme's black page.
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  summary: { flex: 1 },
});
