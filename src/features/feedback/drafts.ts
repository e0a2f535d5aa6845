import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { describeDevice, getAppVersion } from '@/services/app-info';
import { getServerNow } from '@/stores/clock';
import { createPersistedStore } from '@/stores/persisted-store';

import {
  cleanText,
  FEEDBACK_TYPES,
  type FeedbackValues,
  MAXIMUM_DEVICE_LENGTH,
} from './feedback-rules';

/** Sent drafts are only history. Unsent drafts are never dropped. */
const MAXIMUM_SENT_DRAFT_COUNT = 20;

const draftSchema = v.object({
  id: v.string(),
  type: v.picklist(FEEDBACK_TYPES),
  message: v.string(),
  replyEmail: v.nullable(v.string()),
  appVersion: v.string(),
  device: v.string(),
  status: v.picklist(['queued', 'sent', 'failed']),
  createdAt: v.string(),
  failedAttemptCount: v.number(),
});
export type FeedbackDraft = v.InferOutput<typeof draftSchema>;

/** The reader's submitted messages, newest first. */
export const useDrafts = createPersistedStore<{ drafts: FeedbackDraft[] }>({
  name: 'feedback',
  version: 1,
  schema: v.object({
    // One invalid draft leaves the others intact.
    drafts: v.pipe(
      v.array(v.unknown()),
      v.transform((items) => items.filter((item) => v.is(draftSchema, item))),
    ),
  }),
  initialState: { drafts: [] },
});

/** Stores a queued draft and returns its id, or null if the write failed. */
export async function addDraft({
  type,
  message,
  replyEmail,
}: FeedbackValues): Promise<string | null> {
  const draft: FeedbackDraft = {
    id: randomUUID(),
    type,
    message: cleanText(message),
    replyEmail: cleanText(replyEmail) || null,
    appVersion: getAppVersion(),
    device: describeDevice().slice(0, MAXIMUM_DEVICE_LENGTH),
    status: 'queued',
    createdAt: new Date(getServerNow()).toISOString(),
    failedAttemptCount: 0,
  };
  if (await saveDrafts((drafts) => [draft, ...drafts])) return draft.id;
  // The text stays in the form, so a draft left in memory would be submitted twice.
  await saveDrafts((drafts) => drafts.filter(({ id }) => id !== draft.id));
  return null;
}

export async function updateDraft(id: string, changes: Partial<FeedbackDraft>): Promise<void> {
  await saveDrafts((drafts) =>
    drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
  );
}

function saveDrafts(update: (drafts: FeedbackDraft[]) => FeedbackDraft[]): Promise<boolean> {
  const drafts = update(useDrafts.getState().drafts);
  const excess = drafts.filter(({ status }) => status === 'sent').slice(MAXIMUM_SENT_DRAFT_COUNT);
  return useDrafts.saveState({ drafts: drafts.filter((draft) => !excess.includes(draft)) });
}
