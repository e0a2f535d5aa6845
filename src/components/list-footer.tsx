import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ItemKind, RETENTION_DAYS } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';
import type { OlderPagesStatus } from '@/queries/pages';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

type OlderPagesFooterProps = { kind: ItemKind; status: OlderPagesStatus; onRetry: () => void };

export function OlderPagesFooter({ kind, status, onRetry }: OlderPagesFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (status === 'ended') {
    return (
      <ListEndNote
        icon="checkmark-circle-outline"
        message={t(`common.list.${kind}.end`, { dayCount: RETENTION_DAYS[kind] })}
      />
    );
  }
  if (status === 'failed') {
    return (
      <View style={styles.footer}>
        <AppText color="textSecondary" style={styles.message}>
          {t(`common.list.${kind}.olderFailed`)}
        </AppText>
        <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
    </View>
  );
}

export function ListEndNote({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.footer}>
      <Icon name={icon} size={28} color="accentText" />
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 120,
    padding: spacing.xxl,
  },
  message: { textAlign: 'center' },
});
