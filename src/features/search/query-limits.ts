export const MINIMUM_QUERY_LENGTH = 2;
export const MAXIMUM_QUERY_LENGTH = 100;

/** Counts code points, as the server does: one emoji is one character. */
export function isQueryLongEnough(query: string): boolean {
  return [...query].length >= MINIMUM_QUERY_LENGTH;
}
