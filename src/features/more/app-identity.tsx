import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BrandMark } from '@/components/brand-mark';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';

const SIZES = {
  small: { markSize: 36, nameVariant: 'headline' },
  large: { markSize: 72, nameVariant: 'title' },
} as const;

/** The mark and the app's name, centred over `caption`. */
export function AppIdentity({ size, caption }: { size: keyof typeof SIZES; caption: string }) {
  const { t } = useTranslation();
  const { markSize, nameVariant } = SIZES[size];
  return (
    <View style={styles.container}>
      <BrandMark size={markSize} />
      <AppText variant={nameVariant} style={styles.name}>
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: PAGE_MARGIN },
  name: { marginTop: spacing.sm },
  caption: { textAlign: 'center' },
});
