import type { Page, VideoListItem } from '@/api/types';

import { expect } from '../support/fixtures';
import { scrollUntilVisible } from '../support/lists';
import { expectPlaybackToAdvance, trackPlayedMedia } from '../support/media';

import {
  createSkeletonState,
  expectText,
  matchApiPath,
  pressButton,
  type ScreenState,
  type StateContext,
  waitForLayout,
} from './screen-state';

type LaunchOptions = Parameters<StateContext['launchApp']>[1];

const CLIP_URLS = '**/hls/clips/**';
const isVideoUrl = matchApiPath(/^\/videos\/[^/]+$/);

function fetchFirstPage({ newsroom, lang }: StateContext): Promise<Page<VideoListItem>> {
  return newsroom.getJson(`/videos?lang=${lang}`);
}

async function showList(context: StateContext, options?: LaunchOptions): Promise<void> {
  const name = context.t('common.list.rank', { rank: 2 });
  await context.launchApp('/play', options);
  await expect(context.page.getByRole('button', { name })).toBeVisible();
}

/** Shows a list whose older page answers with `status`, or never without one. */
async function showListWithOlderPage(context: StateContext, status?: number): Promise<void> {
  const json = { ...(await fetchFirstPage(context)), nextCursor: 'older' };
  await context.page.route(matchApiPath('/videos'), async (route) => {
    if (!route.request().url().includes('before=')) await route.fulfill({ json });
    else if (status) await route.fulfill({ status });
  });
  await showList(context);
}

async function openLeadVideo(context: StateContext, options?: LaunchOptions): Promise<void> {
  const { items } = await fetchFirstPage(context);
  await showList(context, options);
  await context.page.getByText(String(items[0]?.title)).first().click();
}

async function playLeadVideo(context: StateContext): Promise<void> {
  await trackPlayedMedia(context.page);
  await openLeadVideo(context);
  await expectPlaybackToAdvance(context.page);
}

/** Pauses as a phone call would. The Pause button can hide before a click reaches it. */
async function pauseLeadVideo(context: StateContext): Promise<void> {
  const { page, t } = context;
  await playLeadVideo(context);
  await page.evaluate(() => window.lastPlayedMedia?.pause());
  await expect(page.getByRole('button', { name: t('videos.player.play') })).toBeVisible();
}

