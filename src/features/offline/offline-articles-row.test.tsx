import { screen } from '@testing-library/react-native';

import { createArticle, createArticles } from '@/dev/testing/factories';
import { advanceTime, renderApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createStorageServices, getCachedIds } from '@/dev/testing/storage-helpers';
import { cacheArticle } from '@/stores/article-cache';

const DELAY_MS = 2_000;

/** Opens Settings with a1 and a2 cached. The server sends a3 after DELAY_MS. */
async function openSettings() {
  const { server, services } = await createStorageServices();
  for (const article of createArticles(2, { bodyHtml: 'x'.repeat(600_000) }))
    await cacheArticle(services, article);
  const newArticle = createArticle({ id: 'a3' });
  server.setArticles([newArticle]);
  server.setResponse('/articles/a3', { body: newArticle, delayMs: DELAY_MS });
  await renderApp({ services, initialUrl: '/settings' });
}

async function openSheet() {
  await openSettings();
  await pressControl(/^Offline articles/);
}

it('shows the count and size of the cached articles', async () => {
  await openSettings();

  expect(screen.getByText('2 articles, 1.2 MB')).toBeOnTheScreen();
});

it('clears the cache after a confirmation', async () => {
  await openSheet();

  await pressControl('Clear offline articles');
  await pressControl('Clear');

  expect(screen.getByText('No articles on this phone yet')).toBeOnTheScreen();
});

it('clears nothing when the confirmation is declined', async () => {
  await openSheet();

  await pressControl('Clear offline articles');
  await pressControl('Keep them');

  expect(getCachedIds()).toEqual(['a2', 'a1']);
});

it('ends a running download when the cache is cleared', async () => {
  await openSheet();
  await pressControl('Download for offline');

  await pressControl('Clear offline articles');
  await pressControl('Clear');
  await advanceTime(DELAY_MS);

  expect(getCachedIds()).toEqual([]);
});

it('continues a download after the reader has left Settings', async () => {
  await openSheet();
  await pressControl('Download for offline');

  await pressControl('Close');
  await pressControl('Back');
  await advanceTime(DELAY_MS);

  expect(getCachedIds()).toContain('a3');
});
