import { createArticle, DAY_MS, getIsoTimeAgo, NOW } from '@/dev/testing/factories';
import { API_URL } from '@/dev/testing/fake-server';
import {
  addBookmarks,
  createStorageServices,
  getCachedIds,
  readBookmarkedArticle,
  restartStores,
  runWithUnreadableStore,
} from '@/dev/testing/storage-helpers';

import { cacheArticle, readCachedArticle } from './article-cache';
import { clearArticleCache, startStorageCleanup } from './storage-cleanup';

const RECENT_ARTICLE = createArticle({ id: 'recent', imageUrl: '/images/recent' });
const OLD_ARTICLE = createArticle({
  id: 'old',
  imageUrl: '/images/old',
  publishedAt: getIsoTimeAgo(14 * DAY_MS),
});

/** Caches both articles with their images, and bookmarks OLD_ARTICLE. */
async function createFilledStorage() {
  const storage = await createStorageServices();
  for (const article of [OLD_ARTICLE, RECENT_ARTICLE]) {
    storage.services.imageCache.cachedUrls.add(`${API_URL}${article.imageUrl}?width=480`);
    await cacheArticle(storage.services, article);
  }
  await addBookmarks(storage.services, [OLD_ARTICLE]);
  return storage;
}

/** Runs the launch cleanup to its end, with one request on the way. */
async function runCleanup(services) {
  const stopCleanup = startStorageCleanup(services);
  await services.api.GET('/health').catch(() => undefined);
  await jest.runAllTimersAsync();
  stopCleanup();
}

it('removes the cache entries whose files a restored backup lacks', async () => {
  const { services, files } = await createFilledStorage();
  await files.deleteFile('articles/old.json');

  await runCleanup(services);

  expect(getCachedIds()).toEqual(['recent']);
});

describe('the purge', () => {
  it("removes the articles that are older than 15 days by the server's clock", async () => {
    const { server, services, files } = await createFilledStorage();
    server.clockOffsetMs = 2 * DAY_MS;

    await runCleanup(services);

    expect(await files.listFiles('articles')).toEqual(['articles/recent.json']);
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])("deletes nothing %s when the phone's clock is a month ahead", async (_, isReachable) => {
    const { server, services } = await createFilledStorage();
    jest.setSystemTime(NOW + 30 * DAY_MS);
    server.clockOffsetMs = -30 * DAY_MS;
    server.isReachable = isReachable;

    await runCleanup(services);

    expect(getCachedIds()).toEqual(['recent', 'old']);
  });

  it('keeps the bookmark of an expired article, with its image', async () => {
    const { server, services, files } = await createFilledStorage();
    server.clockOffsetMs = 20 * DAY_MS;

    await runCleanup(services);

    expect(await readBookmarkedArticle(files, 'old')).toEqual(OLD_ARTICLE);
    expect(await files.listFiles('images')).toEqual(['images/old-480.webp']);
  });
});

describe('clearArticleCache', () => {
  it('deletes every cached article', async () => {
    const { files } = await createFilledStorage();

    await clearArticleCache(files);

    expect(getCachedIds()).toEqual([]);
    expect(await files.listFiles('articles')).toEqual([]);
  });

  it('keeps bookmarks and only their images', async () => {
    const { files } = await createFilledStorage();

    await clearArticleCache(files);

    expect(await readBookmarkedArticle(files, 'old')).toEqual(OLD_ARTICLE);
    expect(await files.listFiles('images')).toEqual(['images/old-480.webp']);
  });
});

describe('deleteUnusedFiles', () => {
  it('deletes what an interrupted write has left, and nothing else', async () => {
    const { files } = await createFilledStorage();
    const expectedPaths = [...files.contentByPath.keys()];
    for (const directory of ['articles', 'bookmarks', 'images'])
      await files.writeText(`${directory}/interrupted.partial`, '{');

    await restartStores(files);

    expect([...files.contentByPath.keys()]).toEqual(expectedPaths);
  });

  it('keeps the cached articles through a launch that cannot read their index', async () => {
    const { files } = await createFilledStorage();
    await runWithUnreadableStore('article-cache', () => restartStores(files));

    await restartStores(files);

    expect(await readCachedArticle(files, 'recent')).toEqual(RECENT_ARTICLE);
  });
});