const listStates: ScreenState[] = [
  { name: 'play-content', isMain: true, show: (context) => showList(context) },
  createSkeletonState('play-skeleton', '/play', matchApiPath(/./)),
  {
    name: 'play-loading-older',
    async show(context) {
      await showListWithOlderPage(context);
      await scrollUntilVisible(context.page.getByRole('progressbar'));
    },
  },
  {
    name: 'play-older-failed',
    async show(context) {
      const { page, t } = context;
      await showListWithOlderPage(context, 503);
      await scrollUntilVisible(page.getByRole('button', { name: t('common.retry') }));
    },
  },
  {
    name: 'play-end',
    async show(context) {
      const { page, t } = context;
      await showList(context);
      await scrollUntilVisible(page.getByText(t('common.list.video.end', { dayCount: 30 })));
    },
  },
  {
    name: 'play-empty-category',
    async show(context) {
      const json = { items: [], nextCursor: null };
      await showList(context);
      await context.page.route(matchApiPath('/videos'), (route) => route.fulfill({ json }));
      await context.page.getByRole('tab').nth(2).click();
      await expectText(context, 'common.list.video.empty');
    },
  },
  {
    name: 'play-offline',
    async show(context) {
      await showList(context);
      await expect(context.page.locator('img').first()).toBeVisible();
      await waitForLayout(context.page);
      await context.phone.setNetwork('offline');
      await expect(context.page.getByRole('status')).toBeVisible();
    },
  },
  {
    name: 'play-offline-empty',
    async show(context) {
      await context.launchApp('/play', { network: 'offline' });
      await expectText(context, 'videos.offlineMessage');
    },
  },
  {
    name: 'play-image-placeholders',
    isMain: true,
    show: (context) => showList(context, { network: '2g' }),
  },
  {
    name: 'play-broken-images',
    async show(context) {
      const { page, t } = context;
      await page.route(matchApiPath(/^\/images\//), (route) => route.fulfill({ status: 404 }));
      await showList(context);
      await expect(page.getByText(t('common.image.tapToRetry')).first()).toBeVisible();
    },
  },
  {
    name: 'play-no-images',
    async show(context) {
      const { items } = await fetchFirstPage(context);
      const json = {
        items: items.map((item, index) => (index % 2 === 0 ? { ...item, thumbUrl: null } : item)),
        nextCursor: null,
      };
      await context.page.route(matchApiPath('/videos'), (route) => route.fulfill({ json }));
      await showList(context);
    },
  },
  {
    name: 'play-new-videos',
    async show(context) {
      const { page, t } = context;
      const firstPage = await fetchFirstPage(context);
      const json = { ...firstPage, items: firstPage.items.slice(1) };
      await page.route(matchApiPath('/videos'), (route) => route.fulfill({ json }), { times: 1 });
      await page.clock.install();
      await showList(context);
      await page.getByTestId('video-list').evaluate((list) => (list.scrollTop = 600));
      await expect(page.getByText(t('videos.mostWatched'))).not.toBeInViewport();
      await page.clock.fastForward('01:00');
      await expectText(context, 'common.list.video.new');
    },
  },
];

const playerStates: ScreenState[] = [
  { name: 'video-playing', show: playLeadVideo },
  { name: 'video-paused', isMain: true, show: pauseLeadVideo },
  {
    name: 'video-saved',
    async show(context) {
      await pauseLeadVideo(context);
      await pressButton(context, 'videos.save');
      await expectText(context, 'common.bookmark.added');
    },
  },
  {
    name: 'video-ended',
    async show(context) {
      const name = context.t('videos.player.replay');
      await pauseLeadVideo(context);
      await pressButton(context, 'videos.player.play');
      await expect(context.page.getByRole('button', { name })).toBeVisible({ timeout: 30_000 });
    },
  },
  {
    name: 'video-slow-network',
    isMain: true,
    async show(context) {
      await openLeadVideo(context, { network: '2g', settings: { imageMode: 'always' } });
      await expectText(context, 'videos.player.slowNetwork');
    },
  },
  createSkeletonState('video-skeleton', '/video/pending', isVideoUrl),
  {
    name: 'video-loading',
    async show(context) {
      await context.page.route(isVideoUrl, () => undefined);
      await openLeadVideo(context);
      await expectText(context, 'videos.player.loading');
    },
  },
  {
    name: 'video-buffering',
    async show(context) {
      await context.page.route(/\/hls\/clips\/.*3\.m4s/, () => undefined);
      await playLeadVideo(context);
      await expectText(context, 'videos.player.buffering');
    },
  },
  {
    name: 'video-error',
    isMain: true,
    async show(context) {
      await context.page.route(CLIP_URLS, (route) => route.fulfill({ status: 503 }));
      await openLeadVideo(context);
      await expectText(context, 'videos.player.failed');
    },
  },
  {
    name: 'video-player-offline',
    async show(context) {
      await openLeadVideo(context, { network: '2g' });
      await expectText(context, 'videos.player.slowNetwork');
      await context.phone.setNetwork('offline');
      await expectText(context, 'common.offline.title');
    },
  },
  {
    name: 'video-offline',
    async show(context) {
      await context.launchApp('/video/unsaved', { network: 'offline' });
      await expectText(context, 'videos.offlineMessage');
    },
  },
  {
    name: 'video-expired',
    async show(context) {
      await context.launchApp('/video/expired');
      await expectText(context, 'videos.expired.title');
    },
  },
  {
    name: 'video-withdrawn',
    async show(context) {
      await context.page.route(isVideoUrl, (route) => route.fulfill({ status: 410 }));
      await context.launchApp('/video/withdrawn');
      await expectText(context, 'videos.withdrawn.message');
    },
  },
  {
    name: 'video-withdrawn-bookmark',
    async show(context) {
      await openLeadVideo(context, { network: '2g' });
      await pressButton(context, 'videos.save');
      await expectText(context, 'common.bookmark.added');
      await context.page.route(isVideoUrl, (route) => route.fulfill({ status: 410 }));
      await context.page.reload();
      await expectText(context, 'videos.withdrawn.notice');
    },
  },
];

export const videosStates: ScreenState[] = [...listStates, ...playerStates];
