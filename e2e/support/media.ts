import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    lastPlayedMedia?: HTMLMediaElement;
  }
}

/** Call before launching the app. expo-audio's element is not in the document, so no locator finds it. */
export async function trackPlayedMedia(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.lastPlayedMedia = this;
      return play.call(this);
    };
  });
}

/** Waits until the media element that started last has played one more second. */
export async function expectPlaybackToAdvance(page: Page): Promise<void> {
  const getPositionSec = () => page.evaluate(() => window.lastPlayedMedia?.currentTime ?? 0);
  await expect(async () => {
    const startPositionSec = await getPositionSec();
    expect(startPositionSec).toBeGreaterThan(0);
    await expect.poll(getPositionSec, { timeout: 5000 }).toBeGreaterThan(startPositionSec + 1);
  }).toPass({ timeout: 30_000 });
}
