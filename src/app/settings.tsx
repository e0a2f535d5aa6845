import { AlertsSettingRow } from '@/features/alerts/alerts-setting-row';
import { OfflineArticlesRow } from '@/features/offline/offline-articles-row';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute() {
  return (
    <SettingsScreen alertsRow={<AlertsSettingRow />} offlineArticlesRow={<OfflineArticlesRow />} />
  );
}
