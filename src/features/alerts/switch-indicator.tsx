import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const SLIDE_DURATION_MS = 150;

/** Decorative: the control around it carries the switch role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  const thumbColor = isOn ? colors.onPrimary : colors.onMedia;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
