import { Children } from 'react';
import { Text, type TextProps } from 'react-native';

import { containsDevanagari } from '@/domain/language';
import type { ColorName } from '@/theme/colors';
import { getTextStyle, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

/** Interface text. Its metrics follow the script of `children`, not the interface language. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  const isDevanagari = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && containsDevanagari(child),
  );
  return (
    <Text
      accessibilityLanguage={isDevanagari ? 'hi' : undefined}
      style={[getTextStyle(variant, isDevanagari), { color: colors[color] }, style]}
      {...props}
    />
  );
}
