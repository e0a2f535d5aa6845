import { Image } from 'expo-image';

/** expo-image's disk cache, which the system may evict at any time. */
export type ImageCacheService = {
  /** Returns a local URI for `url`, or null if it is not cached. Sends no request. */
  findUri: (url: string) => Promise<string | null>;
  /** Downloads `url` into the cache. Resolves to whether that succeeded. */
  prefetchImage: (url: string) => Promise<boolean>;
};

export const deviceImageCache: ImageCacheService = {
  async findUri(url) {
    const absolutePath = await Image.getCachePathAsync(url);
    return absolutePath ? `file://${absolutePath}` : null;
  },
  prefetchImage: (url) => Image.prefetch(url, 'disk'),
};
