import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { formatDuration, formatSpokenDuration } from '@/locales/format-duration';
import { useTranslation } from '@/locales/use-translation';
import { SEEK_TRACK_COLOR } from '@/theme/media-colors';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export const SEEK_STEP_SEC = 10;
const THUMB_SIZE = 14;

type SeekBarProps = {
  positionSec: number;
  durationSec: number;
  /** Called once a drag ends, because each seek starts a download. */
  onSeek: (positionSec: number) => void;
  onDragChange: (isDragging: boolean) => void;
};

/** The position, a slider and the duration, as one control for a screen reader. */
export function SeekBar({ positionSec, durationSec, onSeek, onDragChange }: SeekBarProps) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const [drag, setDrag] = useState<{ startSec: number; positionSec: number } | null>(null);

  function startDrag() {
    setDrag({ startSec: positionSec, positionSec });
    onDragChange(true);
  }

  function endDrag(targetPositionSec: number) {
    setDrag(null);
    onDragChange(false);
    onSeek(targetPositionSec);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC));
  }

  return (
    <View
      accessible
      // `role="slider"` sets no iOS trait, so VoiceOver could not adjust the position.
      accessibilityRole="adjustable"
      aria-label={t('videos.player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationSec)}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={t('videos.player.positionValue', {
        position: formatSpokenDuration(positionSec, lang),
        duration: formatSpokenDuration(durationSec, lang),
      })}
      accessibilityActions={[
        { name: 'increment', label: t('videos.player.forward', { secondCount: SEEK_STEP_SEC }) },
        { name: 'decrement', label: t('videos.player.back', { secondCount: SEEK_STEP_SEC }) },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.bar}
    >
      <TimeLabel timeSec={drag?.positionSec ?? positionSec} />
      <View aria-hidden style={styles.track}>
        <Slider
          testID="seek-slider"
          // A change of `value` during a drag would move the thumb from under the finger.
          value={drag?.startSec ?? positionSec}
          maximumValue={Math.max(durationSec, 1)}
          tapToSeek
          onSlidingStart={startDrag}
          onValueChange={(value) =>
            setDrag((current) => current && { ...current, positionSec: value })
          }
          onSlidingComplete={endDrag}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={SEEK_TRACK_COLOR}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
      <TimeLabel timeSec={durationSec} />
    </View>
  );
}

function TimeLabel({ timeSec }: { timeSec: number }) {
  return (
    <AppText
      variant="caption"
      color="onMedia"
      maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      style={styles.time}
    >
      {formatDuration(timeSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE },
  time: { fontVariant: ['tabular-nums'] },
});
