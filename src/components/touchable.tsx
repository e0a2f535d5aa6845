import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { containsDevanagari } from '@/domain/language';
import { playSelectionHaptic } from '@/services/haptics';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  /** Set it on controls that select or toggle something. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role unless `role` says otherwise, and press feedback. */
export function Touchable({
  role = 'button',
  hasHaptic = false,
  onPress,
  style,
  ...props
}: TouchableProps) {
  function handlePress() {
    if (hasHaptic) playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      accessibilityLanguage={containsDevanagari(props['aria-label'] ?? '') ? 'hi' : undefined}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
