import {
  ADAPTIVE_RETRY_DELAY_MS,
  hasRepeatedStalls,
  IDLE_LIVE_STREAM,
  type LiveStreamContext,
  type LiveStreamEvent,
  reduceLiveStream,
  STABLE_PLAYBACK_MS,
} from './live-stream';
import type { PlayerState } from './player-state';

const MINUTE_MS = 60_000;

/** Drives the reducer with a simulated clock. Ticks are sent only while timers run. */
function startStream(overrides: Partial<LiveStreamContext> = {}) {
  const context = { now: 0, isOnline: true, isSlow: false, areTimersRunning: true, ...overrides };
  const stream = {
    state: IDLE_LIVE_STREAM,
    commands: [] as string[],
    dispatch(event: LiveStreamEvent) {
      const { state, command } = reduceLiveStream(stream.state, event, context);
      stream.state = state;
      if (command) stream.commands.push(command === 'load' ? `load ${state.playlist}` : command);
    },
    emitState(playerState: PlayerState) {
      stream.dispatch({ type: 'playerState', playerState });
    },
    advanceTime(durationMs: number, playerState?: PlayerState) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
        context.now += 1000;
        if (playerState) stream.emitState(playerState);
        if (context.areTimersRunning) stream.dispatch({ type: 'tick' });
      }
    },
    playFor(durationMs: number) {
      stream.emitState('playing');
      stream.advanceTime(durationMs, 'playing');
    },
    failAndRetry() {
      stream.emitState('error');
      stream.advanceTime(2000);
    },
    setOnline(isOnline: boolean) {
      context.isOnline = isOnline;
      stream.dispatch({ type: 'connectionChange' });
    },
  };
  stream.dispatch({ type: 'start' });
  return stream;
}

describe('variant selection', () => {
  it('starts by loading the lowest variant', () => {
    const stream = startStream();

    expect(stream.state.status).toBe('loading');
    expect(stream.commands).toEqual(['load lowest']);
  });

  it('loads the adaptive playlist once after stable playback', () => {
    const stream = startStream();

    stream.playFor(MINUTE_MS);

    expect(stream.commands).toEqual(['load lowest', 'load adaptive']);
  });

  it('stays on the lowest variant on a slow network', () => {
    const stream = startStream({ isSlow: true });

    stream.playFor(MINUTE_MS);

    expect(stream.commands).toEqual(['load lowest']);
  });

  it('restarts the stability period after buffering', () => {
    const stream = startStream();
    stream.playFor(STABLE_PLAYBACK_MS - 1000);

    stream.emitState('buffering');
    stream.playFor(STABLE_PLAYBACK_MS - 1000);

    expect(stream.commands).toEqual(['load lowest']);
  });

  it('stays on the lowest variant for 5 minutes after the adaptive playlist fails', () => {
    const stream = startStream();
    stream.playFor(STABLE_PLAYBACK_MS);
    stream.failAndRetry();

    stream.playFor(ADAPTIVE_RETRY_DELAY_MS - 1000);
    expect(stream.state.playlist).toBe('lowest');

    stream.playFor(1000);
    expect(stream.state.playlist).toBe('adaptive');
  });
});

describe('failures', () => {
  it('doubles the retry delay after the second failure', () => {
    const stream = startStream();

    stream.emitState('error');
    expect(stream.state.retryAt).toBe(1000);

    stream.advanceTime(1000);
    stream.emitState('error');
    expect(stream.state.retryAt).toBe(3000);
  });

  it('enters the error state and unloads on the third consecutive failure', () => {
    const stream = startStream();

    stream.failAndRetry();
    stream.failAndRetry();
    stream.failAndRetry();

    expect(stream.state.status).toBe('error');
    expect(stream.commands).toEqual(['load lowest', 'load lowest', 'load lowest', 'unload']);
  });

  it('counts repeated errors of one load as one failure', () => {
    const stream = startStream();

    stream.emitState('error');
    stream.emitState('error');

    expect(stream.state.failureCount).toBe(1);
  });

  it('counts 20 s without progress as a failure', () => {
    const stream = startStream();
    stream.emitState('playing');

    stream.advanceTime(19_000);
    expect(stream.state).toMatchObject({ status: 'buffering', failureCount: 0 });

    stream.advanceTime(1000);
    expect(stream.state.failureCount).toBe(1);
  });

  it('counts the end of a live playlist as a failure', () => {
    const stream = startStream();

    stream.emitState('ended');

    expect(stream.state.failureCount).toBe(1);
  });

  it.each([
    { playingMs: STABLE_PLAYBACK_MS - 1000, expected: 2 },
    { playingMs: STABLE_PLAYBACK_MS, expected: 0 },
  ])('has $expected of 2 failures after playing $playingMs ms', ({ playingMs, expected }) => {
    const stream = startStream();
    stream.failAndRetry();
    stream.failAndRetry();

    stream.playFor(playingMs);

    expect(stream.state.failureCount).toBe(expected);
  });

  it('resets the failure count when started from the error state', () => {
    const stream = startStream();
    stream.advanceTime(2 * MINUTE_MS);

    stream.dispatch({ type: 'start' });

    expect(stream.state).toMatchObject({ status: 'loading', failureCount: 0 });
  });

  it('cancels a pending retry on stop', () => {
    const stream = startStream();
    stream.emitState('error');

    stream.dispatch({ type: 'stop' });
    stream.advanceTime(MINUTE_MS);

    expect(stream.commands).toEqual(['load lowest', 'unload']);
  });

  it('ignores progress that arrives after stop', () => {
    const stream = startStream();
    stream.dispatch({ type: 'stop' });

    stream.emitState('playing');

    expect(stream.state.status).toBe('idle');
  });
});

