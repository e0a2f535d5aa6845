import type { FileService } from '@/services/files';

export const CACHE_NAME = 'documents';

/** Keeps files in the browser's Cache Storage, which exists on localhost and https only. */
export const browserFiles: FileService = {
  async findUri(path) {
    const blob = await findBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  getByteCount: async (path) => (await findBlob(path))?.size ?? 0,
  async readText(path) {
    const blob = await findBlob(path);
    if (!blob) throw new Error(`File ${path} does not exist`);
    return blob.text();
  },
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async copyFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
  },
  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${path}`);
  },
  async listFiles(directoryPath) {
    const cache = await caches.open(CACHE_NAME);
    const paths = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    return paths.filter((path) => path.startsWith(`${directoryPath}/`));
  },
};

async function findBlob(path: string): Promise<Blob | undefined> {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  return response?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
}
