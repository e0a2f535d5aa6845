import { test as baseTest, expect } from '@playwright/test';

import { Newsroom } from './newsroom';
import { Phone } from './phone';

export { expect };

export const test = baseTest.extend<{ phone: Phone; newsroom: Newsroom }>({
  async phone({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
  async newsroom({ request }, provide) {
    const newsroom = new Newsroom(request);
    await provide(newsroom);
    await newsroom.undoChanges();
  },
});
