import { expect, test } from './support/fixtures';
import { getArticleCards } from './support/lists';

/** Bookmarks the first article of Read, goes to More > Bookmarks, and returns the article's card. */
async function bookmarkLeadArticle({ page, phone, newsroom }) {
  const { items } = await newsroom.getJson('/articles?lang=en');
  await phone.launchApp();
  await getArticleCards(page).first().click();
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await expect(page.getByText('Saved to bookmarks')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Bookmarks' }).click();
  return getArticleCards(page).filter({ hasText: items[0].title });
}

test('check 4: a bookmarked article is listed, and a swipe leaves the empty state', async ({
  page,
  phone,
  newsroom,
}) => {
  const card = await bookmarkLeadArticle({ page, phone, newsroom });
  await expect(card).toBeVisible();

  await phone.swipeAcross(card, 'left');

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a bookmark restored with Undo opens after an offline restart', async ({
  page,
  phone,
  newsroom,
}) => {
  const card = await bookmarkLeadArticle({ page, phone, newsroom });
  await phone.swipeAcross(card, 'left');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(card).toBeInViewport({ ratio: 1 });

  await phone.setNetwork('offline');
  await page.reload();
  await card.click();

  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
});
