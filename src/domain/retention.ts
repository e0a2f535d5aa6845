import dayjs from 'dayjs';

export type ItemKind = 'article' | 'video';

export const RETENTION_DAYS: Record<ItemKind, number> = { article: 15, video: 30 };

/** Returns the items published inside the retention window of `kind`, which ends at `now`. */
export function filterUnexpired<Item extends { publishedAt: string }>(
  items: readonly Item[],
  kind: ItemKind,
  now: number,
): Item[] {
  const cutoff = dayjs(now).subtract(RETENTION_DAYS[kind], 'day').valueOf();
  return items.filter((item) => Date.parse(item.publishedAt) >= cutoff);
}
