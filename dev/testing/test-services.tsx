import { View } from 'react-native';

import { createApiClient } from '@/api/client';
import type { EmbedViewProps } from '@/services/embed-view';
import { DevicePager } from '@/services/pager';
import type { Services } from '@/services/services';

import { FakePushService } from '../FakePushService';

import { FakeFiles } from './fake-files';
import { FakeNetwork } from './fake-network';
import { createFakePlayback } from './fake-playback';
import { API_URL, FakeServer } from './fake-server';

export function createTestServices() {
  const server = new FakeServer();
  const services = {
    accessibility: {
      announceMessage: jest.fn(),
      getDisplayDuration: jest.fn(async (defaultDurationMs: number) => defaultDurationMs),
    },
    api: createApiClient(API_URL, server.fetch),
    appearance: { setColorScheme: jest.fn(), setWindowColor: jest.fn() },
    files: new FakeFiles(),
    gallery: { requestPermission: jest.fn(async () => true), saveImage: jest.fn(async () => {}) },
    imageCache: createFakeImageCache(server),
    network: new FakeNetwork(server),
    playback: createFakePlayback(),
    push: new FakePushService(),
    EmbedView: FakeEmbedView,
    Pager: DevicePager,
  } satisfies Services;
  return { server, services };
}

function createFakeImageCache(server: FakeServer) {
  const cachedUrls = new Set<string>();
  return {
    cachedUrls,
    findUri: async (url: string) =>
      cachedUrls.has(url) ? `file:///cache/${encodeURIComponent(url)}` : null,
    prefetchImage: jest.fn(async (url: string) => {
      if (server.isReachable) cachedUrls.add(url);
      return server.isReachable;
    }),
  };
}

function FakeEmbedView(props: EmbedViewProps) {
  return <View testID="embed-view" {...props} />;
}
