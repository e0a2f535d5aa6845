import { expect } from '../support/fixtures';

import { matchApiPath, type ScreenState, type StateContext } from './screen-state';

const PARTIAL_PROGRESS = { savedCount: 9, totalCount: 30 };

/** Starts a download whose requests get no reply after PARTIAL_PROGRESS. */
async function showRunningDownload({ page, launchApp, t }: StateContext): Promise<void> {
  const isArticleUrl = matchApiPath(/^\/articles\/./);
  await page.route(isArticleUrl, () => undefined);
  await page.route(isArticleUrl, (route) => route.continue(), {
    times: PARTIAL_PROGRESS.savedCount,
  });
  await launchApp('/more');
  await page.getByRole('button', { name: t('offline.download') }).click();
  await expect(page.getByText(t('offline.progress', PARTIAL_PROGRESS))).toBeVisible();
}

async function showOfflineArticles(context: StateContext): Promise<void> {
  const { page, t } = context;
  await showRunningDownload(context);
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('offline.title') }).click();
  await expect(page.getByRole('button', { name: t('offline.clear.action') })).toBeVisible();
}

export const moreStates: ScreenState[] = [
  {
    name: 'more-content',
    isMain: true,
    async show({ page, launchApp, t }) {
      await launchApp('/more');
      await expect(page.getByText(t('offline.cardTitle'))).toBeVisible();
    },
  },
  { name: 'more-download-running', show: showRunningDownload },
  {
    name: 'more-download-completed',
    async show({ page, launchApp, t }) {
      await launchApp('/more', { network: '2g' });
      await page.getByRole('button', { name: t('offline.download') }).click();
      await expect(page.getByText(t('offline.ready', { count: 30 }))).toBeVisible();
    },
  },
  {
    name: 'more-download-offline',
    async show({ page, launchApp, t }) {
      await launchApp('/more', { network: 'offline' });
      await page.getByRole('button', { name: t('offline.download') }).click();
      await expect(page.getByText(t('offline.stopped.offline'))).toBeVisible();
    },
  },
  {
    name: 'settings-content',
    isMain: true,
    async show({ page, launchApp, t }) {
      await launchApp('/settings');
      await expect(page.getByText(t('settings.imageMode.title'))).toBeVisible();
    },
  },
  {
    name: 'settings-text',
    async show({ page, launchApp, t }) {
      await launchApp('/settings');
      await page.getByRole('button', { name: t('settings.text.title') }).click();
      await expect(page.getByText(t('settings.text.previewBody'))).toBeVisible();
    },
  },
  { name: 'settings-offline-articles', show: showOfflineArticles },
  {
    name: 'settings-clear-confirmation',
    async show(context) {
      const { page, t } = context;
      await showOfflineArticles(context);
      await page.getByRole('button', { name: t('offline.clear.action') }).click();
      await expect(page.getByText(t('offline.clear.message'))).toBeVisible();
    },
  },
  {
    name: 'about-content',
    isMain: true,
    async show({ page, launchApp, t }) {
      await launchApp('/about');
      await expect(page.getByText(t('more.about.privacy.title'))).toBeVisible();
    },
  },
];
