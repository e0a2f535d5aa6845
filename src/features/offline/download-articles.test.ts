import { createArticle, createArticles, NOW } from '@/dev/testing/factories';
import { createStorageServices, getCachedIds } from '@/dev/testing/storage-helpers';
import { useArticleCache } from '@/stores/article-cache';
import { refreshNetworkState } from '@/stores/connection-monitor';
import { findReadingRecord } from '@/stores/reading-history';
import { updateSettings } from '@/stores/settings';

import { cancelDownload, startDownload, useDownload } from './download-state';

const REQUEST = { lang: 'en', imageWidthPx: 780 };
const ILLUSTRATED_ARTICLE = createArticle({
  imageUrl: '/images/lead',
  bodyHtml: '<img src="/images/map" alt="">',
});

async function createServicesWithArticles(articles, connection = 'wifi') {
  const storage = await createStorageServices();
  storage.server.setArticles(articles);
  await storage.services.network.setConnection(connection);
  await refreshNetworkState(storage.services.network);
  return storage;
}

async function runDownload(services, request = REQUEST) {
  void startDownload(services, request);
  await jest.runAllTimersAsync();
  return useDownload.getState();
}

it('stores the latest 30 articles', async () => {
  const articles = createArticles(45);
  const { services } = await createServicesWithArticles(articles);

  await runDownload(services);

  expect(new Set(getCachedIds())).toEqual(new Set(articles.slice(0, 30).map(({ id }) => id)));
});

it('stores only the requested language', async () => {
  const { services } = await createServicesWithArticles([
    createArticle(),
    createArticle({ id: 'h1', lang: 'hi' }),
  ]);

  await runDownload(services, { ...REQUEST, lang: 'hi' });

  expect(getCachedIds()).toEqual(['h1']);
});

it('counts no read', async () => {
  const { server, services } = await createServicesWithArticles([createArticle()]);

  await runDownload(services);

  expect(server.getRequests('POST /articles/a1/reads')).toEqual([]);
  expect(findReadingRecord('a1')).toBeUndefined();
});

it('uses the time of the download as lastOpenedAt', async () => {
  const { services } = await createServicesWithArticles([createArticle()]);

  await runDownload(services);

  expect(useArticleCache.getState().entries[0].lastOpenedAt).toBe(NOW);
});

it('ignores a second start while it is running', async () => {
  const { server, services } = await createServicesWithArticles([createArticle()]);
  void startDownload(services, REQUEST);

  await runDownload(services);

  expect(server.getRequests('/articles')).toHaveLength(1);
});

describe('failures', () => {
  it.each([
    ['is withdrawn', { status: 410 }],
    ['has expired', { status: 404 }],
    ['returns 500', { status: 500 }],
    ['times out', { delayMs: 60_000 }],
  ])('continues after one article that %s', async (_, response) => {
    const { server, services } = await createServicesWithArticles(createArticles(3));
    server.setResponse('/articles/a2', response);

    expect(await runDownload(services)).toMatchObject({
      status: 'completed',
      savedCount: 2,
      skippedCount: 1,
    });
  });

  it('ends as unavailable when the list returns 503', async () => {
    const { server, services } = await createServicesWithArticles([]);
    server.setResponse('/articles', { status: 503 });

    expect((await runDownload(services)).status).toBe('unavailable');
  });

  it('stores nothing from a captive portal', async () => {
    const { server, services } = await createServicesWithArticles([createArticle()]);
    const portalResponse = {
      body: '<html>Sign in</html>',
      headers: { 'Content-Type': 'text/html' },
    };
    for (const path of ['/articles/a1', '/health']) server.setResponse(path, portalResponse);

    expect((await runDownload(services)).status).toBe('offline');
    expect(getCachedIds()).toEqual([]);
  });
});

describe('images', () => {
  it.each([
    ['slowOff', '4g', ['images/lead-960.webp', 'images/map-960.webp']],
    ['wifi', 'wifi', ['images/lead-960.webp', 'images/map-960.webp']],
    ['always', '2g', ['images/lead-480.webp', 'images/map-480.webp']],
  ])('are stored in mode %s on %s', async (imageMode, connection, expectedPaths) => {
    const { services, files } = await createServicesWithArticles([ILLUSTRATED_ARTICLE], connection);
    updateSettings({ imageMode });

    await runDownload(services);

    expect(await files.listFiles('images')).toEqual(expectedPaths);
  });

  it.each([
    ['slowOff', '2g'],
    ['wifi', '4g'],
  ])('are not requested in mode %s on %s', async (imageMode, connection) => {
    const { services } = await createServicesWithArticles([ILLUSTRATED_ARTICLE], connection);
    updateSettings({ imageMode });

    await runDownload(services);

    expect(services.imageCache.prefetchImage).not.toHaveBeenCalled();
  });

  it('stop after one of them has shown a slow link', async () => {
    const { services, files } = await createServicesWithArticles([ILLUSTRATED_ARTICLE], '4g');
    jest.spyOn(files, 'getByteCount').mockResolvedValue(100_000);
    services.imageCache.prefetchImage.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 9_000, true)),
    );

    await runDownload(services);

    expect(services.imageCache.prefetchImage).toHaveBeenCalledTimes(1);
  });

  it('are not requested again by a second download', async () => {
    const { services } = await createServicesWithArticles([ILLUSTRATED_ARTICLE]);
    await runDownload(services);
    services.imageCache.prefetchImage.mockClear();

    await runDownload(services);

    expect(services.imageCache.prefetchImage).not.toHaveBeenCalled();
  });

  it('that fail do not fail their article', async () => {
    const { services } = await createServicesWithArticles([ILLUSTRATED_ARTICLE]);
    services.imageCache.prefetchImage.mockResolvedValue(false);

    expect(await runDownload(services)).toMatchObject({ status: 'completed', savedCount: 1 });
  });

  it('that finish after a cancellation do not change its status', async () => {
    const { services } = await createServicesWithArticles([ILLUSTRATED_ARTICLE]);
    services.imageCache.prefetchImage.mockImplementation(async () => {
      cancelDownload();
      return true;
    });

    expect((await runDownload(services)).status).toBe('cancelled');
  });
});
