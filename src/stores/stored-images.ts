import { RENDITION_WIDTHS, type RenditionWidth } from '@/domain/image-policy';
import type { Services } from '@/services/services';

import { recordImageTransfer } from './connection';
import { enqueueWrite } from './stored-files';

export type StorageServices = Pick<Services, 'api' | 'files' | 'imageCache'>;

/** `isStored` is false for a copy in expo-image's cache, which the system may evict. */
export type LocalImage = { uri: string; width: RenditionWidth; isStored: boolean };

/** Cached articles and bookmarks share these files. */
export const IMAGE_DIRECTORY = 'images';

export function getRenditionUrl(
  { api }: Pick<Services, 'api'>,
  imageUrl: string,
  width: RenditionWidth,
): string {
  return `${api.resolveUrl(imageUrl)}?width=${width}`;
}

/** Returns the path of every file that may hold a rendition of `imageUrl`. */
export function listImagePaths(imageUrl: string): string[] {
  return RENDITION_WIDTHS.map((width) => getImagePath(imageUrl, width));
}

/** Returns the widest rendition of `imageUrl` that the phone holds. Sends no request. */
export async function findLocalImage(
  services: StorageServices,
  imageUrl: string,
): Promise<LocalImage | null> {
  const candidates = await Promise.all(
    RENDITION_WIDTHS.map(async (width) => {
      const storedUri = await services.files.findUri(getImagePath(imageUrl, width));
      const uri =
        storedUri ??
        (await services.imageCache.findUri(getRenditionUrl(services, imageUrl, width)));
      return uri ? [{ uri, width, isStored: storedUri !== null }] : [];
    }),
  );
  return candidates.flat().at(-1) ?? null;
}

/** Copies each of `imageUrls` that has loaded to the document directory. Sends no request. */
export function storeLoadedImages(
  services: StorageServices,
  imageUrls: string[],
): Promise<boolean> {
  return enqueueWrite(async () => {
    for (const imageUrl of imageUrls) {
      const image = await findLocalImage(services, imageUrl);
      if (image && !image.isStored) {
        await services.files.copyFile(image.uri, getImagePath(imageUrl, image.width));
      }
    }
    return true;
  });
}

/**
 * Downloads and stores the rendition, unless the phone holds one at least as wide. A failed
 * download leaves the image out. Resolves to false only if the file cannot be written.
 */
export async function downloadImage(
  services: StorageServices,
  imageUrl: string,
  width: RenditionWidth,
): Promise<boolean> {
  const localImage = await findLocalImage(services, imageUrl);
  if (localImage && localImage.width >= width) return storeLoadedImages(services, [imageUrl]);

  const startedAt = Date.now();
  const url = getRenditionUrl(services, imageUrl, width);
  if (!(await services.imageCache.prefetchImage(url))) return true;
  const durationMs = Date.now() - startedAt;

  const isStored = await storeLoadedImages(services, [imageUrl]);
  const byteCount = await services.files.getByteCount(getImagePath(imageUrl, width));
  recordImageTransfer({ byteCount, durationMs });
  return isStored;
}

function getImagePath(imageUrl: string, width: RenditionWidth): string {
  const imageId = imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
  return `${IMAGE_DIRECTORY}/${imageId}-${width}.webp`;
}
