import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';

import { StatusPanel } from './status-panel';

export function OfflinePanel({ message }: { message: string }) {
  const { t } = useTranslation();
  const { refreshScreen, isRefreshing } = useRefresh();
  return (
    <StatusPanel
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={message}
      action={{ label: t('common.retry'), onPress: refreshScreen, isBusy: isRefreshing }}
    />
  );
}
