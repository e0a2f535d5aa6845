import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';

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
  // The router draws nothing until it has the safe area, so an earlier call shows a blank window.
  useEffect(() => hideSplashScreen(), []);

  const barStyle = isDark ? 'light' : 'dark';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.background,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeProvider>
  );
}
