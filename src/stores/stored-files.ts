import * as v from 'valibot';
import { create } from 'zustand';

import type { FileService } from '@/services/files';

import { reportSaveFailure } from './save-failures';

const useWriteQueue = create<{ lastWrite: Promise<unknown> }>(() => ({
  lastWrite: Promise.resolve(),
}));

/**
 * Runs `write` after all earlier ones, so that a cleanup never sees a file whose index entry is
 * still to be written. Resolves to whether it succeeded; a rejection is reported to the reader.
 */
export function enqueueWrite(write: () => Promise<boolean>): Promise<boolean> {
  const result = useWriteQueue
    .getState()
    .lastWrite.then(write)
    .catch((error: unknown) => {
      reportSaveFailure(error);
      return false;
    });
  useWriteQueue.setState({ lastWrite: result });
  return result;
}

/** Returns null if the file is missing, truncated or does not match `schema`. */
export async function readJsonFile<Value>(
  files: FileService,
  path: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const text = await files.readText(path).catch(() => null);
  return text === null ? null : parseJson(text, schema);
}

/** Returns null if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}

export async function deleteFilesExcept(
  files: FileService,
  directoryPath: string,
  keptPaths: string[],
): Promise<void> {
  const keptPathSet = new Set(keptPaths);
  for (const path of await files.listFiles(directoryPath)) {
    if (!keptPathSet.has(path)) await files.deleteFile(path);
  }
}
