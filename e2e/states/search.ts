import { expect } from '../support/fixtures';
import { getArticleCards } from '../support/lists';

import { matchApiPath, type ScreenState, type StateContext } from './screen-state';

const QUERIES = { en: 'rain', hi: 'kisan' };
const RECENT_SEARCHES = {
  en: ['monsoon', 'cricket final', 'metro rail', 'weather satellite launch from Sriharikota date'],
  hi: ['मानसून', 'chunav', 'किसान योजना', 'अंतरराष्ट्रीय हॉकी प्रतियोगिता का फ़ाइनल मुकाबला'],
};

async function typeQuery({ page, launchApp }: StateContext, text: string, section = 'read') {
  await launchApp(`/search?section=${section}`);
  await page.getByRole('searchbox').fill(text);
}

async function showRecentSearches({ page, launchApp, lang, t }: StateContext): Promise<void> {
  const stores = { 'recent-searches': { article: RECENT_SEARCHES[lang], video: [] } };
  await launchApp('/search?section=read', { stores });
  await expect(page.getByRole('heading', { name: t('search.recent.title') })).toBeVisible();
}

export const searchStates: ScreenState[] = [
  {
    name: 'search-introduction',
    async show(context) {
      await typeQuery(context, '');
      await expect(context.page.getByText(context.t('search.article.introTitle'))).toBeVisible();
    },
  },
  { name: 'search-recent', isMain: true, show: showRecentSearches },
  {
    name: 'search-too-short',
    async show(context) {
      const { page, t } = context;
      await showRecentSearches(context);
      await page.getByRole('searchbox').fill('m');
      await expect(page.getByText(t('search.tooShort', { characterCount: 2 }))).toBeVisible();
    },
  },
  {
    name: 'search-loading',
    async show(context) {
      await context.page.route(matchApiPath('/search/articles'), () => undefined);
      await typeQuery(context, QUERIES[context.lang]);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'search-articles',
    isMain: true,
    async show(context) {
      await typeQuery(context, QUERIES[context.lang]);
      await expect(getArticleCards(context.page).first()).toBeVisible();
    },
  },
  {
    name: 'search-videos',
    isMain: true,
    async show(context) {
      await typeQuery(context, 'cricket', 'play');
      await expect(context.page.getByTestId('search-results')).toBeVisible();
    },
  },
  {
    name: 'search-no-results',
    async show(context) {
      await typeQuery(context, 'xylophone');
      await expect(context.page.getByText(context.t('search.noResults'))).toBeVisible();
    },
  },
  {
    name: 'search-saved-items',
    isMain: true,
    async show(context) {
      const { page, phone, lang, t } = context;
      await typeQuery(context, lang === 'hi' ? 'किसान' : QUERIES.en);
      for (const index of [0, 1]) {
        await getArticleCards(page).nth(index).click();
        await expect(page.getByRole('button', { name: t('common.share') })).toBeEnabled();
        await page.getByRole('button', { name: t('common.back'), exact: true }).click();
      }
      await phone.setNetwork('offline');
      await expect(page.getByText(t('search.savedEnd'), { exact: true })).toBeVisible();
    },
  },
  {
    name: 'search-saved-items-empty',
    async show({ page, launchApp, lang, t }) {
      await launchApp('/search?section=read', { network: 'offline' });
      await page.getByRole('searchbox').fill(QUERIES[lang]);
      await expect(page.getByText(t('search.noResults'))).toBeVisible();
    },
  },
];
