import type { Page } from '@/api/types';

export type OlderPagesStatus = 'available' | 'loading' | 'failed' | 'ended';

/** Returns each item once: one whose time was edited can be on two pages. */
export function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Page<Item> {
  const items = pages.flatMap((page) => page.items);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return { items: [...itemsById.values()], nextCursor: pages.at(-1)?.nextCursor ?? null };
}

export function getOlderPagesStatus(state: {
  nextCursor: string | null;
  isFetching: boolean;
  isError: boolean;
}): OlderPagesStatus {
  if (state.nextCursor === null) return 'ended';
  if (state.isFetching) return 'loading';
  return state.isError ? 'failed' : 'available';
}
