import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';

type VideoStatusOverlayProps = {
  status: 'loading' | 'buffering' | 'offline' | 'error';
  message: string;
  onRetry?: () => void;
};

const ICONS = { offline: 'cloud-offline-outline', error: 'alert-circle-outline' } as const;

/** Covers a video surface that is not playing. At a large text scale it makes its parent taller. */
export function VideoStatusOverlay({ status, message, onRetry }: VideoStatusOverlayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.overlay, { backgroundColor: colors.mediaOverlay }]}>
      {status === 'offline' || status === 'error' ? (
        <Icon name={ICONS[status]} size={32} color="onMedia" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      )}
      <AppText variant="bodyStrong" color="onMedia" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Button variant="accent" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: { textAlign: 'center' },
});
