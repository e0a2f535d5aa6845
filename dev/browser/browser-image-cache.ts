import type { ImageCacheService } from '@/services/image-cache';

/**
 * A page cannot query the browser's HTTP cache, so this records each image that loads and reads
 * its bytes back from that cache. A reload empties it, as an eviction does on a phone.
 */
export function createBrowserImageCache(): ImageCacheService {
  const uriByUrl = new Map<string, Promise<string | null>>();

  function cacheImage(url: string): Promise<string | null> {
    const uri = fetch(url, { cache: 'force-cache' })
      .then(async (response) => (response.ok ? URL.createObjectURL(await response.blob()) : null))
      .catch(() => null);
    uriByUrl.set(url, uri);
    return uri;
  }

  document.addEventListener(
    'load',
    ({ target }) => {
      const isRendition = target instanceof HTMLImageElement && target.src.includes('?width=');
      if (isRendition) void cacheImage(target.src);
    },
    { capture: true },
  );

  return {
    findUri: async (url) => uriByUrl.get(url) ?? null,
    prefetchImage: async (url) => (await cacheImage(url)) !== null,
  };
}
