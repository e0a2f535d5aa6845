import { createApiClient } from '@/api/client';

import { deviceAccessibility } from './accessibility';
import { deviceAppearance } from './appearance';
import { DeviceEmbedView } from './embed-view';
import { deviceFiles } from './files';
import { deviceGallery } from './gallery';
import { deviceImageCache } from './image-cache';
import { createDeviceNetwork } from './network';
import { DevicePager } from './pager';
import { createDevicePlayback } from './playback/device-playback';
import type { Services } from './services';

/** Each entry point adds its own `push`: importing expo-notifications fails in Expo Go. */
export function createDeviceServices(apiUrl: string): Omit<Services, 'push'> {
  return {
    accessibility: deviceAccessibility,
    api: createApiClient(apiUrl),
    appearance: deviceAppearance,
    files: deviceFiles,
    gallery: deviceGallery,
    imageCache: deviceImageCache,
    network: createDeviceNetwork(),
    playback: createDevicePlayback(),
    EmbedView: DeviceEmbedView,
    Pager: DevicePager,
  };
}
