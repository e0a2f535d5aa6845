import { STAND_IN_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { expectPlaybackToAdvance, trackPlayedMedia } from './support/media';

let video;

test.beforeEach(async ({ page, newsroom }) => {
  await trackPlayedMedia(page);
  [video] = (await newsroom.getJson('/videos')).items;
});

const openVideo = (page) => page.getByText(video.title).first().click();
const getPositionSec = (page) => page.evaluate(() => window.lastPlayedMedia.currentTime);

async function playThenPause(page) {
  await openVideo(page);
  await page.getByRole('button', { name: 'Show player controls' }).click();
  await page.getByRole('button', { name: 'Pause video' }).click();
}

async function seekToMiddle(page) {
  await page.getByTestId('seek-slider').click();
}

test('plays a clip that is opened from the Play tab', async ({ page, phone }) => {
  await phone.launchApp('/play');

  await openVideo(page);

  await expectPlaybackToAdvance(page);
});

test('reports a view after 10 s of playback', async ({ page, phone }) => {
  await phone.launchApp('/play');
  await openVideo(page);

  const response = await page.waitForResponse(`**/videos/${video.id}/views`);

  expect(response.status()).toBe(204);
  expect(await getPositionSec(page)).toBeGreaterThanOrEqual(10);
});

test('seeks to the pressed point of the seek bar', async ({ page, phone }) => {
  await phone.launchApp('/play');
  await playThenPause(page);

  await seekToMiddle(page);

  expect(await getPositionSec(page)).toBeCloseTo(video.durationSec / 2, 0);
});

test('resumes where the viewer stopped after a restart', async ({ page, phone }) => {
  await phone.launchApp('/play');
  await playThenPause(page);
  await seekToMiddle(page);
  const stopPositionSec = await getPositionSec(page);
  await page.goto('/play');

  await openVideo(page);

  const firstPosition = await page.waitForFunction(() => window.lastPlayedMedia?.currentTime);
  expect(await firstPosition.jsonValue()).toBeGreaterThan(stopPositionSec - 0.5);
  await expectPlaybackToAdvance(page);
});

test('requests no stream on 2G until Play is pressed', async ({ page, phone }) => {
  const streamUrls = [];
  page.on(
    'request',
    (request) => request.url().includes('/hls/') && streamUrls.push(request.url()),
  );
  await phone.launchApp('/play', { network: '2g' });
  await openVideo(page);
  await expect(page.getByText('Slow connection · Tap to play')).toBeVisible();
  expect(streamUrls).toEqual([]);

  await page.getByRole('button', { name: 'Play video' }).click();

  await expectPlaybackToAdvance(page);
});

test('shows the error state for a failing origin, and Retry recovers', async ({
  page,
  phone,
  newsroom,
}) => {
  await newsroom.setFault({ pathPrefix: '/hls/clips', status: 503 }, STAND_IN_URL);
  await phone.launchApp('/play');
  await openVideo(page);
  await expect(page.getByText('Couldn’t play this video')).toBeVisible();

  await newsroom.clearFaults();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expectPlaybackToAdvance(page);
});
