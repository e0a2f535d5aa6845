import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

type StatusPanelProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
};

/** An empty, offline or error state. It fills its parent and scrolls when it does not fit. */
export function StatusPanel({ icon, title, message, action }: StatusPanelProps) {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <IconDisc icon={icon} />
        <AppText role="heading" variant="brand" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

export function IconDisc({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.accent }]}>
      <Icon name={icon} size={46} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...pageColumn,
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md,
  },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.card,
  },
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 150, marginTop: spacing.md },
});
