import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/use-theme';

type ScreenFrameProps = {
  children: ReactNode;
  /** The tab bar takes the bottom inset under a tab's screen. */
  isTab?: boolean;
};

/** A screen's background, padded to the safe area. */
export function ScreenFrame({ children, isTab = false }: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return <View style={[styles.frame, frameStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
