import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { hasLastRequestFailed } from '@/queries/query-status';
import { useIsOnline } from '@/stores/connection';

import { OfflineBanner } from './offline-banner';
import { OfflinePanel } from './offline-panel';

type CachedContentProps = {
  /** Undefined while the query has no data. */
  children: ReactElement | undefined;
  /** A 4xx or 5xx reply is shown like a lost connection. */
  query: UseQueryResult;
  offlineMessage: string;
  skeleton: ReactElement;
  /** See OfflineBanner. */
  updatedAt?: number;
};

/** Draws a persisted query: the skeleton or offline panel without data, else banner and data. */
export function CachedContent({
  children,
  query,
  offlineMessage,
  skeleton,
  updatedAt,
}: CachedContentProps) {
  const isOffline = !useIsOnline() || hasLastRequestFailed(query);

  if (children) {
    return (
      <>
        {isOffline && <OfflineBanner updatedAt={updatedAt} />}
        {children}
      </>
    );
  }
  if (isOffline) {
    return <OfflinePanel message={offlineMessage} />;
  }
  return skeleton;
}
