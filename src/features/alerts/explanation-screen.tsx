import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { LanguageToggle } from '@/components/language-toggle';
import { ScreenFrame } from '@/components/screen-frame';
import { IconDisc } from '@/components/status-panel';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { pageColumn, spacing } from '@/theme/metrics';

import { enableAlerts, useAlertStatus } from './alert-status';
import { openSystemSettings } from './open-system-settings';

const BENEFITS: { icon: IconName; textKey: TranslationKey }[] = [
  { icon: 'flash-outline', textKey: 'alerts.explanation.fromNewsroom' },
  { icon: 'person-outline', textKey: 'alerts.explanation.noAccount' },
  { icon: 'toggle-outline', textKey: 'alerts.explanation.reversible' },
];

/** Explains alerts before the system's permission prompt. It closes once they are on. */
export function ExplanationScreen() {
  const { t } = useTranslation();
  const { push } = useServices();
  const status = useAlertStatus();
  const [isRequesting, setIsRequesting] = useState(false);
  const isBlocked = status === 'blocked';

  useEffect(() => {
    if (status === 'on') closeScreen();
  }, [status]);

  async function handleEnable() {
    setIsRequesting(true);
    await enableAlerts(push);
    setIsRequesting(false);
  }

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <IconDisc icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'} />
          <AppText role="heading" variant="title" style={styles.title}>
            {t(isBlocked ? 'alerts.blocked.title' : 'alerts.explanation.title')}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {t(isBlocked ? 'alerts.blocked.message' : 'alerts.explanation.message')}
          </AppText>
        </View>
        {!isBlocked && (
          <>
            <LanguageToggle />
            {BENEFITS.map(({ icon, textKey }) => (
              <View key={textKey} style={styles.benefit}>
                <Icon name={icon} />
                <AppText style={styles.benefitText}>{t(textKey)}</AppText>
              </View>
            ))}
          </>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {isBlocked ? (
          <Button label={t('alerts.allowInSystemSettings')} onPress={() => openSystemSettings(t)} />
        ) : (
          <Button
            label={t('alerts.explanation.enable')}
            isBusy={isRequesting}
            onPress={handleEnable}
          />
        )}
        <Button variant="plain" label={t('alerts.explanation.decline')} onPress={closeScreen} />
      </View>
    </ScreenFrame>
  );
}

function closeScreen(): void {
  router.dismissTo('/');
}

const styles = StyleSheet.create({
  content: {
    ...pageColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  summary: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { textAlign: 'center' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  actions: {
    ...pageColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
