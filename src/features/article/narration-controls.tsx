import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Article } from '@/api/types';
import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/locales/use-translation';
import { showToast } from '@/stores/toast';
import { PAGE_MARGIN, pageColumn, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import type { Narrator } from './narrator';

/** The bar that shows while `article` is read aloud, and the messages when it cannot be. */
export function NarrationControls({ narrator, article }: { narrator: Narrator; article: Article }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, partIndex, partCount } = useStore(narrator.store);

  useEffect(() => {
    if (status === 'failed') showToast(t('article.listen.failed'));
  }, [status, t]);

  return (
    <>
      {(status === 'speaking' || status === 'paused') && (
        <View style={{ backgroundColor: colors.accent }}>
          <View style={styles.bar}>
            <Icon name="headset" color="onAccent" />
            <View style={styles.text}>
              <AppText
                variant="bodyStrong"
                color="onAccent"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              >
                {t(`article.listen.${status}`)}
              </AppText>
              <AppText
                variant="caption"
                color="onAccent"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              >
                {t('article.listen.progress', { number: partIndex + 1, total: partCount })}
              </AppText>
            </View>
            {status === 'speaking' ? (
              <IconButton
                icon="pause"
                color="onAccent"
                label={t('article.listen.pause')}
                onPress={narrator.pauseSpeech}
              />
            ) : (
              <IconButton
                icon="play"
                color="onAccent"
                label={t('article.listen.resume')}
                onPress={() => void narrator.speakArticle(article)}
              />
            )}
            <IconButton
              icon="close"
              color="onAccent"
              label={t('article.listen.stop')}
              onPress={narrator.stopSpeech}
            />
          </View>
        </View>
      )}
      <BottomSheet
        title={t(`article.listen.missingVoice.title.${article.lang}`)}
        isOpen={status === 'missingVoice'}
        onClose={narrator.stopSpeech}
      >
        <View style={styles.explanation}>
          <AppText color="textSecondary">{t('article.listen.missingVoice.message')}</AppText>
          <Button label={t('article.listen.missingVoice.action')} onPress={narrator.stopSpeech} />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...pageColumn,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: PAGE_MARGIN,
  },
  text: { flex: 1, paddingLeft: spacing.md },
  explanation: { gap: spacing.xl, paddingHorizontal: PAGE_MARGIN },
});
