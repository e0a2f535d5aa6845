import type { ArticleListItem, Page } from '@/api/types';

import { expect } from '../support/fixtures';
import { getArticleCards } from '../support/lists';

import { matchApiPath, type ScreenState } from './screen-state';

const FIRST_LAUNCH_STORES = { 'alert-explanation': null };

export const alertsStates: ScreenState[] = [
  {
    name: 'alerts-explanation',
    isMain: true,
    async show({ page, launchApp, t }) {
      await launchApp('/', { stores: FIRST_LAUNCH_STORES });
      await expect(page.getByText(t('alerts.explanation.title'))).toBeVisible();
    },
  },
  {
    name: 'alerts-explanation-denied',
    async show({ page, launchApp, t }) {
      await launchApp('/', { stores: FIRST_LAUNCH_STORES, notifications: 'denied' });
      await page.getByRole('button', { name: t('alerts.explanation.enable') }).click();
      await expect(page.getByText(t('alerts.blocked.title'))).toBeVisible();
    },
  },
  {
    name: 'alerts-banner',
    isMain: true,
    async show({ page, newsroom, launchApp, lang, t }) {
      const { items } = await newsroom.getJson<Page<ArticleListItem>>(`/articles?lang=${lang}`);
      const alert = { id: 'banner', articleId: items[5]?.id, lang, title: items[5]?.title };
      await page.route(matchApiPath('/alerts'), (route) =>
        route.fulfill({ json: [{ ...alert, publishedAt: new Date().toISOString() }] }),
      );
      await launchApp('/', { settings: { notificationsOn: true } });
      await expect(getArticleCards(page).first()).toBeVisible();
      await expect(page.getByRole('button', { name: t('alerts.dismiss') })).toBeVisible();
    },
  },
];
