import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { usePageWidth } from '@/components/use-page-width';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const WAVEFORM_HEIGHT = 58;
const BAR_PITCH = 9;
const BAR_HEIGHTS = [12, 46, 54, 26, 22, 14, 42, 34, 20, 10, 24, 46, 38, 28, 18, 58, 48, 16, 36];
/** The bars are interleaved over these layers, so a frame animates three views instead of forty. */
const LAYER_DURATIONS_MS = [380, 530, 710];
const MINIMUM_SCALE = 0.45;

/** Decorative: it shows that audio is playing, not the audio's level. */
export function Waveform({ isPlaying }: { isPlaying: boolean }) {
  return (
    <View aria-hidden style={styles.waveform}>
      {LAYER_DURATIONS_MS.map((durationMs, layerIndex) => (
        <WaveformLayer
          key={durationMs}
          layerIndex={layerIndex}
          durationMs={durationMs}
          isPlaying={isPlaying}
        />
      ))}
    </View>
  );
}

type WaveformLayerProps = { layerIndex: number; durationMs: number; isPlaying: boolean };

function WaveformLayer({ layerIndex, durationMs, isPlaying }: WaveformLayerProps) {
  const { colors } = useTheme();
  const barCount = Math.floor(usePageWidth().contentWidth / BAR_PITCH);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isAnimated = isPlaying && isFocused && !isMotionReduced;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(MINIMUM_SCALE, { duration: durationMs }), -1, true);
    scale.set(isAnimated ? withSequence(withTiming(1), pulse) : withTiming(1));
  }, [durationMs, isAnimated, scale]);

  const backgroundColor = isPlaying ? colors.accent : colors.track;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, scaleStyle]}>
      {Array.from({ length: barCount }, (_, index) => {
        const isInLayer = index % LAYER_DURATIONS_MS.length === layerIndex;
        const height = BAR_HEIGHTS[index % BAR_HEIGHTS.length];
        return <View key={index} style={[styles.bar, isInLayer && { height, backgroundColor }]} />;
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  waveform: { height: WAVEFORM_HEIGHT },
  layer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 4, borderRadius: radii.pill },
});
