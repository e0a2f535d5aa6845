import { useColorScheme } from 'react-native';

import { useSettings } from '@/stores/settings';

import { type Colors, darkColors, lightColors } from './colors';

export type Theme = { isDark: boolean; colors: Colors };

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

export function useTheme(): Theme {
  const nightMode = useSettings((settings) => settings.nightMode);
  const systemScheme = useColorScheme();
  const isDark = nightMode === 'system' ? systemScheme === 'dark' : nightMode === 'on';
  return isDark ? DARK_THEME : LIGHT_THEME;
}
