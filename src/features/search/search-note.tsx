import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { useAnnouncement } from '@/components/use-announcement';
import { PAGE_MARGIN, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** A line under the search bar that says how the query is being handled. */
export function SearchNote({ icon, message }: { icon: IconName; message: string }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={pageColumn}>
      <View style={[styles.note, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={18} color="accentText" />
        <AppText style={styles.message}>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
