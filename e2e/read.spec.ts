import { expect, test } from './support/fixtures';
import { getArticleCards, scrollUntilVisible } from './support/lists';

test('check 1: a fresh install shows English Top articles, newest first', async ({
  page,
  phone,
  newsroom,
}) => {
  const { items } = await newsroom.getJson('/articles?lang=en');
  const newestTitles = items
    .toSorted((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt))
    .slice(0, 3)
    .map(({ title }) => title);

  await phone.launchApp();

  await expect(page.getByRole('tab', { name: 'Top', selected: true })).toBeVisible();
  await expect(getArticleCards(page)).toContainText(newestTitles);
});

test('check 1: the list ends with no article older than 15 days', async ({ page, phone }) => {
  await phone.launchApp();

  await scrollUntilVisible(page.getByText('That’s all the news from the last 15 days'));

  const ages = await page.getByText(/^\d+ days ago$/).allTextContents();
  expect(Math.max(...ages.map((age) => parseInt(age)))).toBe(14);
});

test('check 2: Hindi reloads categories and articles, and persists', async ({
  page,
  phone,
  newsroom,
}) => {
  const { items } = await newsroom.getJson('/articles?lang=hi');
  await phone.launchApp();

  await page.getByRole('radio', { name: 'हिंदी' }).click();
  await expect(page.getByRole('tab', { name: 'खेल' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'हिंदी' })).toBeChecked();
  await expect(getArticleCards(page).first()).toContainText(items[0].title);
});

test('check 8: on 2G only a tapped placeholder requests its image', async ({
  page,
  phone,
  newsroom,
}) => {
  const { items } = await newsroom.getJson('/articles?lang=en');
  const imagePaths = new Set();
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname.startsWith('/images/')) imagePaths.add(pathname + search);
  });
  await phone.launchApp('/', { network: '2g' });
  const leadCard = getArticleCards(page).first();

  await leadCard.getByText('Tap to load').click();

  await expect(leadCard.locator('img')).toHaveJSProperty('naturalWidth', 480);
  expect([...imagePaths]).toEqual([`${items[0].imageUrl}?width=480`]);
});
