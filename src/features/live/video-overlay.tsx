import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { PlayDisc } from '@/components/play-disc';
import { Touchable } from '@/components/touchable';
import { useAnnouncement } from '@/components/use-announcement';
import { VideoStatusOverlay } from '@/components/video-status-overlay';
import { useTranslation } from '@/locales/use-translation';
import { spacing } from '@/theme/metrics';

import { LiveBadge } from './live-badge';
import type { DisplayStatus } from './use-display-status';

type VideoOverlayProps = { status: DisplayStatus; onStart: () => void };

/** Everything that is drawn over the live video's surface. */
export function VideoOverlay({ status, onStart }: VideoOverlayProps) {
  const { t } = useTranslation();
  const statusText = t(`live.status.${status}`);
  const hasVideoFrame = status === 'playing' || status === 'buffering';
  useAnnouncement(status === 'error' ? statusText : undefined);

  return (
    <>
      {!hasVideoFrame && (
        <Image
          source={require('@/assets/images/live-poster.webp')}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'idle' || status === 'playing' ? (
        <View style={styles.badge}>
          <LiveBadge />
        </View>
      ) : (
        <VideoStatusOverlay
          status={status}
          message={statusText}
          onRetry={status === 'error' ? onStart : undefined}
        />
      )}
      {status === 'idle' && (
        <Touchable
          aria-label={t('live.video.title')}
          hasHaptic
          onPress={onStart}
          style={styles.centered}
        >
          <PlayDisc />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
