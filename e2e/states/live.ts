import { STAND_IN_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { getArticleCards } from '../support/lists';
import { expectPlaybackToAdvance, trackPlayedMedia } from '../support/media';

import {
  createSkeletonState,
  expectText,
  matchApiPath,
  pressButton,
  type ScreenState,
  type StateContext,
} from './screen-state';

type CardName = 'video' | 'radio';

async function startStream(context: StateContext, cardName: CardName): Promise<void> {
  await context.launchApp('/live');
  await pressButton(context, `live.${cardName}.title`);
}

async function playStream(context: StateContext, cardName: CardName): Promise<void> {
  await trackPlayedMedia(context.page);
  await startStream(context, cardName);
  await expectPlaybackToAdvance(context.page);
}

function createStreamStates(cardName: CardName): ScreenState[] {
  return [
    {
      name: `live-${cardName}-loading`,
      async show(context) {
        await context.page.route('**/lowest.m3u8', () => undefined);
        await startStream(context, cardName);
        await expectText(context, 'live.status.loading');
      },
    },
    {
      name: `live-${cardName}-playing`,
      isMain: true,
      show: (context) => playStream(context, cardName),
    },
    {
      name: `live-${cardName}-buffering`,
      async show(context) {
        await context.page.route('**/master.m3u8', () => undefined);
        await startStream(context, cardName);
        await context.page.waitForRequest('**/master.m3u8');
        await expectText(context, 'live.status.buffering');
      },
    },
    {
      name: `live-${cardName}-error`,
      isMain: true,
      async show(context) {
        await context.newsroom.setFault({ pathPrefix: '/hls/live', status: 503 }, STAND_IN_URL);
        await startStream(context, cardName);
        await expectText(context, 'live.status.error');
      },
    },
    {
      name: `live-${cardName}-offline`,
      async show(context) {
        await playStream(context, cardName);
        await context.phone.setNetwork('offline');
        await expectText(context, 'live.status.offline');
      },
    },
  ];
}

export const liveStates: ScreenState[] = [
  {
    name: 'live-idle',
    isMain: true,
    async show(context) {
      await context.launchApp('/live');
      await expectText(context, 'live.video.title');
    },
  },
  ...createStreamStates('video'),
  ...createStreamStates('radio'),
  createSkeletonState('live-skeleton', '/live', matchApiPath('/config')),
  {
    name: 'live-offline',
    async show(context) {
      await context.launchApp('/live', { network: 'offline' });
      await expectText(context, 'live.offlineMessage');
    },
  },
  {
    name: 'live-not-configured',
    async show(context) {
      await context.page.route(matchApiPath('/config'), (route) => route.fulfill({ json: [] }));
      await context.launchApp('/live');
      await expectText(context, 'live.notConfigured.title');
    },
  },
  {
    name: 'live-slow-network',
    isMain: true,
    async show(context) {
      await context.launchApp('/live', { network: '2g' });
      await expectText(context, 'live.audioOffer.slowNetwork');
    },
  },
  {
    name: 'live-sleep-timer',
    async show(context) {
      const { page, t } = context;
      const option = page.getByRole('radio', {
        name: t('live.sleepTimer.duration', { minuteCount: 30 }),
      });
      await playStream(context, 'radio');
      await pressButton(context, 'live.sleepTimer.title');
      await option.click();
      await expect(option).toBeHidden();
    },
  },
  {
    name: 'live-sleep-timer-sheet',
    async show(context) {
      await context.launchApp('/live');
      await pressButton(context, 'live.sleepTimer.title');
      await expect(context.page.getByRole('radiogroup')).toBeVisible();
    },
  },
  {
    name: 'live-mini-player',
    isMain: true,
    async show(context) {
      await playStream(context, 'radio');
      await context.page.getByRole('tab', { name: context.t('common.tabs.read') }).click();
      await expect(getArticleCards(context.page).first()).toBeVisible();
    },
  },
];
