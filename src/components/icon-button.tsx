import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
};

export function IconButton({ icon, label, color, size, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
