import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { ListRow } from '@/components/list-row';
import { TextSettingsControls } from '@/components/text-settings-controls';
import { useTranslation } from '@/locales/use-translation';
import { useSettings } from '@/stores/settings';
import { useArticleTypography } from '@/theme/article-typography';
import { PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

export function TextSettingsRow() {
  const { t } = useTranslation();
  const font = useSettings((settings) => settings.font);
  const textSizePt = useSettings((settings) => settings.textSizePt);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fontName = t(`common.textSettings.fonts.${font}`);
  return (
    <>
      <ListRow
        title={t('settings.text.title')}
        subtitle={`${fontName}, ${textSizePt}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        title={t('settings.text.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {/* The sheet grows upward, so a preview above the slider never moves it during a drag. */}
        <TextPreview />
        <TextSettingsControls />
      </BottomSheet>
    </>
  );
}

function TextPreview() {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const typography = useArticleTypography(lang);
  return (
    <View
      style={[styles.preview, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <AppText style={typography.heading}>{t('settings.text.previewHeading')}</AppText>
      <AppText style={typography.body}>{t('settings.text.previewBody')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.xs,
    marginHorizontal: PAGE_MARGIN,
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
