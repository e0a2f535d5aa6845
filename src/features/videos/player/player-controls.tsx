import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { PlayDisc } from '@/components/play-disc';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { MediaScrim } from '../media-scrim';

import { SEEK_STEP_SEC, SeekBar } from './seek-bar';
import { useControlsVisibility } from './use-controls-visibility';
import type { VideoPlayback } from './use-video-playback';

const FADE_DURATION_MS = 150;

/** Every seek and every resume buffers for a moment, which must not flash the badge. */
const BUFFERING_BADGE_DELAY_MS = 300;

const TOGGLE_ICONS = { play: 'play', pause: 'pause', replay: 'refresh' } as const;

/** The controls over a loaded video. They hide during playback, and a tap brings them back. */
export function PlayerControls({ playback }: { playback: VideoPlayback }) {
  const { t } = useTranslation();
  const { state, positionSec, durationSec } = playback;
  const visibility = useControlsVisibility(state === 'playing');

  function seekTo(targetPositionSec: number) {
    visibility.showControls();
    playback.seekTo(targetPositionSec);
  }

  return (
    <>
      {!visibility.isVisible && (
        <Touchable
          aria-label={t('videos.player.showControls')}
          // TalkBack sends the `activate` action, and VoiceOver the accessibility tap.
          accessibilityActions={[{ name: 'activate', label: t('videos.player.showControls') }]}
          onAccessibilityAction={visibility.pinControls}
          onAccessibilityTap={visibility.pinControls}
          onPress={visibility.showControls}
          style={StyleSheet.absoluteFill}
        />
      )}
      {visibility.isVisible && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.controls]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={visibility.hideControls}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.bar}>
            <MediaScrim />
            <SeekBar
              positionSec={positionSec}
              durationSec={durationSec}
              onSeek={seekTo}
              onDragChange={visibility.setIsDragging}
            />
            <IconButton
              icon="expand-outline"
              size={20}
              color="onMedia"
              label={t('videos.player.fullscreen')}
              onPress={playback.enterFullscreen}
            />
          </View>
          <SkipButton direction="back" onPress={() => seekTo(positionSec - SEEK_STEP_SEC)} />
          <PlaybackToggle playback={playback} />
          <SkipButton direction="forward" onPress={() => seekTo(positionSec + SEEK_STEP_SEC)} />
          {state === 'buffering' && <BufferingBadge />}
        </Animated.View>
      )}
    </>
  );
}

function PlaybackToggle({ playback }: { playback: VideoPlayback }) {
  const { t } = useTranslation();
  const isActive = playback.state === 'playing' || playback.state === 'buffering';
  const startAction = playback.state === 'ended' ? 'replay' : 'play';
  const action = isActive ? 'pause' : startAction;
  return (
    <Touchable
      aria-label={t(`videos.player.${action}`)}
      hasHaptic
      onPress={isActive ? playback.pauseVideo : playback.playVideo}
    >
      <PlayDisc icon={TOGGLE_ICONS[action]} />
    </Touchable>
  );
}

function SkipButton({
  direction,
  onPress,
}: {
  direction: 'back' | 'forward';
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t(`videos.player.${direction}`, { secondCount: SEEK_STEP_SEC })}
      onPress={onPress}
      style={styles.skipTarget}
    >
      <View style={[styles.skipDisc, { backgroundColor: colors.mediaOverlay }]}>
        <Icon name={`play-${direction}`} size={18} color="onMedia" />
      </View>
    </Touchable>
  );
}

function BufferingBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View
      entering={FadeIn.delay(BUFFERING_BADGE_DELAY_MS)}
      style={[styles.badge, { backgroundColor: colors.mediaOverlay }]}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="captionStrong" color="onMedia" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {t('videos.player.buffering')}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_MARGIN,
  },
  skipTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: spacing.xs },
  skipDisc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
