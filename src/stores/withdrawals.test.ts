import { createArticle, createArticles, createVideo } from '@/dev/testing/factories';
import {
  addBookmarks,
  createStorageServices,
  getCachedIds,
  restartStores,
} from '@/dev/testing/storage-helpers';
import { fetchArticle } from '@/queries/fetch-article';

import { cacheArticle } from './article-cache';
import { findBookmark } from './bookmark-index';
import { readBookmarkFile } from './bookmarks';
import { replaceWithdrawals, useWithdrawals } from './withdrawals';

const WITHDRAWAL = { kind: 'article', id: 'a1' };

it('removes a withdrawn article from the cache, but not one with the id of a withdrawn video', async () => {
  const { services, files } = await createStorageServices();
  for (const article of createArticles(2)) await cacheArticle(services, article);

  await replaceWithdrawals(files, [WITHDRAWAL, { kind: 'video', id: 'a2' }]);

  expect(getCachedIds()).toEqual(['a2']);
});

it.each([
  ['article', createArticle()],
  ['video', createVideo()],
])('keeps and marks the bookmark of a withdrawn %s', async (kind, snapshot) => {
  const { services, files } = await createStorageServices();
  await addBookmarks(services, [snapshot]);

  await replaceWithdrawals(files, [{ kind, id: snapshot.id }]);
  await restartStores(files);

  expect(await readBookmarkFile(files, kind, snapshot.id)).toMatchObject({
    snapshot,
    isWithdrawn: true,
  });
});

it('marks a bookmark whose file is unreadable', async () => {
  const { services, files } = await createStorageServices();
  await addBookmarks(services, [createArticle()]);
  await files.writeText(findBookmark('article', 'a1').path, '{');

  await replaceWithdrawals(files, [WITHDRAWAL]);

  expect(findBookmark('article', 'a1').isWithdrawn).toBe(true);
});

it('keeps the mark after GET /withdrawals stops listing the item', async () => {
  const { services, files } = await createStorageServices();
  await addBookmarks(services, [createArticle()]);
  await replaceWithdrawals(files, [WITHDRAWAL]);

  await replaceWithdrawals(files, []);

  expect(findBookmark('article', 'a1').isWithdrawn).toBe(true);
});

it('adds the id of a 410 reply to the known withdrawals', async () => {
  const { server, services, files } = await createStorageServices();
  await replaceWithdrawals(files, [WITHDRAWAL]);
  server.setResponse('/articles/a2', { status: 410 });

  await expect(fetchArticle(services, 'a2')).rejects.toThrow('410');

  expect(useWithdrawals.getState().article).toEqual(['a1', 'a2']);
});

it('ends the withdrawal of an article that is published again', async () => {
  const { server, services, files } = await createStorageServices();
  await addBookmarks(services, [createArticle()]);
  await replaceWithdrawals(files, [WITHDRAWAL]);
  server.setArticles([createArticle()]);

  await fetchArticle(services, 'a1');
  await jest.runAllTimersAsync();

  expect(useWithdrawals.getState().article).toEqual([]);
  expect(findBookmark('article', 'a1').isWithdrawn).toBe(false);
});

it('keeps the ids of withdrawn social posts after a restart', async () => {
  const { files } = await createStorageServices();
  await replaceWithdrawals(files, [WITHDRAWAL, { kind: 'social', id: 'p1' }]);

  await restartStores(files);

  expect(useWithdrawals.getState().social).toEqual(['p1']);
});
