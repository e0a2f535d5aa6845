import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

export type WeatherIconName = keyof typeof MaterialCommunityIcons.glyphMap;

type WeatherIconProps = { name: WeatherIconName; size: number; color?: ColorName };

/** Decorative. The font loads on first use, so the view reserves the icon's size. */
export function WeatherIcon({ name, size, color = 'textPrimary' }: WeatherIconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