describe('stalls', () => {
  function startStreamWithStalls(stallCount: number) {
    const stream = startStream({ isSlow: true });
    for (let index = 0; index < stallCount; index++) {
      stream.playFor(2000);
      stream.emitState('buffering');
    }
    return stream;
  }

  it.each([
    { stallCount: 1, expected: false },
    { stallCount: 2, expected: true },
  ])('hasRepeatedStalls is $expected after $stallCount', ({ stallCount, expected }) => {
    expect(hasRepeatedStalls(startStreamWithStalls(stallCount).state)).toBe(expected);
  });

  it('resets the stall count after a minute of playback', () => {
    const stream = startStreamWithStalls(2);

    stream.playFor(MINUTE_MS);

    expect(hasRepeatedStalls(stream.state)).toBe(false);
  });

  it('does not count the change to the adaptive playlist', () => {
    const stream = startStream();
    stream.playFor(STABLE_PLAYBACK_MS);

    stream.emitState('buffering');

    expect(stream.state.stallCount).toBe(0);
  });
});

describe.each([true, false])('with areTimersRunning=%s', (areTimersRunning) => {
  it('counts no failure while offline', () => {
    const stream = startStream({ areTimersRunning });
    stream.playFor(2000);

    stream.setOnline(false);
    stream.advanceTime(10 * MINUTE_MS, 'error');

    expect(stream.state).toMatchObject({ status: 'buffering', failureCount: 0 });
    expect(stream.commands).toEqual(['load lowest']);
  });

  it.each(['error', undefined] as const)(
    'reloads on reconnect when the player reported %s while offline',
    (playerState) => {
      const stream = startStream({ areTimersRunning });
      stream.playFor(2000);
      stream.setOnline(false);
      stream.advanceTime(MINUTE_MS, playerState);

      stream.setOnline(true);

      expect(stream.commands).toEqual(['load lowest', 'load lowest']);
    },
  );

  it('does not reload when the buffer outlasts the disconnection', () => {
    const stream = startStream({ areTimersRunning });
    stream.setOnline(false);
    stream.playFor(5000);

    stream.setOnline(true);

    expect(stream.commands).toEqual(['load lowest']);
  });

  it('discards the failures of the previous connection', () => {
    const stream = startStream({ areTimersRunning });
    stream.failAndRetry();
    stream.failAndRetry();

    stream.setOnline(true);

    expect(stream.state.failureCount).toBe(0);
  });

  it('counts no failure during a lock-screen pause', () => {
    const stream = startStream({ areTimersRunning });
    stream.playFor(2000);

    stream.emitState('paused');
    stream.advanceTime(2 * MINUTE_MS);

    expect(stream.state).toMatchObject({ status: 'idle', isPausedBySystem: true, failureCount: 0 });
    expect(stream.commands).toEqual(['load lowest']);
  });

  it('reloads at the live edge when the lock screen resumes after 2 minutes', () => {
    const stream = startStream({ areTimersRunning });
    stream.emitState('paused');
    stream.advanceTime(2 * MINUTE_MS);

    stream.emitState('playing');

    expect(stream.commands).toEqual(['load lowest', 'load lowest']);
  });

  it('unloads when the sleep timer expires', () => {
    const stream = startStream({ areTimersRunning });
    stream.dispatch({ type: 'setSleepTimer', minuteCount: 15 });

    stream.playFor(15 * MINUTE_MS - 1000);
    expect(stream.state.status).toBe('playing');

    stream.playFor(1000);
    expect(stream.commands.at(-1)).toBe('unload');
  });

  it('keeps the sleep timer through a stop and a start', () => {
    const stream = startStream({ areTimersRunning });
    stream.dispatch({ type: 'setSleepTimer', minuteCount: 15 });

    stream.dispatch({ type: 'stop' });
    stream.dispatch({ type: 'start' });
    stream.playFor(15 * MINUTE_MS);

    expect(stream.state.status).toBe('idle');
  });

  it('keeps playing after the sleep timer is cancelled', () => {
    const stream = startStream({ areTimersRunning });
    stream.dispatch({ type: 'setSleepTimer', minuteCount: 15 });

    stream.dispatch({ type: 'setSleepTimer', minuteCount: null });
    stream.playFor(16 * MINUTE_MS);

    expect(stream.state.status).toBe('playing');
  });
});

describe('with timers frozen', () => {
  it('retries directly from the error event', () => {
    const stream = startStream({ areTimersRunning: false });

    stream.emitState('error');

    expect(stream.commands).toEqual(['load lowest', 'load lowest']);
  });

  it('detects the stall timeout from buffering events', () => {
    const stream = startStream({ areTimersRunning: false });
    stream.emitState('playing');

    stream.advanceTime(20_000, 'buffering');

    expect(stream.commands).toEqual(['load lowest', 'load lowest']);
  });

  it('resumes from the lock screen when the sleep timer expired during the pause', () => {
    const stream = startStream({ areTimersRunning: false });
    stream.dispatch({ type: 'setSleepTimer', minuteCount: 15 });
    stream.emitState('paused');
    stream.advanceTime(20 * MINUTE_MS);

    stream.playFor(2000);

    expect(stream.state).toMatchObject({ status: 'playing', sleepTimer: null });
  });
});
