import { expect } from '../support/fixtures';

import { createQueryStates } from './query-states';
import { matchApiPath, type ScreenState } from './screen-state';

export const socialStates: ScreenState[] = [
  ...createQueryStates({
    name: 'social',
    path: '/social',
    getContent: (page) => page.getByRole('link'),
  }),
  {
    name: 'social-empty',
    async show({ page, launchApp, t }) {
      await page.route(matchApiPath('/social'), (route) => route.fulfill({ json: [] }));
      await launchApp('/social');
      await expect(page.getByText(t('social.empty.title'))).toBeVisible();
    },
  },
];
