import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
