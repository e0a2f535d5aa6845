import { createApiClient } from '@/api/client';
import type { AccessibilityService } from '@/services/accessibility';
import type { AppearanceService } from '@/services/appearance';
import type { EmbedViewProps } from '@/services/embed-view';
import type { GalleryService } from '@/services/gallery';
import type { NetworkService } from '@/services/network';
import { createDevicePlayback } from '@/services/playback/device-playback';
import type { Services } from '@/services/services';

import { browserFiles } from './browser-files';
import { createBrowserImageCache } from './browser-image-cache';
import { BrowserPager } from './browser-pager';
import { handleMouseDrags } from './mouse-drags';
import { handlePlayRejections } from './play-rejections';
import { readSwitch } from './switches';

export function createBrowserServices(apiUrl: string): Omit<Services, 'push'> {
  handleMouseDrags();
  handlePlayRejections();
  return {
    accessibility,
    api: createApiClient(apiUrl),
    appearance,
    files: browserFiles,
    gallery,
    imageCache: createBrowserImageCache(),
    network,
    playback: createDevicePlayback(),
    EmbedView: BrowserEmbedView,
    Pager: BrowserPager,
  };
}

/** A page cannot detect a screen reader, and its `status` regions are announced without a call. */
const accessibility: AccessibilityService = {
  announceMessage() {},
  getDisplayDuration: async (defaultDurationMs) => defaultDurationMs,
};

const appearance: AppearanceService = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
  setWindowColor(color) {
    document.body.style.backgroundColor = color;
  },
};

/** Saves to the browser's downloads. */
const gallery: GalleryService = {
  requestPermission: async () => readSwitch('gallery') === 'granted',
  async saveImage(url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = 'Lokdhara.jpg';
    link.click();
  },
};

const NETWORK_EVENTS = ['online', 'offline', 'storage'];

const network: NetworkService = {
  getState: async () => ({
    isConnected: navigator.onLine && readSwitch('network') !== 'offline',
    type: readSwitch('network') === 'wifi' ? 'wifi' : 'cellular',
    is2g: readSwitch('network') === '2g',
  }),
  addChangeListener(listener) {
    NETWORK_EVENTS.forEach((name) => window.addEventListener(name, listener));
    return () => NETWORK_EVENTS.forEach((name) => window.removeEventListener(name, listener));
  },
};

function BrowserEmbedView({ url, title }: EmbedViewProps) {
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-scripts allow-same-origin"
      style={{ flex: 1, border: 0 }}
    />
  );
}
