import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { radii } from '@/theme/metrics';
import type { Gradient } from '@/theme/weather-colors';

export function GradientCard({ gradient, style, ...props }: ViewProps & { gradient: Gradient }) {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ borderRadius: radii.card }, style]}
      {...props}
    />
  );
}
