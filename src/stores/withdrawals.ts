import * as v from 'valibot';

import type { Withdrawal } from '@/api/types';
import type { ItemKind } from '@/domain/retention';
import type { FileService } from '@/services/files';

import { removeCachedArticles } from './article-cache';
import { markBookmarkWithdrawn } from './bookmarks';
import { createPersistedStore } from './persisted-store';

type WithdrawalKind = Withdrawal['kind'];

const idsSchema = v.array(v.string());

/** The ids of the items that the newsroom has withdrawn, by kind. Lists leave them out. */
export const useWithdrawals = createPersistedStore<Record<WithdrawalKind, string[]>>({
  name: 'withdrawals',
  version: 1,
  schema: v.object({ article: idsSchema, video: idsSchema, social: idsSchema }),
  initialState: { article: [], video: [], social: [] },
});

/** Returns `items` without those that the newsroom has withdrawn. */
export function useUnwithdrawnItems<Item extends { id: string }>(
  kind: WithdrawalKind,
  items: Item[],
): Item[] {
  const withdrawnIds = useWithdrawals((state) => state[kind]);
  return items.filter(({ id }) => !withdrawnIds.includes(id));
}

/** Applies the reply of GET /withdrawals. An item that it omits has been published again. */
export async function replaceWithdrawals(
  files: FileService,
  withdrawals: Withdrawal[],
): Promise<void> {
  for (const kind of ['article', 'video', 'social'] as const) {
    const itemIds = withdrawals
      .filter((withdrawal) => withdrawal.kind === kind)
      .map(({ id }) => id);
    await applyWithdrawnIds(files, kind, itemIds);
  }
}

/** Applies a 410 reply for one item. */
export async function addWithdrawal(
  files: FileService,
  kind: ItemKind,
  itemId: string,
): Promise<void> {
  await applyWithdrawnIds(files, kind, [...new Set([...useWithdrawals.getState()[kind], itemId])]);
}

/** Applies a 200 reply for one item, which the newsroom may have published again. */
export function removeWithdrawal(kind: ItemKind, itemId: string): void {
  const itemIds = useWithdrawals.getState()[kind];
  if (!itemIds.includes(itemId)) return;
  void useWithdrawals.saveState({ [kind]: itemIds.filter((id) => id !== itemId) });
}

async function applyWithdrawnIds(
  files: FileService,
  kind: WithdrawalKind,
  itemIds: string[],
): Promise<void> {
  const hasChanged = itemIds.join() !== useWithdrawals.getState()[kind].join();
  if (hasChanged) await useWithdrawals.saveState({ [kind]: itemIds });
  if (kind === 'social') return;
  if (kind === 'article') await removeCachedArticles(files, itemIds);
  await Promise.all(itemIds.map((itemId) => markBookmarkWithdrawn(files, kind, itemId)));
}
