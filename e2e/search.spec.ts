import { DAY_MS } from '@/dev/testing/factories';

import { expect, test } from './support/fixtures';

function getResults(page) {
  return page.getByTestId('search-results').getByRole('button');
}

test('check 11: "cricket" in Play finds only matching videos of the last 30 days', async ({
  page,
  phone,
  newsroom,
}) => {
  const { items } = await newsroom.getJson('/videos?lang=en');
  await newsroom.publishItem('/videos/expired-cricket', {
    lang: 'en',
    categoryId: items[0].categoryId,
    title: 'Cricket trials begin',
    description: 'The selectors watch the first day.',
    streamUrl: 'https://media.example/trials.m3u8',
    durationSec: 60,
    publishedAt: new Date(Date.now() - 31 * DAY_MS).toISOString(),
    shareUrl: 'https://news.example/trials',
  });
  await phone.launchApp('/play');

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search videos' }).fill('cricket');

  await expect(getResults(page)).toHaveText([
    /Cricket: the last five wickets that sealed the series/,
    /The week in sport: cricket, chess and a rowing record/,
  ]);
});

test('a word typed in Latin letters finds Hindi articles', async ({ page, phone, newsroom }) => {
  const { items } = await newsroom.getJson('/search/articles?lang=hi&q=चुनाव');
  await phone.launchApp('/search?section=read', { settings: { lang: 'hi' } });

  await page.getByRole('searchbox').fill('chunav');

  await expect(page.getByText('“चुनाव” के नतीजे दिखा रहे हैं')).toBeVisible();
  await expect(getResults(page).first()).toContainText(items[0].title);
});

test('swiping in an opened result shows the next result', async ({ page, phone, newsroom }) => {
  const { items } = await newsroom.getJson('/search/articles?q=farmer');
  await phone.launchApp('/search?section=read');
  await page.getByRole('searchbox').fill('farmer');
  await getResults(page).first().click();

  await phone.swipeAcross(page.getByRole('heading', { name: items[0].title }), 'left');

  await expect(page.getByRole('heading', { name: items[1].title })).toBeInViewport();
});

test('offline search finds only the articles that were opened', async ({
  page,
  phone,
  newsroom,
}) => {
  const { items } = await newsroom.getJson('/search/articles?q=farmer');
  await phone.launchApp(`/article/${items[1].id}`);
  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await phone.setNetwork('offline');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('farmer');

  await expect(page.getByText('Searching saved items')).toBeVisible();
  await expect(getResults(page)).toHaveCount(1);
  await expect(getResults(page)).toContainText(items[1].title);
});
