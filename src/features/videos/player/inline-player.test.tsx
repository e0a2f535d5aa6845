import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createVideo } from '@/dev/testing/factories';
import { advanceTime, renderApp, setAppState } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createVideoServices, simulatePlayback } from '@/dev/testing/video-app';
import { requestAudioFocus } from '@/stores/audio-focus';

const initialUrl = '/video/v1';
const STREAM_URL = 'https://streams.example/v1.m3u8';

let server, services, player;

beforeEach(() => {
  ({ server, services, player } = createVideoServices());
});

async function renderPlayingVideo() {
  await renderApp({ services, initialUrl });
  await simulatePlayback(player, 20);
}

function emitStatus(change) {
  act(() => player.emitStatus(change));
}

describe('starting', () => {
  it('loads the stream by itself on a fast network', async () => {
    await renderApp({ services, initialUrl });

    expect(player.loadedUrls).toEqual([STREAM_URL]);
    expect(screen.getByText('Loading video…')).toBeOnTheScreen();
  });

  it('loads nothing on a slow network', async () => {
    await services.network.setConnection('2g');

    await renderApp({ services, initialUrl });

    expect(player.loadedUrls).toEqual([]);
    expect(screen.getByText('Slow connection · Tap to play')).toBeOnTheScreen();
  });

  it('loads on a slow network when Play is pressed', async () => {
    await services.network.setConnection('2g');
    await renderApp({ services, initialUrl });

    await pressControl('Play video');

    expect(player.loadedUrls).toEqual([STREAM_URL]);
  });

  it('loads nothing when the video arrives while the app is in the background', async () => {
    server.setResponse('/videos/v1', { body: createVideo(), delayMs: 2_000 });
    await renderApp({ services, initialUrl });
    await setAppState('background');

    await advanceTime(2_000);

    expect(player.loadedUrls).toEqual([]);
    expect(screen.getByText('Tap to play')).toBeOnTheScreen();
  });

  it('silences the source that holds the audio focus', async () => {
    const stopRadio = jest.fn();
    requestAudioFocus('radio', stopRadio);

    await renderApp({ services, initialUrl });

    expect(stopRadio).toHaveBeenCalledTimes(1);
  });
});

describe('controls', () => {
  beforeEach(renderPlayingVideo);

  it('pauses', async () => {
    await pressControl('Pause video');

    expect(player.status.state).toBe('paused');
  });

  it('resumes without loading again', async () => {
    await pressControl('Pause video');

    await pressControl('Play video');

    expect(player.status.state).toBe('playing');
    expect(player.loadedUrls).toHaveLength(1);
  });

  it('replays from the start after the end', async () => {
    emitStatus({ state: 'ended' });

    await pressControl('Watch again');

    expect(player.status).toMatchObject({ state: 'playing', positionSec: 0 });
  });

  it('hide after 3 s of playback', async () => {
    await advanceTime(3_000);

    expect(screen.queryByRole('button', { name: 'Pause video' })).not.toBeOnTheScreen();
  });

  it('return when the picture is pressed', async () => {
    await advanceTime(3_000);

    await pressControl('Show player controls');

    expect(screen.getByRole('button', { name: 'Pause video' })).toBeOnTheScreen();
  });

  it('return when the system pauses the video', async () => {
    await advanceTime(3_000);

    emitStatus({ state: 'paused' });

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });

  it.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('stay once %s has opened them', async (_, eventName) => {
    await advanceTime(3_000);
    fireEvent(screen.getByRole('button', { name: 'Show player controls' }), eventName, {
      nativeEvent: { actionName: 'activate' },
    });

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Pause video' })).toBeOnTheScreen();
  });
});

