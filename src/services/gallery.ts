import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

export type GalleryService = {
  /** Asks for write-only access. Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Downloads the JPEG at `url` and adds it to the gallery. */
  saveImage: (url: string) => Promise<void>;
};

export const deviceGallery: GalleryService = {
  async requestPermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly)).granted;
  },
  async saveImage(url) {
    // Asset.create takes the media type from the file extension.
    const file = new File(Paths.cache, `Lokdhara-${Date.now()}.jpg`);
    try {
      await File.downloadFileAsync(url, file);
      await Asset.create(file.uri);
    } finally {
      if (file.exists) file.delete();
    }
  },
};
