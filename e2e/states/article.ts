import type { Article, ArticleListItem, Page } from '@/api/types';
import type { TranslationKey } from '@/locales/use-translation';

import { expect } from '../support/fixtures';
import { getArticleCards } from '../support/lists';

import {
  expectText,
  matchApiPath,
  pressButton,
  type ScreenState,
  type StateContext,
  waitForLayout,
} from './screen-state';

const isArticleUrl = matchApiPath(/^\/articles\/[\w-]+$/);

async function openLeadArticle({ page, launchApp }: StateContext, options = {}): Promise<void> {
  await launchApp('/', options);
  await getArticleCards(page).first().click();
}

/** Opens the newest sample article for which `predicate` holds. */
async function openMatchingArticle(
  { page, newsroom, lang, launchApp }: StateContext,
  predicate: (article: Article) => unknown,
): Promise<void> {
  const firstPage = await newsroom.getJson<Page<ArticleListItem>>(`/articles?lang=${lang}`);
  const secondPage = await newsroom.getJson<Page<ArticleListItem>>(
    `/articles?lang=${lang}&before=${firstPage.nextCursor}`,
  );
  for (const { id } of [...firstPage.items, ...secondPage.items]) {
    const article = await newsroom.getJson<Article>(`/articles/${id}`);
    if (!predicate(article)) continue;
    await launchApp(`/article/${id}`);
    return expect(page.getByRole('heading', { name: article.title })).toBeVisible();
  }
  throw new Error(`No sample article in ${lang} matches ${predicate}`);
}

function createBodyState(tagName: string, selector: string): ScreenState {
  return {
    name: `article-body-${tagName}`,
    async show(context) {
      await openMatchingArticle(context, ({ bodyHtml }) => bodyHtml.includes(`<${tagName}`));
      await waitForLayout(context.page);
      const element = context.page.getByTestId('pager').locator(selector).last();
      await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    },
  };
}

function createActionState(
  name: string,
  labelKey: TranslationKey,
  resultKey: TranslationKey,
  options = {},
): ScreenState {
  return {
    name,
    async show(context) {
      await openLeadArticle(context, options);
      await pressButton(context, labelKey);
      await expectText(context, resultKey);
    },
  };
}

function createStatusState(name: string, status: number, titleKey: TranslationKey): ScreenState {
  return {
    name,
    async show(context) {
      await context.page.route(isArticleUrl, (route) => route.fulfill({ status }));
      await context.launchApp('/article/linked-story');
      await expectText(context, titleKey);
    },
  };
}

/** Chromium has no voices here; this engine has one for each of `languages` and never finishes. */
async function installSpeechEngine({ page }: StateContext, languages: string[]): Promise<void> {
  await page.addInitScript((codes) => {
    speechSynthesis.getVoices = () =>
      codes.map((lang) => ({
        lang,
        name: lang,
        voiceURI: lang,
        default: false,
        localService: true,
      }));
    speechSynthesis.speak = () => undefined;
  }, languages);
}

export const articleStates: ScreenState[] = [
  {
    name: 'article-content',
    isMain: true,
    async show(context) {
      await openLeadArticle(context);
      await expect(
        context.page.getByRole('button', { name: context.t('article.listen.start'), exact: true }),
      ).toBeEnabled();
    },
  },
  {
    name: 'article-loading',
    async show(context) {
      await context.page.route(isArticleUrl, () => undefined);
      await openLeadArticle(context);
      await expectText(context, 'article.listen.start');
    },
  },
  createStatusState('article-offline', 503, 'article.offlineMessage'),
  createStatusState('article-expired', 404, 'article.expired.title'),
  createStatusState('article-withdrawn', 410, 'article.withdrawn.title'),
  {
    name: 'article-withdrawn-bookmark',
    async show(context) {
      await openLeadArticle(context);
      await pressButton(context, 'common.bookmark.add');
      await expectText(context, 'common.bookmark.added');
      await context.page.route(isArticleUrl, (route) => route.fulfill({ status: 410 }));
      await context.page.reload();
      await expectText(context, 'article.withdrawn.notice');
    },
  },
  {
    name: 'article-corrected',
    show: (context) => openMatchingArticle(context, (article) => article.correctionNote),
  },
  {
    name: 'article-no-image',
    show: (context) => openMatchingArticle(context, (article) => !article.imageUrl),
  },
  {
    name: 'article-excerpt',
    show: (context) => openMatchingArticle(context, (article) => article.isExcerpt),
  },
  {
    name: 'article-long-headline',
    isMain: true,
    show: (context) =>
      openMatchingArticle(
        {
          ...context,
          launchApp: (path) => context.launchApp(path, { settings: { textSizePt: 26 } }),
        },
        (article) => article.title.length > 120,
      ),
  },
  createBodyState('table', '[role=table]'),
  createBodyState('figure', 'img'),
  createBodyState('iframe', '[role=button]'),
  createBodyState('blockquote', '[role=heading]'),
  {
    ...createActionState(
      'article-text-settings',
      'common.textSettings.open',
      'common.textSettings.size',
    ),
    isMain: true,
  },
  createActionState('article-toast-no-more', 'article.previous', 'article.noMore'),
  createActionState('article-toast-bookmarked', 'common.bookmark.add', 'common.bookmark.added'),
  createActionState(
    'article-toast-image-saved',
    'article.saveImage.action',
    'article.saveImage.saved',
  ),
  createActionState(
    'article-toast-image-denied',
    'article.saveImage.action',
    'article.saveImage.denied',
    { gallery: 'denied' },
  ),
  {
    name: 'article-reading-aloud',
    async show(context) {
      await installSpeechEngine(context, ['en-IN', 'hi-IN']);
      await openLeadArticle(context);
      await pressButton(context, 'article.listen.start');
      await expectText(context, 'article.listen.speaking');
    },
  },
  {
    name: 'article-missing-voice',
    async show(context) {
      await installSpeechEngine(context, ['ta-IN']);
      await openLeadArticle(context);
      await pressButton(context, 'article.listen.start');
      await expectText(context, 'article.listen.missingVoice.message');
    },
  },
];
