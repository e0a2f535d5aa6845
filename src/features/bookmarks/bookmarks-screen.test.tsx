import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { swipeToPage } from '@/dev/testing/article-helpers';
import {
  createArticle,
  createArticles,
  createVideo,
  DAY_MS,
  getIsoTimeAgo,
} from '@/dev/testing/factories';
import { advanceTime, renderApp, restartApp } from '@/dev/testing/render-app';
import { getHeadlines, pressControl } from '@/dev/testing/screen-queries';
import { addBookmarks, createStorageServices } from '@/dev/testing/storage-helpers';
import { BOOKMARK_INDEX_PATH } from '@/stores/bookmark-index';

// Metro bundles the source. In the build that Jest resolves, not every callback becomes a worklet.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

async function openBookmarks(items, withdrawals = []) {
  const { server, services } = await createStorageServices();
  await addBookmarks(services, items);
  server.setResponse('/withdrawals', { body: withdrawals });
  await renderApp({ services, initialUrl: '/bookmarks' });
  return services;
}

const getCard = (title) => screen.getByRole('button', { name: new RegExp(`^${title},`) });

async function swipeCard(title) {
  fireEvent(getCard(title), 'swipeableWillOpen', 'left');
  await advanceTime(0);
}

it('lists the articles of both languages, the latest bookmark first', async () => {
  await openBookmarks([createArticle(), createVideo(), createArticle({ id: 'h1', lang: 'hi' })]);

  expect(getHeadlines()).toEqual(['Headline h1', 'Headline a1']);
});

it('lists only videos in the Videos tab', async () => {
  await openBookmarks([createArticle(), createVideo()]);

  await pressControl('Videos', 'tab');

  expect(getCard('Video v1')).toBeOnTheScreen();
  expect(getHeadlines()).toEqual([]);
});

it('opens a bookmarked video', async () => {
  await openBookmarks([createVideo()]);
  await pressControl('Videos', 'tab');

  await pressControl(/^Video v1,/);

  expect(screen.getByText('Description v1')).toBeOnTheScreen();
});

it.each([
  ['Articles', 'Browse news', 'Read'],
  ['Videos', 'Browse videos', 'Play'],
])('leads from the empty %s tab through "%s" to %s', async (tabName, buttonName, expectedTab) => {
  await openBookmarks([]);
  await pressControl(tabName, 'tab');

  await pressControl(buttonName);

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});

it('shows the empty state after the last bookmark is swiped away', async () => {
  await openBookmarks([createArticle()]);

  await swipeCard('Headline a1');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it.each([
  ['Articles', createArticle()],
  ['Videos', createVideo()],
])('removes a bookmark in %s through the accessibility action', async (tabName, item) => {
  await openBookmarks([item]);
  await pressControl(tabName, 'tab');

  fireEvent(getCard(item.title), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await advanceTime(0);

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('restores a bookmark at its index on Undo', async () => {
  await openBookmarks(createArticles(3));
  await swipeCard('Headline a3');

  await pressControl('Undo');
  // FlashList recycles cells, so their order in the tree is the list's only after a remount.
  await pressControl('Videos', 'tab');
  await pressControl('Articles', 'tab');

  expect(getHeadlines()).toEqual(['Headline a3', 'Headline a2', 'Headline a1']);
});

it('keeps the row and says so when the removal cannot be saved', async () => {
  const services = await openBookmarks([createArticle()]);
  services.files.isDiskFull = true;

  await swipeCard('Headline a1');

  expect(getHeadlines()).toEqual(['Headline a1']);
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

it('opens an expired article after an offline restart', async () => {
  const services = await openBookmarks([
    createArticle({ publishedAt: getIsoTimeAgo(40 * DAY_MS) }),
  ]);
  await services.network.setConnection('offline');
  await restartApp({ services, initialUrl: '/bookmarks' });

  await pressControl('Headline a1, Science, 30 Nov 2026');

  expect(screen.getByText('Body a1')).toBeOnTheScreen();
});

it('swipes through the articles in the order of the bookmarks', async () => {
  await openBookmarks(createArticles(3));
  await pressControl(/^Headline a2,/);

  await swipeToPage(2);

  expect(screen.getByText('Body a1')).toBeOnTheScreen();
});

it.each([
  ['Articles', 'article', createArticle()],
  ['Videos', 'video', createVideo()],
])('marks a bookmark in %s that GET /withdrawals lists', async (tabName, kind, item) => {
  await openBookmarks([item], [{ kind, id: item.id }]);

  await pressControl(tabName, 'tab');

  expect(
    screen.getByText('Withdrawn by the newsroom', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Withdrawn by the newsroom$/ })).toBeOnTheScreen();
});

it('lists the bookmarks after a restart with every store corrupt', async () => {
  const services = await openBookmarks(createArticles(2));
  await services.files.writeText(BOOKMARK_INDEX_PATH, '{"ver');
  for (const name of ['article-cache', 'withdrawals', 'settings'])
    await AsyncStorage.setItem(`lokdhara:${name}`, '{"sta');

  await restartApp({ services, initialUrl: '/bookmarks' });

  expect(getHeadlines()).toEqual(['Headline a2', 'Headline a1']);
});
