import { expect, test } from './support/fixtures';
import { getArticleCards, scrollUntilVisible } from './support/lists';

async function downloadArticles(page) {
  await page.getByRole('button', { name: 'Download for offline' }).click();
  await expect(page.getByText('30 articles are ready')).toBeVisible({ timeout: 60_000 });
}

test('the 30th downloaded article opens with its image after an offline restart', async ({
  page,
  phone,
  newsroom,
}) => {
  const { nextCursor } = await newsroom.getJson('/articles?lang=en');
  const { items } = await newsroom.getJson(
    `/articles?lang=en&before=${encodeURIComponent(nextCursor)}`,
  );
  const article = await newsroom.getJson(`/articles/${items[9].id}`);
  await phone.launchApp('/more', { settings: { imageMode: 'always' } });
  await downloadArticles(page);

  await phone.setNetwork('offline');
  await page.goto('/');
  const card = getArticleCards(page).filter({ hasText: article.title });
  await scrollUntilVisible(card);
  await card.click();

  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await expect(page.getByTestId('pager').locator('img[src^="blob:"]').last()).toBeInViewport();
});

test('a download on 2G requests no image', async ({ page, phone }) => {
  const imageUrls = [];
  page.on('request', (request) => {
    if (request.url().includes('?width=')) imageUrls.push(request.url());
  });
  await phone.launchApp('/more', { network: '2g' });

  await downloadArticles(page);

  expect(imageUrls).toEqual([]);
});
