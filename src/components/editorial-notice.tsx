import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** A correction or a withdrawal by the newsroom. */
export function EditorialNotice({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.notice, { backgroundColor: colors.warningBackground }]}>
      <Icon name={icon} size={20} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
});
