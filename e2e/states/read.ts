import type { ArticleListItem, Page } from '@/api/types';

import { expect } from '../support/fixtures';
import { getArticleCards, scrollUntilVisible } from '../support/lists';

import {
  createSkeletonState,
  matchApiPath,
  type ScreenState,
  type StateContext,
} from './screen-state';

const isOlderPageUrl = (url: URL) => url.searchParams.has('before');

async function showContent({ page, launchApp }: StateContext): Promise<void> {
  await launchApp('/');
  await expect(getArticleCards(page).first()).toBeVisible();
}

export const readStates: ScreenState[] = [
  { name: 'read-content', isMain: true, show: showContent },
  createSkeletonState('read-skeleton', '/', matchApiPath(/./)),
  {
    name: 'read-loading-older',
    async show(context) {
      await context.page.route(isOlderPageUrl, () => undefined);
      await showContent(context);
      await scrollUntilVisible(context.page.getByRole('progressbar'));
    },
  },
  {
    name: 'read-older-failed',
    async show(context) {
      await context.page.route(isOlderPageUrl, (route) => route.fulfill({ status: 503 }));
      await showContent(context);
      await scrollUntilVisible(
        context.page.getByRole('button', { name: context.t('common.retry') }),
      );
    },
  },
  {
    name: 'read-end',
    async show(context) {
      await showContent(context);
      await scrollUntilVisible(
        context.page.getByText(context.t('common.list.article.end', { dayCount: 15 })),
      );
    },
  },
  {
    name: 'read-empty-category',
    async show(context) {
      const { page, t } = context;
      await showContent(context);
      await page.route(matchApiPath('/articles'), (route) =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      );
      await page.getByRole('tab').nth(2).click();
      await expect(page.getByText(t('common.list.article.empty'))).toBeVisible();
    },
  },
  {
    name: 'read-offline',
    isMain: true,
    async show(context) {
      const { page, phone, t } = context;
      await showContent(context);
      for (const index of [0, 1, 2]) {
        await getArticleCards(page).nth(index).click();
        await expect(page.getByRole('button', { name: t('common.share') })).toBeEnabled();
        await page.getByRole('button', { name: t('common.back'), exact: true }).click();
      }
      await phone.setNetwork('offline');
      await expect(page.getByText(t('read.offlineEnd'))).toBeVisible();
    },
  },
  {
    name: 'read-offline-empty',
    async show({ page, launchApp, t }) {
      await launchApp('/', { network: 'offline' });
      await expect(page.getByText(t('read.offlineEmpty.title'))).toBeVisible();
    },
  },
  {
    name: 'read-image-placeholders',
    isMain: true,
    async show({ page, launchApp, t }) {
      await launchApp('/', { network: '2g' });
      await expect(page.getByText(t('common.image.tapToLoad')).first()).toBeVisible();
    },
  },
  {
    name: 'read-broken-images',
    async show({ page, launchApp, t }) {
      await page.route(matchApiPath(/^\/images\//), (route) => route.fulfill({ status: 404 }));
      await launchApp('/');
      await expect(page.getByText(t('common.image.tapToRetry')).first()).toBeVisible();
    },
  },
  {
    name: 'read-no-images',
    async show(context) {
      const { items } = await context.newsroom.getJson<Page<ArticleListItem>>(
        `/articles?lang=${context.lang}`,
      );
      const json = {
        items: items.map((item, index) => (index % 2 === 0 ? { ...item, imageUrl: null } : item)),
        nextCursor: null,
      };
      await context.page.route(matchApiPath('/articles'), (route) => route.fulfill({ json }));
      await showContent(context);
    },
  },
  {
    name: 'read-new-stories',
    async show(context) {
      const { page, newsroom, lang, t } = context;
      const firstPage = await newsroom.getJson<Page<ArticleListItem>>(`/articles?lang=${lang}`);
      const json = { ...firstPage, items: firstPage.items.slice(1) };
      await page.route(matchApiPath('/articles'), (route) => route.fulfill({ json }), { times: 1 });
      await page.clock.install();
      await showContent(context);
      await page.getByTestId('article-list').evaluate((list) => (list.scrollTop = 600));
      await expect(page.getByText(t('read.mostRead'))).not.toBeInViewport();
      await page.clock.fastForward('01:00');
      await expect(page.getByRole('button', { name: t('common.list.article.new') })).toBeVisible();
    },
  },
];
