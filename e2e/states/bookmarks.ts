import type { ArticleListItem, Page, VideoListItem } from '@/api/types';

import { expect } from '../support/fixtures';
import { getArticleCards } from '../support/lists';
import type { Newsroom } from '../support/newsroom';

import type { ScreenState, StateContext } from './screen-state';

const ROW_LANGUAGES = ['en', 'en', 'hi', 'hi', 'en'];

/** Returns a bookmark index with an article and a video for each row. The last row is withdrawn. */
async function createBookmarkIndex(newsroom: Newsroom) {
  const bookmarks = [];
  for (const kind of ['article', 'video']) {
    for (const [index, lang] of ROW_LANGUAGES.entries()) {
      const { items } = await newsroom.getJson<Page<ArticleListItem | VideoListItem>>(
        `/${kind}s?lang=${lang}`,
      );
      const item = items[index];
      const id = `${kind}-${index}`;
      bookmarks.push({
        id,
        kind,
        item,
        itemId: item?.id,
        createdAt: item?.publishedAt,
        isWithdrawn: index === ROW_LANGUAGES.length - 1,
        path: `bookmarks/${id}.json`,
        imageUrls: [],
      });
    }
  }
  return { version: 1, index: { bookmarks, isComplete: true } };
}

async function showContent({ page, newsroom, launchApp }: StateContext): Promise<void> {
  await launchApp('/bookmarks', {
    files: { 'bookmark-index.json': await createBookmarkIndex(newsroom) },
  });
  await expect(getArticleCards(page)).toHaveCount(ROW_LANGUAGES.length);
}

export const bookmarksStates: ScreenState[] = [
  { name: 'bookmarks-articles', isMain: true, show: showContent },
  {
    name: 'bookmarks-videos',
    async show(context) {
      await showContent(context);
      await context.page.getByRole('tab', { name: context.t('bookmarks.video.tab') }).click();
      await expect(getArticleCards(context.page)).toHaveCount(0);
    },
  },
  {
    name: 'bookmarks-swiping',
    async show(context) {
      const { page } = context;
      await showContent(context);
      const card = getArticleCards(page).nth(1);
      const y = await card.evaluate((element) => element.getBoundingClientRect().top + 40);
      // The drag starts in the margin: a browser keeps the card pressed, which a phone does not.
      await page.mouse.move(384, y);
      await page.mouse.down();
      await page.mouse.move(90, y, { steps: 12 });
    },
  },
  {
    name: 'bookmarks-undo',
    async show(context) {
      const { page, phone, t } = context;
      await showContent(context);
      await phone.swipeAcross(getArticleCards(page).nth(1), 'left');
      await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
    },
  },
  {
    name: 'bookmarks-empty',
    async show({ page, launchApp, t }) {
      await launchApp('/bookmarks');
      await expect(page.getByText(t('bookmarks.emptyTitle'))).toBeVisible();
    },
  },
];
