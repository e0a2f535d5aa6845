import { expect, test } from './support/fixtures';

for (const [account, tabName] of [
  ['en', 'English account'],
  ['hi', 'Hindi account'],
]) {
  test(`lists the newest post of the ${tabName} first`, async ({ page, phone, newsroom }) => {
    const [newestPost] = await newsroom.getJson(`/social?account=${account}`);
    await phone.launchApp('/');

    await page.getByRole('button', { name: 'Social posts' }).click();
    await page.getByRole('tab', { name: tabName }).click();

    await expect(page.getByRole('link').first()).toContainText(newestPost.text);
  });
}

test('opens the URL of a pressed post', async ({ page, context, phone, newsroom }) => {
  const [newestPost] = await newsroom.getJson('/social?account=en');
  await phone.launchApp('/social');
  const popupPromise = context.waitForEvent('page');

  await page.getByRole('link').first().click();

  await expect(await popupPromise).toHaveURL(newestPost.url);
});
