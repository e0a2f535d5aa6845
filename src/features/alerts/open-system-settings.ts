import { Linking } from 'react-native';

import type { Translate } from '@/locales/use-translation';
import { showToast } from '@/stores/toast';

export async function openSystemSettings(t: Translate): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showToast(t('alerts.systemSettingsFailed'));
  }
}
