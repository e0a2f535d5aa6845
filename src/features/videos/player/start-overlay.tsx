import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { PlayDisc } from '@/components/play-disc';
import { Touchable } from '@/components/touchable';
import { DurationBadge } from '@/components/video-thumbnail';
import { formatDuration } from '@/locales/format-duration';
import { useTranslation } from '@/locales/use-translation';
import { useIsSlowNetwork } from '@/stores/connection';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';

import { MediaScrim } from '../media-scrim';

import type { VideoPlayback } from './use-video-playback';

/** The Play button over a video that has not started by itself. */
export function StartOverlay({ playback }: { playback: VideoPlayback }) {
  const { t } = useTranslation();
  const { positionSec, durationSec, playVideo } = playback;
  const prompt =
    positionSec > 0
      ? t('videos.player.tapToResume', { position: formatDuration(positionSec) })
      : t('videos.player.tapToPlay');
  const networkNote = useIsSlowNetwork() ? t('videos.player.slowNetwork') : undefined;

  return (
    <Touchable
      aria-label={t('videos.player.play')}
      accessibilityHint={networkNote}
      hasHaptic
      onPress={playVideo}
      style={styles.overlay}
    >
      <View style={styles.caption}>
        <MediaScrim />
        <AppText
          variant="captionStrong"
          color="onMedia"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.prompt}
        >
          {networkNote ? `${networkNote} · ${prompt}` : prompt}
        </AppText>
        <DurationBadge durationSec={durationSec} />
      </View>
      <PlayDisc />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: spacing.md,
  },
  prompt: { flex: 1 },
});
