import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files in the app's document directory. Every `path` is relative to it, because its absolute
 * location changes with an iOS app update. Writes are not atomic.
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
  writeText: async (path, text) => prepareFile(path).write(text),
  async copyFile(sourceUri, path) {
    // A copy that is interrupted must not leave a truncated file at `path`.
    const partialFile = prepareFile(`${path}.partial`);
    await new File(sourceUri).copy(partialFile, { overwrite: true });
    await partialFile.move(getFile(path), { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
};

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}
