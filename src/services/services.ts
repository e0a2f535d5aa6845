import { type ComponentType, createContext, use } from 'react';

import type { ApiClient } from '@/api/client';

import type { AccessibilityService } from './accessibility';
import type { AppearanceService } from './appearance';
import type { EmbedViewProps } from './embed-view';
import type { FileService } from './files';
import type { GalleryService } from './gallery';
import type { ImageCacheService } from './image-cache';
import type { NetworkService } from './network';
import type { PagerProps } from './pager';
import type { PlaybackServices } from './playback/playback-services';
import type { PushService } from './push/push-service';

/** The app's interfaces to the phone and the server. An entry point supplies them. */
export type Services = {
  accessibility: AccessibilityService;
  api: ApiClient;
  appearance: AppearanceService;
  files: FileService;
  gallery: GalleryService;
  imageCache: ImageCacheService;
  network: NetworkService;
  playback: PlaybackServices;
  push: PushService;
  EmbedView: ComponentType<EmbedViewProps>;
  Pager: ComponentType<PagerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
