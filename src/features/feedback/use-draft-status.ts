import type { IconName } from '@/components/icon';
import { useIsOnline } from '@/stores/connection';
import type { ColorName } from '@/theme/colors';

import type { FeedbackDraft } from './drafts';
import { useSendingDraftId } from './feedback-queue';

/** `offline` is a queued draft that waits for a connection. */
type DisplayStatus = FeedbackDraft['status'] | 'sending' | 'offline';
type StatusStyle = { icon: IconName; background: ColorName; color: ColorName };

const STATUS_STYLES: Record<DisplayStatus, StatusStyle> = {
  sending: { icon: 'paper-plane-outline', background: 'surfaceRaised', color: 'textPrimary' },
  queued: { icon: 'time-outline', background: 'warningBackground', color: 'textPrimary' },
  offline: { icon: 'time-outline', background: 'warningBackground', color: 'textPrimary' },
  sent: { icon: 'checkmark-circle-outline', background: 'successBackground', color: 'textPrimary' },
  failed: { icon: 'alert-circle-outline', background: 'alertBackground', color: 'onAlert' },
};

export function useDraftStatus(draft: FeedbackDraft): StatusStyle & { status: DisplayStatus } {
  const isSending = useSendingDraftId() === draft.id;
  const isOnline = useIsOnline();
  let status: DisplayStatus = draft.status;
  if (status === 'queued' && isSending) status = 'sending';
  else if (status === 'queued' && !isOnline) status = 'offline';
  return { status, ...STATUS_STYLES[status] };
}
