import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { useTheme } from '@/theme/use-theme';
import { temperatureScale } from '@/theme/weather-colors';

import { getBarFractions } from './forecast-rules';
import type { TemperatureRange } from './types';

const BAR_HEIGHT = 6;

/** Draws `range` on a track that spans `scale`. */
export function RangeBar({ range, scale }: { range: TemperatureRange; scale: TemperatureRange }) {
  const { colors } = useTheme();
  const { before, within, after } = getBarFractions(range, scale);
  const { lowC, highC } = range;
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={{ flexGrow: before }} />
      <LinearGradient
        colors={[getScaleColor(lowC), getScaleColor((lowC + highC) / 2), getScaleColor(highC)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.bar, { flexGrow: within }]}
      />
      <View style={{ flexGrow: after }} />
    </View>
  );
}

function getScaleColor(temperatureC: number): string {
  return interpolateColor(temperatureC, temperatureScale.temperaturesC, temperatureScale.colors);
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  bar: { flexBasis: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
