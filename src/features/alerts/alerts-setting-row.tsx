import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/list-row';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { updateSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { enableAlerts, useAlertStatus } from './alert-status';
import { openSystemSettings } from './open-system-settings';
import { SwitchIndicator } from './switch-indicator';

/** The "Breaking news" switch of the Settings screen. */
export function AlertsSettingRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { push } = useServices();
  const status = useAlertStatus();
  const isOn = status === 'on' || status === 'checking';

  async function toggleAlerts() {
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

  const switchProps = {
    role: 'switch',
    'aria-label': t('alerts.breakingNews'),
    'aria-checked': isOn,
    hasHaptic: true,
    onPress: toggleAlerts,
  } as const;

  if (status !== 'blocked') {
    return (
      <ListRow
        title={t('alerts.breakingNews')}
        subtitle={t('alerts.settingHint')}
        trailing={<SwitchIndicator isOn={isOn} />}
        {...switchProps}
      />
    );
  }
  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      <Touchable
        role="link"
        aria-label={t('alerts.allowInSystemSettings')}
        onPress={() => openSystemSettings(t)}
        style={[styles.control, styles.link]}
      >
        <AppText>{t('alerts.breakingNews')}</AppText>
        <AppText variant="caption" color="link">
          {t('alerts.allowInSystemSettings')}
        </AppText>
      </Touchable>
      <Touchable style={styles.control} {...switchProps}>
        <SwitchIndicator isOn={false} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 58, borderBottomWidth: StyleSheet.hairlineWidth },
  control: {
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
  link: { flex: 1 },
});
