import { type ItemKind, RETENTION_DAYS } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';

import type { IconName } from './icon';
import { StatusPanel } from './status-panel';

const ICONS: Record<ItemKind, IconName> = {
  article: 'newspaper-outline',
  video: 'videocam-outline',
};

export function EmptyCategoryPanel({ kind }: { kind: ItemKind }) {
  const { t } = useTranslation();
  const { refreshScreen, isRefreshing } = useRefresh();
  return (
    <StatusPanel
      icon={ICONS[kind]}
      title={t(`common.list.${kind}.empty`)}
      message={t('common.list.emptyMessage', { dayCount: RETENTION_DAYS[kind] })}
      action={{ label: t('common.list.refresh'), onPress: refreshScreen, isBusy: isRefreshing }}
    />
  );
}
