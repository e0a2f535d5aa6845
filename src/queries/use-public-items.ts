import { filterUnexpired, type ItemKind } from '@/domain/retention';
import { useNow } from '@/stores/clock';
import { useUnwithdrawnItems } from '@/stores/withdrawals';

/** Returns `items` without those that have expired or been withdrawn since their reply arrived. */
export function usePublicItems<Item extends { id: string; publishedAt: string }>(
  kind: ItemKind,
  items: Item[],
): Item[] {
  return useUnwithdrawnItems(kind, filterUnexpired(items, kind, useNow()));
}
