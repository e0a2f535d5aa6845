import { create } from 'zustand';

/** The latest failed write to the phone's storage. The toast host tells the reader of each one. */
export const useSaveFailures = create<{ lastError: unknown }>(() => ({ lastError: null }));

export function reportSaveFailure(error: unknown): void {
  useSaveFailures.setState({ lastError: error });
}
