import { selectionAsync } from 'expo-haptics';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { updateSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { enableAlerts, useAlertStatus } from './alert-status';
import { openSystemSettings } from './open-system-settings';

/** The "Breaking news" switch of the Settings screen. */
export function AlertsSettingRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { push } = useServices();
  const status = useAlertStatus();
  const isOn = status === 'on' || status === 'checking';

  async function toggleAlerts() {
    void selectionAsync();
    if (isOn) {
      updateSettings({ notificationsOn: false });
      return;
    }
    const permission = await enableAlerts(push);
    // The system shows no second prompt, so the press would otherwise have no visible result.
    if (permission === 'denied' && status === 'blocked') {
      showToast(t('alerts.blocked.title'), {
        label: t('alerts.blocked.action'),
        onPress: () => openSystemSettings(t),
      });
    }
  }

  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      {status === 'blocked' ? (
        <Touchable
          role="link"
          aria-label={t('alerts.allowInSystemSettings')}
          onPress={() => openSystemSettings(t)}
          style={styles.text}
        >
          <AppText>{t('alerts.breakingNews')}</AppText>
          <AppText variant="caption" color="link">
            {t('alerts.allowInSystemSettings')}
          </AppText>
        </Touchable>
      ) : (
        // This enlarges the switch's touch target. Screen readers use the switch itself.
        <Touchable aria-hidden tabIndex={-1} onPress={toggleAlerts} style={styles.text}>
          <AppText>{t('alerts.breakingNews')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('alerts.settingHint')}
          </AppText>
        </Touchable>
      )}
      <Switch
        aria-label={t('alerts.breakingNews')}
        value={isOn}
        onValueChange={toggleAlerts}
        trackColor={{ false: colors.track, true: colors.primary }}
        ios_backgroundColor={colors.track}
        thumbColor={colors.onMedia}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
});
