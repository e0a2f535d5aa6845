import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'accent' | 'secondary' | 'plain';

type ButtonProps = TouchableProps & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'primary', content: 'onPrimary' },
  accent: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'sheetControl', content: 'textPrimary' },
  plain: { content: 'textSecondary' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={content} />}
      <AppText
        variant={variant === 'plain' ? 'bodyStrong' : 'label'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
