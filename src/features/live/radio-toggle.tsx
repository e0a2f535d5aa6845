import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { isLiveStreamActive, type LiveStreamStatus } from '@/domain/live-stream';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { radii, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { radioController, useRadioSession } from './live-controller';
import type { LiveStream } from './queries';

/** A status without an icon shows a spinner. */
const APPEARANCES: Record<LiveStreamStatus, { labelKey: TranslationKey; icon?: IconName }> = {
  idle: { labelKey: 'live.radio.title', icon: 'play' },
  loading: { labelKey: 'live.radio.pause' },
  buffering: { labelKey: 'live.radio.pause' },
  playing: { labelKey: 'live.radio.pause', icon: 'pause' },
  error: { labelKey: 'common.retry', icon: 'refresh' },
};

type RadioToggleProps = { stream: LiveStream; isCompact?: boolean };

export function RadioToggle({ stream, isCompact = false }: RadioToggleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useRadioSession(({ state }) => state.status);
  const { labelKey, icon } = APPEARANCES[status];
  const color = isCompact ? 'textPrimary' : 'onPrimary';

  function togglePlayback() {
    if (isLiveStreamActive(status)) radioController.pauseStream();
    else radioController.startStream(stream);
  }

  return (
    <Touchable
      aria-label={t(labelKey)}
      hasHaptic
      onPress={togglePlayback}
      style={[styles.toggle, !isCompact && [styles.large, { backgroundColor: colors.primary }]]}
    >
      {icon ? (
        <Icon name={icon} size={isCompact ? 26 : 30} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: radii.pill },
});
