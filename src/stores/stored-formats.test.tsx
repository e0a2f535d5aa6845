import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { createApiClient } from '@/api/client';
import { API_URL } from '@/dev/testing/fake-server';
import { renderApp } from '@/dev/testing/render-app';
import { getImageUris } from '@/dev/testing/screen-queries';
import storage from '@/dev/testing/storage-1.0.0.json';
import { createTestServices } from '@/dev/testing/test-services';
import { getInstallationId } from '@/services/push/installation-id';

import { loadBookmarkIndex, useBookmarks } from './bookmark-index';
import { loadPersistedStores, storesByName } from './persisted-store';

// The fixture is what release 1.0.0 leaves on a phone. A later release adds its new stores to it
// and changes nothing else there: a failure here needs a migration or a default in a schema.

jest.mock('./persisted-store', () => {
  const actual = jest.requireActual('./persisted-store');
  const stores = {};
  return {
    ...actual,
    storesByName: stores,
    createPersistedStore: (options) =>
      (stores[options.name] = actual.createPersistedStore(options)),
  };
});

/** Writes the fixture. No request is answered, so a screen can show only what was stored. */
async function createRestoredServices() {
  const { services } = createTestServices();
  await AsyncStorage.setItem('installation-id', storage.installationId);
  for (const [name, value] of Object.entries(storage.stores)) {
    await AsyncStorage.setItem(`lokdhara:${name}`, JSON.stringify(value));
  }
  for (const [path, content] of Object.entries(storage.files)) {
    await services.files.writeText(path, JSON.stringify(content));
  }
  return { ...services, api: createApiClient(API_URL, () => new Promise(() => {})) };
}

describe('stores', () => {
  beforeAll(() => {
    // Every module that creates a store is imported by a route.
    const paths = readdirSync('src/app', { recursive: true });
    for (const path of paths) if (path.endsWith('.tsx')) jest.requireActual(`../app/${path}`);
  });

  it('are all in the fixture', () => {
    expect(Object.keys(storesByName).sort()).toEqual(Object.keys(storage.stores));
  });

  it.each(Object.entries(storage.stores))('include the whole of %s', async (name, { state }) => {
    await createRestoredServices();

    await loadPersistedStores();

    expect(storesByName[name].getState()).toMatchObject(state);
  });
});

it('loads the whole bookmark index', async () => {
  const { files } = await createRestoredServices();

  await loadBookmarkIndex(files);

  expect(useBookmarks.getState()).toMatchObject(storage.files['bookmark-index.json'].index);
});

it('keeps the installation id', async () => {
  await createRestoredServices();

  expect(await getInstallationId()).toBe(storage.installationId);
});

it.each([
  ['cached article', '/article/a1', 'Body a1'],
  ['bookmarked article', '/article/a2', 'Body a2'],
  ['bookmarked video', '/video/v1', 'Description v1'],
  ['article list', '/', 'Headline a3'],
  ['categories', '/', 'Sport'],
  ['most read', '/', 'Headline a4'],
  ['video list', '/play', 'Video v2'],
  ['most watched', '/play', 'Video v3'],
  ['live streams', '/live', 'Lokdhara Radio'],
  ['social posts', '/social', 'Post p1'],
  ['city list', '/weather', 'Delhi'],
  ['forecast', '/weather/pnq', 'Pune'],
])('shows the stored %s', async (_, initialUrl, expectedText) => {
  await renderApp({ services: await createRestoredServices(), initialUrl });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the stored image of an article', async () => {
  await renderApp({ services: await createRestoredServices(), initialUrl: '/article/a1' });

  expect(getImageUris()).toEqual(['file:///documents/images/a1-960.webp']);
});
