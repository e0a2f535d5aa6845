import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BrandMark } from '@/components/brand-mark';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { formatTime } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { setToastOffset } from '@/stores/toast-offset';
import { PAGE_MARGIN, pageColumn, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { radioController, useRadioSession } from './live-controller';
import type { LiveStream } from './queries';
import { RadioToggle } from './radio-toggle';
import { useDisplayStatus } from './use-display-status';

/** Shown from the start of the radio until it is closed here. */
export function MiniPlayer() {
  const stream = useRadioSession((session) => session.stream);
  return stream && <MiniPlayerBar stream={stream} />;
}

function MiniPlayerBar({ stream }: { stream: LiveStream }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const status = useDisplayStatus(useRadioSession(({ state }) => state.status));
  const sleepTimer = useRadioSession(({ state }) => state.sleepTimer);

  useEffect(() => () => setToastOffset(0), []);

  return (
    <View
      onLayout={({ nativeEvent }) => setToastOffset(nativeEvent.layout.height)}
      style={{ backgroundColor: colors.surfaceRaised }}
    >
      <View style={styles.content}>
        <Touchable onPress={() => router.navigate('/live')} style={styles.summary}>
          <BrandMark size={40} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
              {stream.title}
            </AppText>
            <AppText
              variant="caption"
              color={status === 'error' ? 'errorText' : 'textSecondary'}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {status === 'playing' && sleepTimer
                ? t('live.sleepTimer.endsAt', { time: formatTime(sleepTimer.endsAt, lang) })
                : t(`live.status.${status}`)}
            </AppText>
          </View>
        </Touchable>
        <RadioToggle stream={stream} isCompact />
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('live.radio.close')}
          onPress={radioController.closeStream}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: PAGE_MARGIN,
  },
  text: { flex: 1 },
});
