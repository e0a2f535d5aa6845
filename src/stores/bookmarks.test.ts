import { createArticle, createArticles, createVideo } from '@/dev/testing/factories';
import { API_URL } from '@/dev/testing/fake-server';
import {
  addBookmarks,
  createStorageServices,
  readBookmarkedArticle,
  restartStores,
} from '@/dev/testing/storage-helpers';
import { createTestServices } from '@/dev/testing/test-services';

import { BOOKMARK_INDEX_PATH, findBookmark, useBookmarks } from './bookmark-index';
import { addBookmark, refreshBookmark, removeBookmark, restoreBookmark } from './bookmarks';
import { deleteUnusedFiles } from './storage-cleanup';
import { findLocalImage } from './stored-images';

const ORIGINAL = { kind: 'article', snapshot: createArticle() };
const CORRECTION = { kind: 'article', snapshot: createArticle({ bodyHtml: '<p>Corrected</p>' }) };

const getBookmarkedIds = () => useBookmarks.getState().bookmarks.map(({ itemId }) => itemId);

async function createServicesWithBookmarks(items = [ORIGINAL.snapshot]) {
  const storage = await createStorageServices();
  await addBookmarks(storage.services, items);
  return storage;
}

/** Makes the next call of `spy` never return, and resolves once that call is made. */
function killAtNextCall(spy) {
  return new Promise((resolve) => {
    spy.mockImplementationOnce(() => new Promise(() => resolve()));
  });
}

/** Returns a spy on `files.writeText` whose next call, that for the bookmark's file, succeeds. */
function allowNextWrite(files) {
  const { writeText } = files;
  return jest.spyOn(files, 'writeText').mockImplementationOnce(writeText);
}

describe('adding', () => {
  it('keeps an article and a video with the same id apart', async () => {
    await createServicesWithBookmarks([createArticle({ id: 'x' }), createVideo({ id: 'x' })]);

    expect(useBookmarks.getState().bookmarks.map(({ kind }) => kind)).toEqual(['video', 'article']);
  });

  it('stores one bookmark for two concurrent calls', async () => {
    const { services, files } = await createStorageServices();

    await Promise.all([addBookmark(services, ORIGINAL), addBookmark(services, ORIGINAL)]);

    expect(await files.listFiles('bookmarks')).toHaveLength(1);
  });

  it('adds nothing when the file cannot be written', async () => {
    const { services, files } = await createStorageServices();
    files.isDiskFull = true;

    expect(await addBookmark(services, ORIGINAL)).toBe(false);
    expect(getBookmarkedIds()).toEqual([]);
  });

  it('adds nothing when the index cannot be written', async () => {
    const { services, files } = await createStorageServices();
    allowNextWrite(files).mockRejectedValueOnce(new Error('No space left'));

    expect(await addBookmark(services, ORIGINAL)).toBe(false);
    expect(getBookmarkedIds()).toEqual([]);
  });

  it('finds the image after the document directory has moved', async () => {
    const { services, files } = await createStorageServices();
    services.imageCache.cachedUrls.add(`${API_URL}/images/lead?width=480`);
    await addBookmarks(services, [createArticle({ imageUrl: '/images/lead' })]);

    services.imageCache.cachedUrls.clear();
    files.documentUri = 'file:///moved';
    await restartStores(files);

    expect((await findLocalImage(services, '/images/lead')).uri).toBe(
      'file:///moved/images/lead-480.webp',
    );
  });
});

describe('a large collection', () => {
  const title = 'पहाड़ी गाँवों तक पहुँची नई सड़क '.repeat(5);

  it('loads 300 long Hindi bookmarks after a restart', async () => {
    const bodyHtml = '<p>अब मंडी का सफ़र दो घंटे में पूरा होगा।</p>'.repeat(300);
    const articles = createArticles(300, { lang: 'hi', title, bodyHtml });
    const { files } = await createServicesWithBookmarks(articles);

    await restartStores(files);

    expect(await Promise.all(articles.map(({ id }) => readBookmarkedArticle(files, id)))).toEqual(
      articles,
    );
  });

  it('removes one of 3,000 bookmarks, whose index exceeds 2 MB', async () => {
    const { services } = createTestServices();
    const { files } = services;
    for (const snapshot of createArticles(3_000, { lang: 'hi', title })) {
      const { id, publishedAt: createdAt } = snapshot;
      const file = { version: 1, id, createdAt, isWithdrawn: false, kind: 'article', snapshot };
      await files.writeText(`bookmarks/${id}.json`, JSON.stringify(file));
    }
    // The first launch writes the index and the second reads it.
    await restartStores(files);
    await restartStores(files);

    await removeBookmark(files, findBookmark('article', 'a1'));
    await restartStores(files);

    expect(getBookmarkedIds()).toHaveLength(2_999);
  });
});