describe('seeking', () => {
  beforeEach(renderPlayingVideo);

  const getSlider = () => screen.getByTestId('seek-slider', { includeHiddenElements: true });

  function dragSliderTo(positionSec) {
    fireEvent(getSlider(), 'slidingStart');
    fireEvent(getSlider(), 'valueChange', positionSec);
  }

  it.each([
    ['Back 10 seconds', 20, 10],
    ['Back 10 seconds', 4, 0],
    ['Forward 10 seconds', 20, 30],
    ['Forward 10 seconds', 190, 192],
  ])('%s moves from %d s to %d s', async (name, positionSec, expected) => {
    emitStatus({ positionSec });

    await pressControl(name);

    expect(player.status.positionSec).toBe(expected);
  });

  it('shows the target time during a drag, without seeking', () => {
    dragSliderTo(64);

    expect(screen.getByText('1:04')).toBeOnTheScreen();
    expect(player.status.positionSec).toBe(20);
  });

  it('seeks when a drag ends, however long it took', async () => {
    dragSliderTo(64);
    await advanceTime(5_000);

    fireEvent(getSlider(), 'slidingComplete', 64);

    expect(player.status.positionSec).toBe(64);
  });

  it('steps by 10 s for a screen reader', () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '30 seconds of 3 minutes 12 seconds',
    });
  });

  it("prefers the stream's duration to the published one", () => {
    emitStatus({ durationSec: 240 });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ max: 240 });
  });
});

describe('fullscreen', () => {
  beforeEach(async () => {
    await renderPlayingVideo();
    await pressControl('Full screen');
  });

  it('keeps playing when Android reports the app as in the background', async () => {
    await setAppState('background');

    expect(player.status).toMatchObject({ state: 'playing', isFullscreen: true });
  });

  it.each(['ended', 'error'])('closes when the state becomes %s', (state) => {
    emitStatus({ state });

    expect(player.status.isFullscreen).toBe(false);
  });
});

describe('leaving', () => {
  beforeEach(renderPlayingVideo);

  it('pauses in the background, and stays paused on return', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(player.status.state).toBe('paused');
  });

  it('pauses when another screen covers it', async () => {
    act(() => router.push('/article/a1'));
    await advanceTime(0);

    expect(player.status.state).toBe('paused');
  });

  it('pauses when another source takes the audio focus', () => {
    act(() => requestAudioFocus('radio', jest.fn()));

    expect(player.status.state).toBe('paused');
  });

  it('releases the player on Back', async () => {
    await pressControl('Back');

    expect(player.url).toBeNull();
  });
});

describe('failures', () => {
  beforeEach(renderPlayingVideo);

  it('keeps Pause available while buffering', () => {
    emitStatus({ state: 'buffering' });

    expect(screen.getByText('Buffering…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause video' })).toBeOnTheScreen();
  });

  it('explains a player error', () => {
    emitStatus({ state: 'error' });

    expect(screen.getByText('Couldn’t play this video')).toBeOnTheScreen();
  });

  it('reloads at the same position on Retry', async () => {
    emitStatus({ state: 'error' });

    await pressControl('Retry');

    expect(player.status).toMatchObject({ state: 'buffering', positionSec: 20 });
  });

  it('offers Retry after a 20 s stall', async () => {
    emitStatus({ state: 'buffering' });
    await advanceTime(20_000);

    await pressControl('Retry');

    expect(player.loadedUrls).toHaveLength(2);
    expect(screen.getByText('Loading video…')).toBeOnTheScreen();
  });

  it('keeps playing from its buffer while offline', async () => {
    await services.network.setConnection('offline');

    expect(screen.getByRole('button', { name: 'Pause video' })).toBeOnTheScreen();
  });

  it('shows the offline state once the buffer is empty', async () => {
    await services.network.setConnection('offline');

    emitStatus({ state: 'buffering' });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it.each([
    ['4g', 'buffering'],
    ['2g', 'error'],
  ])(
    'after an offline failure, reconnecting on %s gives the state %s',
    async (network, expected) => {
      await services.network.setConnection('offline');
      emitStatus({ state: 'error' });

      await services.network.setConnection(network);

      expect(player.status).toMatchObject({ state: expected, positionSec: 20 });
    },
  );
});
