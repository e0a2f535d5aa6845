import { expect, type Locator, type Page } from '@playwright/test';

/** The cards on screen: the buttons with a "category · time" line. */
export function getArticleCards(page: Page): Locator {
  return page.getByRole('button').filter({ hasText: '·' });
}

/** Turns the mouse wheel until `locator` is on screen. A FlashList mounts only the nearby rows. */
export async function scrollUntilVisible(locator: Locator): Promise<void> {
  const { mouse } = locator.page();
  await mouse.move(160, 400);
  await expect(async () => {
    await mouse.wheel(0, 600);
    await expect(locator).toBeInViewport({ ratio: 0.9, timeout: 200 });
  }).toPass({ intervals: [0] });
}
