import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceRadio } from './device-radio';

const mockDownloadArtwork = jest.fn();

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = () => ({ uri: 'assets_images_radioartwork' });
    downloadAsync = mockDownloadArtwork;
  },
}));

const STREAM_URL = 'https://origin.example/radio.m3u8';
const METADATA = { title: 'Lokdhara Radio', artist: 'Live' };
const ARTWORK_URL = 'file:///cache/artwork.png';

function createRadio() {
  const player = {
    paused: true,
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReset().mockReturnValue(player);
  mockDownloadArtwork.mockResolvedValue({ localUri: ARTWORK_URL });
  const radio = createDeviceRadio();
  const listener = jest.fn();
  radio.subscribe(listener);
  return { radio, player, listener };
}

it('plays the URL', async () => {
  const { radio, player } = createRadio();

  await radio.load(STREAM_URL, METADATA);

  expect(player.replace).toHaveBeenCalledWith({ uri: STREAM_URL });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('enables exclusive background audio', async () => {
  await createRadio().radio.load(STREAM_URL, METADATA);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

it('activates live lock-screen controls with title and artwork', async () => {
  const { radio, player } = createRadio();

  await radio.load(STREAM_URL, METADATA);

  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { ...METADATA, artworkUrl: ARTWORK_URL },
    { isLiveStream: true },
  );
});

it('plays when the artwork cannot be copied', async () => {
  const { radio, player } = createRadio();
  mockDownloadArtwork.mockRejectedValue(new Error('ENOSPC'));

  await radio.load(STREAM_URL, METADATA);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('keeps the player and its lock-screen session on a reload', async () => {
  const { radio, player } = createRadio();
  await radio.load(STREAM_URL, METADATA);

  await radio.load(STREAM_URL, METADATA);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

it('removes the lock-screen controls and releases the player on unload', async () => {
  const { radio, player } = createRadio();
  await radio.load(STREAM_URL, METADATA);

  radio.unload();

  expect(player.clearLockScreenControls).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('does not use a player that was unloaded during activation', async () => {
  const { radio, player } = createRadio();
  const pendingLoad = radio.load(STREAM_URL, METADATA);

  radio.unload();
  await pendingLoad;

  expect(player.setActiveForLockScreen).not.toHaveBeenCalled();
  expect(player.play).not.toHaveBeenCalled();
});

it('reports an error when the audio session cannot be activated', async () => {
  const { radio, player, listener } = createRadio();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await radio.load(STREAM_URL, METADATA);

  expect(listener).toHaveBeenCalledWith('error');
});

it.each([
  ['playback', 'playing', { timeControlStatus: 'playing' }],
  ['an Android stall', 'buffering', { timeControlStatus: 'playing', isBuffering: true }],
  ['an iOS stall', 'buffering', { timeControlStatus: 'waitingToPlayAtSpecifiedRate' }],
  ['a lock-screen pause', 'paused', { timeControlStatus: 'paused', isLoaded: true }],
  ['the first Android load', 'idle', { timeControlStatus: 'paused', isBuffering: true }],
  ['a source error', 'error', { timeControlStatus: 'paused', error: 'Source error' }],
  ['the end of the playlist', 'ended', { timeControlStatus: 'paused', didJustFinish: true }],
])('reports %s as %s', async (_description, expectedState, status) => {
  const { radio, player, listener } = createRadio();
  await radio.load(STREAM_URL, METADATA);
  const [, emitStatus] = player.addListener.mock.calls[0];

  emitStatus(status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
