import type { Locator, Page } from '@playwright/test';

import { expect } from '../support/fixtures';

import {
  createSkeletonState,
  matchApiPath,
  type ScreenState,
  type StateContext,
} from './screen-state';

type QueryScreen = {
  name: string;
  /** The path of both the screen and its API route. */
  path: string;
  getContent: (page: Page) => Locator;
};

/** Returns the four states of a screen that is built on CachedContent. */
export function createQueryStates({ name, path, getContent }: QueryScreen): ScreenState[] {
  async function showContent({ page, launchApp }: StateContext): Promise<void> {
    await launchApp(path);
    await expect(getContent(page).first()).toBeVisible();
  }

  return [
    { name: `${name}-content`, isMain: true, show: showContent },
    createSkeletonState(`${name}-skeleton`, path, matchApiPath(path)),
    {
      name: `${name}-offline`,
      async show(context) {
        const { page, phone, t } = context;
        await showContent(context);
        await phone.setNetwork('offline');
        await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
      },
    },
    {
      name: `${name}-offline-empty`,
      async show({ page, launchApp, t }) {
        await launchApp(path, { network: 'offline' });
        await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
      },
    },
  ];
}
