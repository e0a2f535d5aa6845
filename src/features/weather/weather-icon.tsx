import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

import glyphs from './weather-glyphs.json';

export type WeatherIconName = keyof typeof glyphs;

/** The MaterialCommunityIcons that weather uses. scripts/build-weather-font.mjs writes the font. */
const Glyph = createIconSet(
  glyphs,
  'weather-icons',
  require('@/assets/generated/weather-icons.ttf'),
);

type WeatherIconProps = { name: WeatherIconName; size: number; color?: ColorName };

/** Decorative. The font loads on first use, so the view reserves the icon's size. */
export function WeatherIcon({ name, size, color = 'textPrimary' }: WeatherIconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={colors[color]} />
    </View>
  );
}
