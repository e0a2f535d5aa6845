import type { UseQueryResult } from '@tanstack/react-query';

/** A query without data leaves the error status during each refetch, so `isError` is not enough. */
export function hasLastRequestFailed({ data, isError, errorUpdateCount }: UseQueryResult): boolean {
  return data === undefined ? errorUpdateCount > 0 : isError;
}
