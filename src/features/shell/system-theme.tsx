import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';

import { useServices } from '@/services/services';
import { useSettings } from '@/stores/settings';
import { useTheme } from '@/theme/use-theme';

const COLOR_SCHEMES = { off: 'light', on: 'dark', system: 'unspecified' } as const;

/** Applies the theme to what the app does not draw: navigators, system bars and native dialogs. */
export function SystemTheme({ children }: { children: ReactNode }) {
  const { appearance } = useServices();
  const { isDark, colors } = useTheme();
  const nightMode = useSettings((settings) => settings.nightMode);

  useLayoutEffect(
    () => appearance.setColorScheme(COLOR_SCHEMES[nightMode]),
    [appearance, nightMode],
  );
  useLayoutEffect(() => appearance.setWindowColor(colors.background), [appearance, colors]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.background,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
