import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const getCityCards = (page) => page.getByRole('button', { name: '°' });

test('lists the eight metros with the temperatures of the API', async ({ page, phone }) => {
  const responsePromise = page.waitForResponse(`${API_URL}/weather`);
  await phone.launchApp('/');

  await page.getByRole('tab', { name: 'Weather' }).click();

  const cities = await (await responsePromise).json();
  await expect(getCityCards(page)).toHaveCount(8);
  await expect(getCityCards(page)).toContainText(
    cities.map(({ tempC }) => `${Math.round(tempC)}°`),
  );
});

test('keeps a pinned city at the top after a restart', async ({ page, phone }) => {
  await phone.launchApp('/weather');
  await page.getByRole('button', { name: 'Chennai' }).hover();
  await page.mouse.down();
  await expect(page.getByText('Chennai pinned to the top')).toBeVisible();
  await page.mouse.up();

  await page.reload();

  await expect(getCityCards(page).first()).toContainText('Chennai');
});

test('recovers on Retry after status 503', async ({ page, phone, newsroom }) => {
  await newsroom.setFault({ pathPrefix: '/weather', status: 503 });
  await phone.launchApp('/weather');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await newsroom.clearFaults();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getCityCards(page)).toHaveCount(8);
});

test('opens a forecast after an offline restart', async ({ page, phone }) => {
  await phone.launchApp('/weather');
  await expect(getCityCards(page)).toHaveCount(8);
  await phone.setNetwork('offline');
  await page.reload();

  await page.getByRole('button', { name: 'Mumbai' }).click();

  await expect(page.getByRole('listitem')).toHaveCount(5);
});

// At any time, at least one of these zones has a date other than India's.
for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('starts the forecast on the date in India', async ({ page, phone }) => {
      const weekdays = [1, 2, 3, 4].map((dayOffset) =>
        new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('en', {
          weekday: 'long',
          timeZone: 'Asia/Kolkata',
        }),
      );

      await phone.launchApp('/weather/del');

      await expect(page.getByRole('listitem')).toContainText(['Today', ...weekdays]);
    });
  });
}
