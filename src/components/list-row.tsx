import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ListRowProps = TouchableProps & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

export function ListRow({ title, subtitle, icon, trailing, ...props }: ListRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.row, { borderBottomColor: colors.border }]} {...props}>
      {icon && <Icon name={icon} size={22} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }) {
  const indicator = isSelected ? (
    <Icon name="radio-button-on" color="primary" />
  ) : (
    <Icon name="radio-button-off" color="textSecondary" />
  );
  return (
    <ListRow role="radio" aria-checked={isSelected} hasHaptic trailing={indicator} {...props} />
  );
}

/** The heading of a group of rows. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 58,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