describe('refreshing', () => {
  it('replaces the snapshot and keeps the order', async () => {
    const { files } = await createServicesWithBookmarks(createArticles(2));

    await refreshBookmark(files, CORRECTION);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(CORRECTION.snapshot);
    expect(getBookmarkedIds()).toEqual(['a2', 'a1']);
  });

  it('repairs a corrupt file', async () => {
    const { files } = await createServicesWithBookmarks();
    await files.writeText(findBookmark('article', 'a1').path, '{"version":1,"snap');

    await refreshBookmark(files, ORIGINAL);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(ORIGINAL.snapshot);
  });

  it('keeps the previous snapshot on a full disk', async () => {
    const { files } = await createServicesWithBookmarks();
    files.isDiskFull = true;

    await refreshBookmark(files, CORRECTION);
    await restartStores(files);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(ORIGINAL.snapshot);
  });

  it.each([
    ['writing the file', (files) => jest.spyOn(files, 'writeText'), ORIGINAL],
    ['writing the index', allowNextWrite, ORIGINAL],
    ['deleting the old file', (files) => jest.spyOn(files, 'deleteFile'), CORRECTION],
  ])(
    'leaves one readable snapshot when the app is killed while %s',
    async (_, createSpy, expected) => {
      const { files } = await createServicesWithBookmarks();
      const kill = killAtNextCall(createSpy(files));

      void refreshBookmark(files, CORRECTION);
      await kill;
      await restartStores(files);

      expect(await readBookmarkedArticle(files, 'a1')).toEqual(expected.snapshot);
      expect(await files.listFiles('bookmarks')).toHaveLength(1);
    },
  );
});

describe('removing', () => {
  it('deletes the file at the next launch', async () => {
    const { files } = await createServicesWithBookmarks();

    await removeBookmark(files, findBookmark('article', 'a1'));
    await restartStores(files);

    expect(await files.listFiles('bookmarks')).toEqual([]);
  });

  it('can be undone after a cleanup', async () => {
    const { files } = await createServicesWithBookmarks();
    const bookmark = findBookmark('article', 'a1');
    await removeBookmark(files, bookmark);
    await deleteUnusedFiles(files);

    await restoreBookmark(files, bookmark);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(ORIGINAL.snapshot);
  });

  it('can be undone when a queued refresh has replaced the file', async () => {
    const { files } = await createServicesWithBookmarks();
    const bookmark = findBookmark('article', 'a1');
    void refreshBookmark(files, CORRECTION);
    await removeBookmark(files, bookmark);

    await restoreBookmark(files, bookmark);
    await restartStores(files);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(CORRECTION.snapshot);
  });

  it('is not undone over a newer bookmark of the same item', async () => {
    const { services, files } = await createServicesWithBookmarks();
    const bookmark = findBookmark('article', 'a1');
    await removeBookmark(files, bookmark);
    await addBookmark(services, CORRECTION);

    await restoreBookmark(files, bookmark);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(CORRECTION.snapshot);
  });
});

describe('recovering', () => {
  const corruptIndex = (files) => files.writeText(BOOKMARK_INDEX_PATH, '{"version":1,"sta');

  it('rebuilds a corrupt index from the files, newest first', async () => {
    const { files } = await createServicesWithBookmarks([...createArticles(2), createVideo()]);
    await corruptIndex(files);

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['v1', 'a2', 'a1']);
  });

  it('lists the bookmarks while the index cannot be read', async () => {
    const { files } = await createServicesWithBookmarks();
    jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('Input/output error'));

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['a1']);
  });

  it('lists the bookmarks when the rebuilt index cannot be written', async () => {
    const { files } = await createServicesWithBookmarks();
    await corruptIndex(files);
    files.isDiskFull = true;

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['a1']);
  });

  it('skips a truncated file', async () => {
    const { files } = await createServicesWithBookmarks();
    await files.writeText('bookmarks/interrupted.json.partial', '{"version":1,"snap');
    await corruptIndex(files);

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['a1']);
  });

  it('recovers a file at the next launch after a transient read error', async () => {
    const { files } = await createServicesWithBookmarks(createArticles(2));
    await corruptIndex(files);
    jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('Input/output error'));
    await restartStores(files);

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['a2', 'a1']);
  });
});
