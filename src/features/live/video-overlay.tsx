import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { PlayDisc } from '@/components/play-disc';
import { Touchable } from '@/components/touchable';
import { useAnnouncement } from '@/components/use-announcement';
import { useTranslation } from '@/locales/use-translation';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { LiveBadge } from './live-badge';
import type { DisplayStatus } from './use-display-status';

type VideoOverlayProps = { status: DisplayStatus; onStart: () => void };

/** Everything that is drawn over the live video's surface. */
export function VideoOverlay({ status, onStart }: VideoOverlayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statusText = t(`live.status.${status}`);
  const hasVideoFrame = status === 'playing' || status === 'buffering';
  useAnnouncement(status === 'error' ? statusText : undefined);

  return (
    <>
      {!hasVideoFrame && (
        <Image
          source={require('@/assets/images/live-poster.webp')}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'idle' || status === 'playing' ? (
        <View style={styles.badge}>
          <LiveBadge />
        </View>
      ) : (
        <View style={[styles.centered, { backgroundColor: colors.mediaOverlay }]}>
          <StatusSymbol status={status} />
          <AppText variant="bodyStrong" color="onMedia" style={styles.statusText}>
            {statusText}
          </AppText>
          {status === 'error' && (
            <Button variant="accent" icon="refresh" label={t('common.retry')} onPress={onStart} />
          )}
        </View>
      )}
      {status === 'idle' && (
        <Touchable
          aria-label={t('live.video.title')}
          hasHaptic
          onPress={onStart}
          style={styles.centered}
        >
          <PlayDisc />
        </Touchable>
      )}
    </>
  );
}

function StatusSymbol({ status }: { status: DisplayStatus }) {
  const { colors } = useTheme();
  if (status === 'error') return <Icon name="alert-circle-outline" size={32} color="onMedia" />;
  if (status === 'offline') return <Icon name="cloud-offline-outline" size={32} color="onMedia" />;
  return <ActivityIndicator aria-hidden size="large" color={colors.accent} />;
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  statusText: { textAlign: 'center' },
});
