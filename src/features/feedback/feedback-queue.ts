import { useEffect } from 'react';
import { create } from 'zustand';

import type { ApiClient } from '@/api/client';
import { hasHttpStatus, HttpError } from '@/api/errors';
import { useServices } from '@/services/services';
import { selectIsOnline, useConnection } from '@/stores/connection';

import { type FeedbackDraft, updateDraft, useDrafts } from './drafts';

const MAXIMUM_ATTEMPT_COUNT = 5;

/** A server error is followed by no reconnection, so the queue also runs on a timer. */
const RETRY_INTERVAL_MS = 120_000;

const useQueue = create<{ sendingDraftId: string | null; pausedUntil: number }>(() => ({
  sendingDraftId: null,
  pausedUntil: 0,
}));

export function useSendingDraftId(): string | null {
  return useQueue((state) => state.sendingDraftId);
}

/** Sends the queued drafts at launch, on reconnection and every RETRY_INTERVAL_MS. */
export function useFeedbackSync(): void {
  const { api } = useServices();
  useEffect(() => {
    void sendQueuedDrafts(api);
    const timer = setInterval(() => void sendQueuedDrafts(api), RETRY_INTERVAL_MS);
    const unsubscribe = useConnection.subscribe((state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) void sendQueuedDrafts(api);
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [api]);
}

export async function retryDraft(api: ApiClient, draftId: string): Promise<void> {
  await updateDraft(draftId, { status: 'queued', failedAttemptCount: 0 });
  await sendQueuedDrafts(api);
}

/** Sends each queued draft once, oldest first. A run in progress also takes drafts added later. */
export async function sendQueuedDrafts(api: ApiClient): Promise<void> {
  if (useQueue.getState().sendingDraftId !== null) return;
  const attemptedIds = new Set<string>();
  while (canSend()) {
    const draft = useDrafts
      .getState()
      .drafts.findLast(({ id, status }) => status === 'queued' && !attemptedIds.has(id));
    if (!draft) break;
    attemptedIds.add(draft.id);
    useQueue.setState({ sendingDraftId: draft.id });
    await sendDraft(api, draft);
  }
  useQueue.setState({ sendingDraftId: null });
}

function canSend(): boolean {
  return selectIsOnline(useConnection.getState()) && Date.now() >= useQueue.getState().pausedUntil;
}

async function sendDraft(api: ApiClient, draft: FeedbackDraft): Promise<void> {
  const { id, type, message, replyEmail, appVersion, device } = draft;
  try {
    await api.POST('/feedback', { body: { id, type, message, replyEmail, appVersion, device } });
    await updateDraft(id, { status: 'sent' });
  } catch (error) {
    if (hasHttpStatus(error, 429)) {
      const delayMs = Number(error.headers.get('Retry-After')) * 1000 || RETRY_INTERVAL_MS;
      useQueue.setState({ pausedUntil: Date.now() + delayMs });
    } else if (await hasFailedOnline(api, error)) {
      const failedAttemptCount = draft.failedAttemptCount + 1;
      const status = failedAttemptCount < MAXIMUM_ATTEMPT_COUNT ? 'queued' : 'failed';
      await updateDraft(id, { status, failedAttemptCount });
    }
  }
}

/** The system reports a connection behind a captive portal or with no data allowance left. */
async function hasFailedOnline(api: ApiClient, error: unknown): Promise<boolean> {
  if (error instanceof HttpError) return true;
  return api.GET('/health').then(
    () => true,
    (probeError) => probeError instanceof HttpError,
  );
}
