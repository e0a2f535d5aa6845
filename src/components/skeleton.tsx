import { type ReactNode, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/locales/use-translation';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const PULSE = { opacity: 0.55, durationMs: 800 };

/** Groups blocks and lines into one pulsing placeholder that is announced as "Loading". */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE.opacity, { duration: PULSE.durationMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return <View style={[styles.block, { backgroundColor: colors.border }, style]} />;
}

export function SkeletonLine({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}) {
  return <SkeletonBlock style={{ width, height, borderRadius: radii.small }} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card },
});
