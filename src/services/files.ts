import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files in the app's document directory. Every `path` is relative to it, because its absolute
 * location changes with an iOS app update.
 *
 * A write that fails leaves the previous content. Replacing a file is not atomic: it is deleted
 * before the new one is moved in, so a kill between the two leaves no file at `path`.
 */
export type FileService = {
  /** Returns the file's current absolute URI, or null if it does not exist. */
  findUri: (path: string) => Promise<string | null>;
  /** Returns 0 for a missing file. */
  getByteCount: (path: string) => Promise<number>;
  /** Rejects if the file does not exist. */
  readText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile: (path: string) => Promise<void>;
  /** Returns the paths of the files in `directoryPath`. */
  listFiles: (directoryPath: string) => Promise<string[]>;
};

export const deviceFiles: FileService = {
  async findUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  readText: async (path) => getFile(path).text(),
  writeText: (path, text) => replaceFile(path, async (file) => file.write(text)),
  copyFile: (sourceUri, path) =>
    replaceFile(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  deleteFile,
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
};

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function deleteFile(path: string): Promise<void> {
  const file = getFile(path);
  if (file.exists) file.delete();
}

/** File.write truncates its target first, so `write` gets a temporary file that is then moved. */
async function replaceFile(path: string, write: (file: File) => Promise<void>): Promise<void> {
  const partialPath = `${path}.partial`;
  const partialFile = getFile(partialPath);
  partialFile.parentDirectory.create({ idempotent: true, intermediates: true });
  try {
    await write(partialFile);
    await partialFile.move(getFile(path), { overwrite: true });
  } catch (error) {
    await deleteFile(partialPath);
    throw error;
  }
}
