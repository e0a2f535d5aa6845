import { STAND_IN_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { expectPlaybackToAdvance, trackPlayedMedia } from './support/media';

const STREAMS = [
  { kind: 'video', buttonName: 'Watch live' },
  { kind: 'audio', buttonName: 'Listen live' },
];

test.beforeEach(({ page }) => trackPlayedMedia(page));

for (const { kind, buttonName } of STREAMS) {
  test.describe(`live ${kind}`, () => {
    test.beforeEach(({ phone }) => phone.launchApp('/live'));

    const startStream = (page) => page.getByRole('button', { name: buttonName }).click();

    test('plays the lowest variant first', async ({ page }) => {
      const firstPlaylistRequest = page.waitForRequest(/\.m3u8/);
      const firstSegmentRequest = page.waitForRequest(/\.m4s/);

      await startStream(page);

      await expectPlaybackToAdvance(page);
      expect((await firstPlaylistRequest).url()).toContain(`/live/${kind}/lowest.m3u8`);
      expect((await firstSegmentRequest).url()).toContain(`/hls/live/${kind}/low/`);
    });

    test('continues on the adaptive playlist after stable playback', async ({ page }) => {
      await startStream(page);

      await page.waitForRequest(`**/hls/live/${kind}/master.m3u8`);

      await expectPlaybackToAdvance(page);
    });

    test('shows the error state for a failing origin, and Retry recovers', async ({
      page,
      newsroom,
    }) => {
      await newsroom.setFault({ pathPrefix: '/hls/live', status: 503 }, STAND_IN_URL);
      await startStream(page);
      await expect(page.getByText('Stream unavailable, retry')).toBeVisible();

      await newsroom.clearFaults();
      await page.getByRole('button', { name: 'Retry' }).click();

      await expectPlaybackToAdvance(page);
    });

    test('shows the error state when the origin fails during playback', async ({
      page,
      newsroom,
    }) => {
      await startStream(page);
      await expectPlaybackToAdvance(page);

      await newsroom.setFault({ pathPrefix: '/hls/live', status: 503 }, STAND_IN_URL);

      await expect(page.getByText('Stream unavailable, retry')).toBeVisible({ timeout: 60_000 });
    });

    test('resumes on reconnect', async ({ page, phone }) => {
      await startStream(page);
      await expectPlaybackToAdvance(page);
      await phone.setNetwork('offline');
      await expect(page.getByText('Resumes when you’re back online')).toBeVisible({
        timeout: 30_000,
      });

      await phone.setNetwork('wifi');

      await expectPlaybackToAdvance(page);
    });
  });
}

test('the radio continues on another tab, with the mini-player', async ({ page, phone }) => {
  await phone.launchApp('/live');
  await page.getByRole('button', { name: 'Listen live' }).click();

  await page.getByRole('tab', { name: 'Read' }).click();

  await expect(page.getByRole('button', { name: 'Lokdhara Radio Playing' })).toBeVisible();
  await expectPlaybackToAdvance(page);
});

test('check 5: Live shows the offline state after a restart offline', async ({ page, phone }) => {
  await phone.launchApp('/live');
  await expect(page.getByRole('button', { name: 'Watch live' })).toBeVisible();

  await phone.setNetwork('offline');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('check 10: a pause from outside the app shows in the app', async ({ page, phone }) => {
  await phone.launchApp('/live');
  await page.getByRole('button', { name: 'Listen live' }).click();
  await expectPlaybackToAdvance(page);

  await page.evaluate(() => window.lastPlayedMedia.pause());

  await expect(page.getByRole('button', { name: 'Listen live' })).toBeVisible();
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Lokdhara Radio');
});
