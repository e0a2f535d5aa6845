import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/dev/testing/factories';
import { LOWEST_RADIO_URL, renderLiveTab } from '@/dev/testing/live-app';
import { advanceTime, setAppState } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { formatTime } from '@/locales/format-time';
import { requestAudioFocus } from '@/stores/audio-focus';
import { spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';

async function startRadio() {
  const app = await renderLiveTab();
  const emitState = (state) => act(() => app.radio.emitState(state));
  await pressControl('Listen live');
  emitState('playing');
  return { ...app, emitState };
}

async function selectSleepTimer(name) {
  await pressControl('Sleep timer');
  await pressControl(name, 'radio');
}

/** Advances the clock without running any timer, as on a locked Android phone. */
function advanceClockOnly(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

it('plays the lowest variant with its title on the lock screen', async () => {
  const { radio } = await startRadio();

  expect(radio).toMatchObject({ url: LOWEST_RADIO_URL, metadata: { title: 'Lokdhara Radio' } });
  expect(screen.getByText('Lokdhara Radio · Playing')).toBeOnTheScreen();
});

it('reloads at the live edge after a pause of 2 minutes', async () => {
  const { radio } = await startRadio();
  await pressControl('Pause radio');
  await advanceTime(2 * MINUTE_MS);

  await pressControl('Listen live');

  expect(radio.loadedUrls).toEqual([LOWEST_RADIO_URL, LOWEST_RADIO_URL]);
});

it('loads the stream again on Retry after three stall timeouts', async () => {
  const { radio } = await startRadio();
  await advanceTime(65_000);
  expect(screen.getByText('Stream unavailable, retry')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(radio.url).toBe(LOWEST_RADIO_URL);
});

it('stops when speech requests the audio focus', async () => {
  const { radio } = await startRadio();

  act(() => requestAudioFocus('speech', jest.fn()));

  expect(radio.url).toBeNull();
});

it('shows the time at which the sleep timer ends', async () => {
  await startRadio();

  await selectSleepTimer('30 minutes');

  const expectedTime = formatTime(Date.now() + 30 * MINUTE_MS, 'en');
  expect(screen.getByText(`Stops at ${expectedTime}`)).toBeOnTheScreen();
});

describe('mini-player', () => {
  it('is absent on the Live tab', async () => {
    await startRadio();

    expect(screen.queryByRole('button', { name: 'Close radio' })).not.toBeOnTheScreen();
  });

  it('opens the Live tab', async () => {
    await startRadio();
    await pressControl('Read', 'tab');

    await pressControl(/Lokdhara Radio/);

    expect(screen.getByText('Lokdhara Radio · Playing')).toBeOnTheScreen();
  });

  it('stays visible after a pause', async () => {
    await startRadio();
    await pressControl('Read', 'tab');

    await pressControl('Pause radio');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('stops the radio and disappears when closed', async () => {
    const { radio } = await startRadio();
    await pressControl('Read', 'tab');

    await pressControl('Close radio');

    expect(radio.url).toBeNull();
    expect(screen.queryByText('Lokdhara Radio')).not.toBeOnTheScreen();
  });
});

describe('a toast', () => {
  const MINI_PLAYER_HEIGHT = 56;
  const DEFAULT_BOTTOM = TAB_BAR_HEIGHT + spacing.md;

  async function showMiniPlayer() {
    await startRadio();
    await pressControl('Read', 'tab');
    fireEvent(screen.getByText('Lokdhara Radio'), 'layout', {
      nativeEvent: { layout: { height: MINI_PLAYER_HEIGHT } },
    });
  }

  it('is drawn above the mini-player', async () => {
    await showMiniPlayer();

    expect(screen.getByTestId('toast-host')).toHaveStyle({
      bottom: DEFAULT_BOTTOM + MINI_PLAYER_HEIGHT,
    });
  });

  it('returns to the tab bar when the mini-player is closed', async () => {
    await showMiniPlayer();

    await pressControl('Close radio');

    expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: DEFAULT_BOTTOM });
  });
});

describe('on a locked phone with timers frozen', () => {
  async function startRadioAndLock() {
    const app = await startRadio();
    await setAppState('background');
    return app;
  }

  it('keeps playing', async () => {
    const { radio } = await startRadioAndLock();

    expect(radio.url).toBe(LOWEST_RADIO_URL);
  });

  it('shows a lock-screen pause in the app and keeps the lock-screen controls', async () => {
    const { radio, emitState } = await startRadioAndLock();

    emitState('paused');
    await setAppState('active');
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Listen live' })).toBeOnTheScreen();
    expect(radio).toMatchObject({ url: LOWEST_RADIO_URL, loadedUrls: [LOWEST_RADIO_URL] });
  });

  it('reloads at the live edge when resumed from the lock screen', async () => {
    const { radio, emitState } = await startRadioAndLock();
    emitState('paused');
    advanceClockOnly(2 * MINUTE_MS);

    emitState('playing');

    expect(radio.loadedUrls).toHaveLength(2);
  });

  it('reconnects after 5 minutes offline', async () => {
    const { services, radio, emitState } = await startRadioAndLock();
    await services.network.setConnection('offline');
    emitState('error');
    advanceClockOnly(5 * MINUTE_MS);

    await services.network.setConnection('4g');

    expect(radio.loadedUrls).toHaveLength(2);
  });

  it('does not add failures on Wi-Fi to those on mobile data', async () => {
    const { services, radio, emitState } = await startRadioAndLock();
    emitState('error');
    emitState('error');

    await services.network.setConnection('4g');
    emitState('error');

    expect(radio.url).toBe(LOWEST_RADIO_URL);
  });

  it.each([15, 30, 60])('stops after a sleep timer of %d minutes', async (minuteCount) => {
    const { radio, emitState } = await startRadio();
    await selectSleepTimer(`${minuteCount} minutes`);
    await setAppState('background');

    advanceClockOnly((minuteCount - 1) * MINUTE_MS);
    emitState('playing');
    expect(radio.url).not.toBeNull();

    advanceClockOnly(MINUTE_MS);
    emitState('playing');
    expect(radio.url).toBeNull();
  });
});
