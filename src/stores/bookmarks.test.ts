import AsyncStorage from '@react-native-async-storage/async-storage';

import { createArticle, createArticles, createVideo } from '@/dev/testing/factories';
import { API_URL } from '@/dev/testing/fake-server';
import {
  addBookmarks,
  createStorageServices,
  readBookmarkedArticle,
  restartStores,
  runWithUnreadableStore,
} from '@/dev/testing/storage-helpers';

import {
  addBookmark,
  findBookmark,
  refreshBookmark,
  removeBookmark,
  restoreBookmark,
  useBookmarks,
} from './bookmarks';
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

/** Makes the next call of the method never return, and resolves once that call is made. */
function killAtNextCall(object, methodName) {
  return new Promise((resolve) => {
    jest.spyOn(object, methodName).mockImplementationOnce(() => new Promise(() => resolve()));
  });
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
    const { services } = await createStorageServices();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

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

describe('300 long Hindi bookmarks', () => {
  const articles = createArticles(300, {
    lang: 'hi',
    title: 'पहाड़ी गाँवों तक पहुँची नई सड़क '.repeat(5),
    bodyHtml: '<p>अब मंडी का सफ़र दो घंटे में पूरा होगा।</p>'.repeat(300),
  });

  it('all load after a restart', async () => {
    const { files } = await createServicesWithBookmarks(articles);

    await restartStores(files);

    expect(await Promise.all(articles.map(({ id }) => readBookmarkedArticle(files, id)))).toEqual(
      articles,
    );
  });

  it('keep the index far below the 2 MB that Android can read', async () => {
    await createServicesWithBookmarks(articles);

    expect(Buffer.byteLength(await AsyncStorage.getItem('lokdhara:bookmarks'))).toBeLessThan(
      300_000,
    );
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
    ['writing the file', (files) => killAtNextCall(files, 'writeText'), ORIGINAL],
    ['writing the index', () => killAtNextCall(AsyncStorage, 'setItem'), ORIGINAL],
    ['deleting the old file', (files) => killAtNextCall(files, 'deleteFile'), CORRECTION],
  ])(
    'leaves one readable snapshot when the app is killed while %s',
    async (_, waitForKill, expected) => {
      const { files } = await createServicesWithBookmarks();
      const kill = waitForKill(files);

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

    await removeBookmark(findBookmark('article', 'a1'));
    await restartStores(files);

    expect(await files.listFiles('bookmarks')).toEqual([]);
  });

  it('can be undone after a cleanup', async () => {
    const { files } = await createServicesWithBookmarks();
    const bookmark = findBookmark('article', 'a1');
    await removeBookmark(bookmark);
    await deleteUnusedFiles(files);

    await restoreBookmark(bookmark);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(ORIGINAL.snapshot);
  });

  it('can be undone when a queued refresh has replaced the file', async () => {
    const { files } = await createServicesWithBookmarks();
    const bookmark = findBookmark('article', 'a1');
    void refreshBookmark(files, CORRECTION);
    await removeBookmark(bookmark);

    await restoreBookmark(bookmark);
    await restartStores(files);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(CORRECTION.snapshot);
  });

  it('is not undone over a newer bookmark of the same item', async () => {
    const { services, files } = await createServicesWithBookmarks();
    const bookmark = findBookmark('article', 'a1');
    await removeBookmark(bookmark);
    await addBookmark(services, CORRECTION);

    await restoreBookmark(bookmark);

    expect(await readBookmarkedArticle(files, 'a1')).toEqual(CORRECTION.snapshot);
  });
});

describe('recovering', () => {
  const corruptIndex = () => AsyncStorage.setItem('lokdhara:bookmarks', '{"version":1,"sta');

  it('rebuilds a corrupt index from the files, newest first', async () => {
    const { files } = await createServicesWithBookmarks([...createArticles(2), createVideo()]);
    await corruptIndex();

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['v1', 'a2', 'a1']);
  });

  it('lists the bookmarks while the index cannot be read', async () => {
    const { files } = await createServicesWithBookmarks();

    await runWithUnreadableStore('bookmarks', () => restartStores(files));

    expect(getBookmarkedIds()).toEqual(['a1']);
  });

  it('skips a truncated file', async () => {
    const { files } = await createServicesWithBookmarks();
    await files.writeText('bookmarks/interrupted.json.partial', '{"version":1,"snap');
    await corruptIndex();

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['a1']);
  });

  it('recovers a file at the next launch after a transient read error', async () => {
    const { files } = await createServicesWithBookmarks(createArticles(2));
    await corruptIndex();
    jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('Input/output error'));
    await restartStores(files);

    await restartStores(files);

    expect(getBookmarkedIds()).toEqual(['a2', 'a1']);
  });
});
