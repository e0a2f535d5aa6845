import { act, render } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { createRef } from 'react';

import { DeviceVideoPlayer } from './device-video-player';
import type { VideoPlayerHandle } from './playback-services';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));

const STREAM_URL = 'https://origin.example/clip.m3u8';

function renderPlayer() {
  const listeners: Record<string, (payload?: object) => void> = {};
  const player = {
    currentTime: 0,
    duration: 90,
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      listeners[eventName] = listener;
      return { remove: jest.fn() };
    },
  };
  jest.mocked(useVideoPlayer).mockReturnValue(player);
  const ref = createRef<VideoPlayerHandle>();
  const onStatusChange = jest.fn();
  render(<DeviceVideoPlayer ref={ref} onStatusChange={onStatusChange} />);
  return {
    player,
    handle: ref.current!,
    emitEvent: (eventName: string, payload?: object) => listeners[eventName]?.(payload),
    getStatus: () => onStatusChange.mock.lastCall[0],
    listStates: () => onStatusChange.mock.calls.map(([status]) => status.state),
  };
}

async function renderPlayingPlayer() {
  const view = renderPlayer();
  await act(async () => view.handle.load(STREAM_URL));
  view.emitEvent('statusChange', { status: 'readyToPlay' });
  view.emitEvent('playingChange', { isPlaying: true });
  return view;
}

function getViewProps() {
  return (VideoView as unknown as jest.Mock).mock.lastCall[0];
}

it('loads the URL and plays from the start position', async () => {
  const { handle, player } = renderPlayer();

  await act(async () => handle.load(STREAM_URL, 42));

  expect(player.replaceAsync).toHaveBeenCalledWith({ uri: STREAM_URL });
  expect(player.currentTime).toBe(42);
  expect(player.play).toHaveBeenCalledTimes(1);
});

it.each(['pause', 'unload'] as const)('does not play after %s during a load', async (command) => {
  const { handle, player } = renderPlayer();

  await act(async () => {
    handle.load(STREAM_URL);
    handle[command]();
  });

  expect(player.play).not.toHaveBeenCalled();
});

it('reports no pause between loading and playing', async () => {
  const { listStates } = await renderPlayingPlayer();

  expect(listStates()).toEqual(['buffering', 'playing']);
});

it('reports a stall as buffering', async () => {
  const { emitEvent, getStatus } = await renderPlayingPlayer();

  emitEvent('statusChange', { status: 'loading' });
  emitEvent('playingChange', { isPlaying: false });

  expect(getStatus().state).toBe('buffering');
});

it.each([
  ['paused', 'playingChange', { isPlaying: false }],
  ['error', 'statusChange', { status: 'error' }],
  ['ended', 'playToEnd', {}],
])('reports %s after %s %j', async (expectedState, eventName, payload) => {
  const { emitEvent, getStatus } = await renderPlayingPlayer();

  emitEvent(eventName, payload);

  expect(getStatus().state).toBe(expectedState);
});

it('reports the position and the duration', async () => {
  const { emitEvent, getStatus } = await renderPlayingPlayer();

  emitEvent('timeUpdate', { currentTime: 12 });

  expect(getStatus()).toMatchObject({ positionSec: 12, durationSec: 90 });
});

it('reports no progress while the position is unchanged', async () => {
  const { emitEvent, listStates } = await renderPlayingPlayer();
  emitEvent('timeUpdate', { currentTime: 12 });
  const expectedStates = listStates();

  emitEvent('timeUpdate', { currentTime: 12 });

  expect(listStates()).toEqual(expectedStates);
});

it('reports an error when replaceAsync rejects', async () => {
  const { handle, player, getStatus } = renderPlayer();
  player.replaceAsync.mockRejectedValue(new Error('Failed to load the player item'));

  await act(async () => handle.load(STREAM_URL));

  expect(getStatus().state).toBe('error');
});

it('requests landscape fullscreen', () => {
  renderPlayer();

  expect(getViewProps().fullscreenOptions).toEqual({ enable: true, orientation: 'landscape' });
});

it('reports entering fullscreen', () => {
  const { getStatus } = renderPlayer();

  getViewProps().onFullscreenEnter();

  expect(getStatus().isFullscreen).toBe(true);
});
