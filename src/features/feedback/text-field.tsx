import { useState } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useAnnouncement } from '@/components/use-announcement';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import type { FeedbackValues } from './feedback-rules';

type TextFieldProps = TextInputProps &
  Pick<
    UseControllerProps<FeedbackValues, 'message' | 'replyEmail'>,
    'control' | 'name' | 'rules'
  > & {
    label: string;
    /** Returns the text that is shown under the field's right edge. */
    formatCounter?: (value: string) => string;
  };

/** A labelled input of the feedback form, with its error under it. */
export function TextField({
  control,
  name,
  rules,
  label,
  formatCounter,
  style,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  useAnnouncement(error?.message);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          styles.input,
          { color: colors.textPrimary, backgroundColor: colors.surface, borderColor: colors.track },
          isFocused && { borderColor: colors.primary },
          error && { borderColor: colors.errorText },
          style,
        ]}
        {...props}
      />
      <View style={styles.footer}>
        {error && (
          <AppText variant="caption" color="errorText" style={styles.error}>
            {error.message}
          </AppText>
        )}
        {formatCounter && (
          <AppText variant="caption" color={error ? 'errorText' : 'textSecondary'}>
            {formatCounter(value)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    // No lineHeight: iOS draws a single-line input that has one off centre.
    fontSize: getTextStyle('body', false).fontSize,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  error: { flex: 1 },
});
