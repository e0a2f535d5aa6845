import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { hasRepeatedStalls, isLiveStreamActive } from '@/domain/live-stream';
import { useTranslation } from '@/locales/use-translation';
import { useIsSlowNetwork } from '@/stores/connection';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { radioController, useRadioSession, useVideoSession } from './live-controller';
import type { LiveStream } from './queries';

/** Offers the radio on a slow network, or after the video has stalled repeatedly. */
export function AudioOffer({ radioStream }: { radioStream: LiveStream }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSlowNetwork = useIsSlowNetwork();
  const hasVideoStalled = useVideoSession(({ state }) => hasRepeatedStalls(state));
  const isRadioActive = useRadioSession(({ state }) => isLiveStreamActive(state.status));
  if (isRadioActive || !(isSlowNetwork || hasVideoStalled)) return null;

  return (
    <View style={[styles.offer, { backgroundColor: colors.warningBackground }]}>
      <AppText variant="caption" style={styles.message}>
        {t(isSlowNetwork ? 'live.audioOffer.slowNetwork' : 'live.audioOffer.stalls')}
      </AppText>
      <Button
        label={t('live.audioOffer.action')}
        onPress={() => radioController.startStream(radioStream)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
