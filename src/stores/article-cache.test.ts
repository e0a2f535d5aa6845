import AsyncStorage from '@react-native-async-storage/async-storage';

import { createArticle, createArticles, DAY_MS, NOW } from '@/dev/testing/factories';
import { API_URL } from '@/dev/testing/fake-server';
import { createStorageServices, getCachedIds, restartStores } from '@/dev/testing/storage-helpers';

import {
  cacheArticle,
  measureCacheBytes,
  readCachedArticle,
  useArticleCache,
} from './article-cache';
import { useSaveFailures } from './save-failures';

it('reads a cached article after a restart', async () => {
  const { services, files } = await createStorageServices();
  await cacheArticle(services, createArticle());

  await restartStores(files);

  expect(await readCachedArticle(files, 'a1')).toEqual(createArticle());
});

it('stores the lead and body images that have loaded, and no others', async () => {
  const { services, files } = await createStorageServices();
  services.imageCache.cachedUrls.add(`${API_URL}/images/lead?width=960`);
  services.imageCache.cachedUrls.add(`${API_URL}/images/map?width=480`);
  const bodyHtml = '<img src="/images/map" alt=""><img src="/images/unloaded" alt="">';

  await cacheArticle(services, createArticle({ imageUrl: '/images/lead', bodyHtml }));

  expect(await files.listFiles('images')).toEqual(['images/lead-960.webp', 'images/map-480.webp']);
});

it('drops the least recently opened article for the 501st', async () => {
  const { services, files } = await createStorageServices();
  const articles = createArticles(501);
  for (const article of articles.slice(0, 500)) await cacheArticle(services, article);
  await cacheArticle(services, articles[0]);

  await cacheArticle(services, articles[500]);

  expect(getCachedIds()).toHaveLength(500);
  expect(getCachedIds()).not.toContain('a2');
  expect(await files.listFiles('articles')).toHaveLength(500);
});

it('indexes every one of several concurrent writes', async () => {
  const { services, files } = await createStorageServices();

  await Promise.all(createArticles(3).map((article) => cacheArticle(services, article)));
  await restartStores(files);

  expect(getCachedIds()).toEqual(['a3', 'a2', 'a1']);
});

it('hides an article that is older than 15 days', async () => {
  const { services, files } = await createStorageServices();
  await cacheArticle(services, createArticle());

  jest.setSystemTime(NOW + 15 * DAY_MS);

  expect(await readCachedArticle(files, 'a1')).toBeNull();
});

it.each([
  ['missing', (files) => files.deleteFile('articles/a1.json')],
  ['truncated', (files) => files.writeText('articles/a1.json', '{"version":1,"arti')],
  ['of an unknown version', (files) => files.writeText('articles/a1.json', '{"version":9}')],
])('treats a file that is %s as a cache miss', async (_, corruptFile) => {
  const { services, files } = await createStorageServices();
  for (const article of createArticles(2)) await cacheArticle(services, article);
  await corruptFile(files);

  expect(await readCachedArticle(files, 'a1')).toBeNull();
  expect(getCachedIds()).toEqual(['a2']);
});

it('caches again after the index was corrupt', async () => {
  await AsyncStorage.setItem('lokdhara:article-cache', '{"version":1,"state":{"entr');
  const { services, files } = await createStorageServices();

  await cacheArticle(services, createArticle());
  await restartStores(files);

  expect(getCachedIds()).toEqual(['a1']);
});

it('reports a full disk and indexes nothing', async () => {
  const { services, files } = await createStorageServices();
  files.isDiskFull = true;

  expect(await cacheArticle(services, createArticle())).toBe(false);
  expect(useSaveFailures.getState().lastError).toBeInstanceOf(Error);
  expect(getCachedIds()).toEqual([]);
});

it('reopens an unchanged article on a full disk', async () => {
  const { services, files } = await createStorageServices();
  await cacheArticle(services, createArticle());
  files.isDiskFull = true;

  expect(await cacheArticle(services, createArticle())).toBe(true);
});

it('counts an image that two articles share once', async () => {
  const { services, files } = await createStorageServices();
  services.imageCache.cachedUrls.add(`${API_URL}/images/lead?width=960`);
  for (const article of createArticles(2, { imageUrl: '/images/lead' }))
    await cacheArticle(services, article);

  const byteCount = await measureCacheBytes(files, useArticleCache.getState().entries);

  const paths = [...(await files.listFiles('articles')), ...(await files.listFiles('images'))];
  expect(byteCount).toBe(
    Buffer.byteLength(paths.map((path) => files.contentByPath.get(path)).join('')),
  );
});
