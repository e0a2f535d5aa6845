import { create } from 'zustand';

import type { StorageServices } from '@/stores/stored-images';

import {
  downloadArticles,
  type DownloadOutcome,
  type DownloadProgress,
  type DownloadRequest,
} from './download-articles';

export type DownloadState = DownloadProgress & {
  status: 'idle' | 'running' | DownloadOutcome;
  controller: AbortController | null;
};

const NO_PROGRESS: DownloadProgress = { savedCount: 0, skippedCount: 0, totalCount: 0 };

/** The latest download. It runs outside React, so it continues when its screen unmounts. */
export const useDownload = create<DownloadState>(() => ({
  ...NO_PROGRESS,
  status: 'idle',
  controller: null,
}));

/** Does nothing while a download is running. */
export async function startDownload(
  services: StorageServices,
  request: DownloadRequest,
): Promise<void> {
  if (useDownload.getState().status === 'running') return;
  const controller = new AbortController();
  const { signal } = controller;
  // A cancelled download can still be finishing an image when the next one starts.
  const updateState = (changes: Partial<DownloadState>) => {
    if (!signal.aborted) useDownload.setState(changes);
  };

  updateState({ ...NO_PROGRESS, status: 'running', controller });
  const status = await downloadArticles(services, { ...request, signal, onProgress: updateState });
  updateState({ status, controller: null });
}

/** Ends a running download. The articles that it has stored stay. */
export function cancelDownload(): void {
  useDownload.getState().controller?.abort();
  useDownload.setState({ status: 'cancelled', controller: null });
}

/** Discards the outcome of a download that has ended. */
export function dismissOutcome(): void {
  if (useDownload.getState().status !== 'running') useDownload.setState({ status: 'idle' });
}
