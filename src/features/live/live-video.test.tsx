import { act, screen } from '@testing-library/react-native';

import {
  LOWEST_RADIO_URL,
  LOWEST_VIDEO_URL,
  renderLiveTab,
  VIDEO_STREAM,
} from '@/dev/testing/live-app';
import { advanceTime, setAppState } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';

async function startVideo() {
  const app = await renderLiveTab();
  await pressControl('Watch live');
  return app;
}

async function emitStates(video, states) {
  for (const state of states) {
    act(() => video.emitStatus({ state }));
    await advanceTime(2000);
  }
}

it('connects to the lowest variant', async () => {
  const { video } = await startVideo();

  expect(video.url).toBe(LOWEST_VIDEO_URL);
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

it('changes to the adaptive playlist after 10 s of playback', async () => {
  const { video } = await startVideo();

  await emitStates(video, Array(6).fill('playing'));

  expect(video.loadedUrls).toEqual([LOWEST_VIDEO_URL, VIDEO_STREAM.url]);
});

it('shows the buffering state', async () => {
  const { video } = await startVideo();

  await emitStates(video, ['playing', 'buffering']);

  expect(screen.getByText('Buffering…')).toBeOnTheScreen();
});

it('shows the error state after three stall timeouts', async () => {
  await startVideo();

  await advanceTime(65_000);

  expect(screen.getByText('Stream unavailable, retry')).toBeOnTheScreen();
});

it('loads the stream again on Retry', async () => {
  const { video } = await startVideo();
  await emitStates(video, ['error', 'error', 'error']);

  await pressControl('Retry');

  expect(video.url).toBe(LOWEST_VIDEO_URL);
});

it('exits fullscreen to show the error state', async () => {
  const { video } = await startVideo();
  await pressControl('Full screen');

  await emitStates(video, ['error', 'error', 'error']);

  expect(video.status.isFullscreen).toBe(false);
});

it('shows the offline state instead of an error while disconnected', async () => {
  const { services } = await startVideo();

  await services.network.setConnection('offline');
  await advanceTime(120_000);

  expect(screen.getByText('Resumes when you’re back online')).toBeOnTheScreen();
});

it('does not cover video that plays from its buffer while disconnected', async () => {
  const { services, video } = await startVideo();
  await services.network.setConnection('offline');

  await emitStates(video, ['playing']);

  expect(screen.queryByText('Resumes when you’re back online')).not.toBeOnTheScreen();
});

it.each([
  ['Pause is pressed', () => pressControl('Pause live TV')],
  ['another tab opens', () => pressControl('Read', 'tab')],
  ['the app moves to the background', () => setAppState('background')],
  ['the radio starts', () => pressControl('Listen live')],
])('unloads the stream when %s', async (_description, performAction) => {
  const { video } = await startVideo();

  await performAction();

  expect(video.url).toBeNull();
});

it('keeps playing when Android fullscreen moves the app to the background', async () => {
  const { video } = await startVideo();

  await pressControl('Full screen');
  await setAppState('background');

  expect(video.url).toBe(LOWEST_VIDEO_URL);
});

describe('audio offer', () => {
  it('is absent on a fast network', async () => {
    await startVideo();

    expect(screen.queryByText('Switch to audio')).not.toBeOnTheScreen();
  });

  it('appears after two stalls', async () => {
    const { video } = await startVideo();

    await emitStates(video, ['playing', 'buffering', 'playing', 'buffering']);

    expect(screen.getByText(/The video keeps stopping/)).toBeOnTheScreen();
  });

  it('replaces the video with the radio on 2G', async () => {
    const { services, video, radio } = await startVideo();
    await services.network.setConnection('2g');

    await pressControl('Switch to audio');

    expect([video.url, radio.url]).toEqual([null, LOWEST_RADIO_URL]);
  });
});
