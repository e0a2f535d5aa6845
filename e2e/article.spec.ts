import { expect, test } from './support/fixtures';
import { getArticleCards } from './support/lists';

async function getLeadArticle(newsroom) {
  const { items } = await newsroom.getJson('/articles?lang=en');
  const article = await newsroom.getJson(`/articles/${items[0].id}`);
  return { ...article, openingWords: article.bodyHtml.match(/<p>([\w ]{20,})/)[1] };
}

test('check 3: a swipe left opens the next article of the same list', async ({
  page,
  phone,
  newsroom,
}) => {
  const [, category] = await newsroom.getJson('/categories?section=read&lang=en');
  const { items } = await newsroom.getJson(`/articles?lang=en&category=${category.id}`);
  await phone.launchApp();
  await page.getByRole('tab', { name: category.name }).click();
  await getArticleCards(page).filter({ hasText: items[0].title }).click();

  await phone.swipeAcross(page.getByTestId('pager'), 'left');

  await expect(page.getByRole('heading', { name: items[1].title })).toBeInViewport();
});

test('check 3: a swipe left at the last article shows "No more"', async ({ page, phone }) => {
  await phone.launchApp();
  await page.getByRole('button', { name: /^Number 10,/ }).click();

  await phone.swipeAcross(page.getByTestId('pager'), 'left');

  await expect(page.getByText('No more', { exact: true })).toBeVisible();
});

test('check 5: an opened article and its image are there after an offline restart', async ({
  page,
  phone,
  newsroom,
}) => {
  const article = await getLeadArticle(newsroom);
  const leadImage = page.getByTestId('pager').locator('img').first();
  await phone.launchApp();
  await getArticleCards(page).first().click();
  await expect
    .poll(() =>
      page.evaluate(
        async (path) => Boolean(await caches.match(path)),
        `${article.imageUrl}-960.webp`,
      ),
    )
    .toBe(true);

  await phone.setNetwork('offline');
  await page.goto('/');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await getArticleCards(page).click();

  await expect(page.getByText(article.openingWords)).toBeVisible();
  await expect(leadImage).toHaveJSProperty('naturalWidth', 960);
});

test('check 6: size 24 and Serif apply at once and after a restart', async ({
  page,
  phone,
  newsroom,
}) => {
  const article = await getLeadArticle(newsroom);
  const paragraph = page.getByText(article.openingWords);
  await phone.launchApp(`/article/${article.id}`, { settings: { font: 'sans' } });

  await page.getByRole('button', { name: 'Text settings' }).click();
  await page.getByRole('radio', { name: 'Serif' }).click();
  await page.getByRole('button', { name: 'Larger text' }).click({ clickCount: 3 });

  await expect(paragraph).toHaveCSS('font', /^24px .*NotoSerif/);
  await page.reload();
  await expect(paragraph).toHaveCSS('font', /^24px .*NotoSerif/);
});

test('check 7: with night mode On an article is light text on a dark page', async ({
  page,
  phone,
  newsroom,
}) => {
  const article = await getLeadArticle(newsroom);
  await phone.launchApp('/settings');

  await page.getByRole('radio', { name: 'On', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await getArticleCards(page).first().click();

  await expect(page.getByText(article.openingWords)).toHaveCSS('color', 'rgb(245, 245, 247)');
  await expect(page.getByTestId('pager').locator('../..')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
});
