import { router } from 'expo-router';

import { type ItemKind, RETENTION_DAYS } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';

import { OfflinePanel } from './offline-panel';
import { StatusPanel } from './status-panel';

type UnavailableItemPanelProps = { kind: ItemKind; reason: 'offline' | 'expired' | 'withdrawn' };

const SECTIONS = {
  article: { namespace: 'article', actionKey: 'article.latestNews', path: '/' },
  video: { namespace: 'videos', actionKey: 'videos.latestVideos', path: '/play' },
} as const;

/** Explains why an article or a video cannot be shown. */
export function UnavailableItemPanel({ kind, reason }: UnavailableItemPanelProps) {
  const { t } = useTranslation();
  const { namespace, actionKey, path } = SECTIONS[kind];

  if (reason === 'offline') return <OfflinePanel message={t(`${namespace}.offlineMessage`)} />;

  return (
    <StatusPanel
      icon={reason === 'expired' ? 'time-outline' : 'remove-circle-outline'}
      title={t(`${namespace}.${reason}.title`)}
      message={t(`${namespace}.${reason}.message`, { dayCount: RETENTION_DAYS[kind] })}
      action={{ label: t(actionKey), onPress: () => router.dismissTo(path) }}
    />
  );
}
