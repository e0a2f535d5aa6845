import { expect } from '../support/fixtures';

import { matchApiPath, type ScreenState } from './screen-state';

export const shellStates: ScreenState[] = [
  {
    name: 'shell-unknown-route',
    async show({ page, launchApp, t }) {
      await launchApp('/no/such/route');
      await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
    },
  },
  {
    name: 'shell-crash',
    async show({ page, launchApp, t }) {
      await page.route(matchApiPath('/most-read'), (route) => route.fulfill({ json: {} }));
      await launchApp('/');
      await expect(page.getByText(t('common.crash.title'))).toBeVisible();
    },
  },
];
