import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useAnnouncement } from '@/components/use-announcement';
import { formatTime } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { LiveBadge } from './live-badge';
import { useRadioSession } from './live-controller';
import type { LiveStream } from './queries';
import { RadioToggle } from './radio-toggle';
import { SleepTimerButton } from './sleep-timer-button';
import { useDisplayStatus } from './use-display-status';
import { Waveform } from './waveform';

export function RadioCard({ stream }: { stream: LiveStream }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const status = useDisplayStatus(useRadioSession(({ state }) => state.status));
  const sleepTimer = useRadioSession(({ state }) => state.sleepTimer);
  const statusText = t(`live.status.${status}`);
  useAnnouncement(status === 'error' ? statusText : undefined);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <LiveBadge />
          <AppText role="heading" variant="section" style={styles.title}>
            {t('live.radio.title')}
          </AppText>
          {status === 'error' ? (
            <AppText color="errorText">{statusText}</AppText>
          ) : (
            <AppText color="textSecondary">
              {status === 'idle' ? stream.title : `${stream.title} · ${statusText}`}
            </AppText>
          )}
        </View>
        <RadioToggle stream={stream} />
      </View>
      <Waveform isPlaying={status === 'playing'} />
      <View style={[styles.row, styles.footer]}>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {sleepTimer
            ? t('live.sleepTimer.endsAt', { time: formatTime(sleepTimer.endsAt, lang) })
            : t('live.radio.backgroundNote')}
        </AppText>
        <SleepTimerButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  title: { marginTop: spacing.sm },
  footer: { flexWrap: 'wrap' },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
});
