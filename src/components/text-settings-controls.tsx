import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { READER_FONTS, type ReaderFont, TEXT_SIZE_PT } from '@/domain/settings';
import { useTranslation } from '@/locales/use-translation';
import { playSelectionHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';
import { updateSettings, useSettings } from '@/stores/settings';
import { PAGE_MARGIN, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { READER_FONT_FAMILIES, useAreReaderFontsSettled } from '@/theme/reader-fonts';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export function TextSettingsControls() {
  const { t } = useTranslation();
  return (
    <View>
      <View role="radiogroup" aria-label={t('common.textSettings.font')} style={styles.fonts}>
        {READER_FONTS.map((font) => (
          <FontOption key={font} font={font} />
        ))}
      </View>
      <TextSizeControl />
    </View>
  );
}

function FontOption({ font }: { font: ReaderFont }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSelected = useSettings((settings) => settings.font === font);
  const areFontsSettled = useAreReaderFontsSettled();
  const label = t(`common.textSettings.fonts.${font}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hasHaptic
      onPress={() => updateSettings({ font })}
      style={[
        styles.font,
        {
          backgroundColor: colors.sheetControl,
          borderColor: isSelected ? colors.primary : colors.sheetControl,
        },
      ]}
    >
      <AppText
        variant="title"
        allowFontScaling={false}
        style={[
          styles.sample,
          areFontsSettled && { fontFamily: READER_FONT_FAMILIES[font].regular },
        ]}
      >
        {t('common.textSettings.fontSample')}
      </AppText>
      <AppText
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function TextSizeControl() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accessibility } = useServices();
  const textSizePt = useSettings((settings) => settings.textSizePt);
  const { minimum, maximum, step } = TEXT_SIZE_PT;

  function setTextSize(sizePt: number) {
    if (sizePt === textSizePt) return;
    playSelectionHaptic();
    updateSettings({ textSizePt: sizePt });
    // The native slider speaks a percentage, and the step buttons speak nothing.
    accessibility.announceMessage(`${t('common.textSettings.sizeLabel')} ${sizePt}`);
  }

  return (
    <>
      <View style={styles.sizeHeading}>
        <AppText variant="bodyStrong">{t('common.textSettings.size')}</AppText>
        <AppText variant="bodyStrong">{textSizePt}</AppText>
      </View>
      <View style={styles.sizeControls}>
        <Touchable
          aria-label={t('common.textSettings.smaller')}
          disabled={textSizePt <= minimum}
          onPress={() => setTextSize(textSizePt - step)}
          style={styles.stepButton}
        >
          <AppText allowFontScaling={false}>{t('common.textSettings.sizeSample')}</AppText>
        </Touchable>
        <Slider
          accessibilityLabel={t('common.textSettings.sizeLabel')}
          aria-valuenow={textSizePt}
          value={textSizePt}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          tapToSeek
          onValueChange={setTextSize}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.textPrimary}
          style={styles.slider}
        />
        <Touchable
          aria-label={t('common.textSettings.larger')}
          disabled={textSizePt >= maximum}
          onPress={() => setTextSize(textSizePt + step)}
          style={styles.stepButton}
        >
          <AppText variant="title" allowFontScaling={false} style={styles.sample}>
            {t('common.textSettings.sizeSample')}
          </AppText>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fonts: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
  font: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  sample: { fontWeight: '400' },
  sizeHeading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.xl,
  },
  sizeControls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  stepButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
