import {
  ALERT_ARTICLE_TEXT,
  ALERT_TITLE,
  fetchAlertIds,
  publishBreakingStory,
} from './support/alerts';
import { expect, test } from './support/fixtures';

const POLL_INTERVAL_MS = 30_000;

const getBanner = (page) => page.getByRole('button', { name: `Breaking news: ${ALERT_TITLE}` });
const isAlertPoll = (message) => new URL(message.url()).pathname === '/alerts';

test('check 9: a published alert appears, and a tap opens its article', async ({
  page,
  phone,
  newsroom,
}) => {
  await page.clock.install();
  await phone.launchApp('/', { stores: { 'alert-explanation': null } });
  const firstPoll = page.waitForResponse(isAlertPoll);
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await firstPoll;

  await publishBreakingStory(newsroom);
  await expect(async () => {
    await page.clock.fastForward(POLL_INTERVAL_MS);
    await expect(getBanner(page)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await getBanner(page).click();

  await expect(page.getByText(ALERT_ARTICLE_TEXT)).toBeVisible();
});

test('check 9: with the toggle off, no alert is shown', async ({ page, phone, newsroom }) => {
  await page.clock.install();
  const firstPoll = page.waitForResponse(isAlertPoll);
  await phone.launchApp('/settings', { settings: { notificationsOn: true } });
  await firstPoll;
  await page.getByRole('switch', { name: 'Breaking news' }).uncheck();

  const alertId = await publishBreakingStory(newsroom);
  await expect.poll(() => fetchAlertIds(newsroom)).toContain(alertId);
  const nextPoll = page.waitForRequest(isAlertPoll, { timeout: 3000 });
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(nextPoll).rejects.toThrow('Timeout');
  await expect(getBanner(page)).toBeHidden();
});
