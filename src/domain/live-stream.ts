import type { PlayerState } from './player-state';

const MAXIMUM_CONSECUTIVE_FAILURES = 3;
const STALL_TIMEOUT_MS = 20_000;
export const STABLE_PLAYBACK_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 1000;
/** Keeps a connection that carries only the lowest variant from failing every few seconds. */
export const ADAPTIVE_RETRY_DELAY_MS = 5 * 60_000;
/** Some players signal a stall only by no longer reporting progress. */
const PROGRESS_TIMEOUT_MS = 3000;
const STALL_COUNT_RESET_MS = 60_000;
const AUDIO_OFFER_STALL_COUNT = 2;
const MINUTE_MS = 60_000;

export type LiveStreamStatus = 'idle' | 'loading' | 'playing' | 'buffering' | 'error';
export type LivePlaylist = 'lowest' | 'adaptive';

/** Times are epoch milliseconds. */
export type LiveStreamState = {
  status: LiveStreamStatus;
  playlist: LivePlaylist;
  /** Idle, but loaded: the lock screen or a phone call paused the player and can resume it. */
  isPausedBySystem: boolean;
  hasAdaptiveFailed: boolean;
  failureCount: number;
  stallCount: number;
  /** The last progress report, or the start of the current load. */
  lastProgressAt: number;
  playingSince: number | null;
  retryAt: number | null;
  /** Kept through a pause. */
  sleepTimer: { minuteCount: number; endsAt: number } | null;
};

export type LiveStreamEvent =
  | { type: 'start' }
  | { type: 'stop' }
  | { type: 'tick' }
  | { type: 'connectionChange' }
  | { type: 'playerState'; playerState: PlayerState }
  | { type: 'setSleepTimer'; minuteCount: number | null };

export type LiveStreamContext = {
  now: number;
  isOnline: boolean;
  isSlow: boolean;
  /** False in the background, where Android runs no timer and so no `tick` arrives. */
  areTimersRunning: boolean;
};

/** `load` loads `state.playlist`, which always starts at the live edge. */
export type LiveStreamTransition = { state: LiveStreamState; command?: 'load' | 'unload' };

export const IDLE_LIVE_STREAM: LiveStreamState = {
  status: 'idle',
  playlist: 'lowest',
  isPausedBySystem: false,
  hasAdaptiveFailed: false,
  failureCount: 0,
  stallCount: 0,
  lastProgressAt: 0,
  playingSince: null,
  retryAt: null,
  sleepTimer: null,
};

export function isLiveStreamActive(status: LiveStreamStatus): boolean {
  return status !== 'idle' && status !== 'error';
}

export function hasRepeatedStalls(state: LiveStreamState): boolean {
  return state.stallCount >= AUDIO_OFFER_STALL_COUNT;
}

export function reduceLiveStream(
  state: LiveStreamState,
  event: LiveStreamEvent,
  context: LiveStreamContext,
): LiveStreamTransition {
  switch (event.type) {
    case 'start':
      return startStream(state, context);
    case 'stop':
      return { state: { ...IDLE_LIVE_STREAM, sleepTimer: state.sleepTimer }, command: 'unload' };
    case 'setSleepTimer': {
      const { minuteCount } = event;
      const sleepTimer =
        minuteCount === null
          ? null
          : { minuteCount, endsAt: context.now + minuteCount * MINUTE_MS };
      return { state: { ...state, sleepTimer } };
    }
  }

  if (state.isPausedBySystem && isResumeEvent(event)) return startStream(state, context);
  // Every event checks the sleep deadline, because a locked phone delivers no tick.
  if (hasSleepTimerExpired(state, context)) return { state: IDLE_LIVE_STREAM, command: 'unload' };
  if (!isLiveStreamActive(state.status)) return { state };

  switch (event.type) {
    case 'tick':
      return checkDeadlines(state, context);
    case 'connectionChange':
      return handleConnectionChange(state, context);
    case 'playerState':
      return handlePlayerState(state, event.playerState, context);
  }
}

function isResumeEvent(event: LiveStreamEvent): boolean {
  return event.type === 'playerState' && ['playing', 'buffering'].includes(event.playerState);
}

function hasSleepTimerExpired(state: LiveStreamState, { now }: LiveStreamContext): boolean {
  return state.sleepTimer !== null && state.sleepTimer.endsAt <= now;
}

function isProgressing(state: LiveStreamState, { now }: LiveStreamContext): boolean {
  return state.status === 'playing' && now - state.lastProgressAt < PROGRESS_TIMEOUT_MS;
}

function startStream(state: LiveStreamState, context: LiveStreamContext): LiveStreamTransition {
  const sleepTimer = hasSleepTimerExpired(state, context) ? null : state.sleepTimer;
  return loadPlaylist({ ...IDLE_LIVE_STREAM, status: 'loading', sleepTimer }, 'lowest', context);
}

function loadPlaylist(
  state: LiveStreamState,
  playlist: LivePlaylist,
  { now }: LiveStreamContext,
): LiveStreamTransition {
  return {
    state: { ...markInterrupted(state), playlist, lastProgressAt: now, retryAt: null },
    command: 'load',
  };
}

function markInterrupted(state: LiveStreamState): LiveStreamState {
  const status = state.status === 'playing' ? 'buffering' : state.status;
  return { ...state, status, playingSince: null };
}

function countStall(state: LiveStreamState, { isOnline }: LiveStreamContext): LiveStreamState {
  return { ...markInterrupted(state), stallCount: state.stallCount + (isOnline ? 1 : 0) };
}

function handlePlayerState(
  state: LiveStreamState,
  playerState: PlayerState,
  context: LiveStreamContext,
): LiveStreamTransition {
  if (playerState === 'playing') return handleProgress(state, context);
  // A failed player can report further errors, or a pause, before it is reloaded.
  if (state.retryAt !== null) return checkDeadlines(state, context);

  switch (playerState) {
    case 'paused':
      return {
        state: { ...IDLE_LIVE_STREAM, isPausedBySystem: true, sleepTimer: state.sleepTimer },
      };
    case 'error':
    case 'ended':
      return handleFailure(state, context);
    case 'buffering':
    case 'idle':
      return checkDeadlines(
        state.status === 'playing' ? countStall(state, context) : state,
        context,
      );
  }
}

function handleProgress(state: LiveStreamState, context: LiveStreamContext): LiveStreamTransition {
  const playingSince = state.playingSince ?? context.now;
  const playingMs = context.now - playingSince;
  const nextState: LiveStreamState = {
    ...state,
    status: 'playing',
    playingSince,
    lastProgressAt: context.now,
    retryAt: null,
    failureCount: playingMs >= STABLE_PLAYBACK_MS ? 0 : state.failureCount,
    stallCount: playingMs >= STALL_COUNT_RESET_MS ? 0 : state.stallCount,
  };

  const adaptiveDelayMs = state.hasAdaptiveFailed ? ADAPTIVE_RETRY_DELAY_MS : STABLE_PLAYBACK_MS;
  const canAdapt = context.isOnline && !context.isSlow && playingMs >= adaptiveDelayMs;
  return state.playlist === 'lowest' && canAdapt
    ? loadPlaylist(nextState, 'adaptive', context)
    : { state: nextState };
}

function handleFailure(state: LiveStreamState, context: LiveStreamContext): LiveStreamTransition {
  if (!context.isOnline) return { state: { ...markInterrupted(state), retryAt: context.now } };

  const failureCount = state.failureCount + 1;
  const failedState: LiveStreamState = {
    ...markInterrupted(state),
    failureCount,
    hasAdaptiveFailed: state.hasAdaptiveFailed || state.playlist === 'adaptive',
  };
  if (failureCount >= MAXIMUM_CONSECUTIVE_FAILURES) {
    return { state: { ...failedState, status: 'error' }, command: 'unload' };
  }
  const retryAt = context.now + INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return checkDeadlines({ ...failedState, retryAt }, context);
}

/** Failures on the previous connection say nothing about the stream, so their count is reset. */
function handleConnectionChange(
  state: LiveStreamState,
  context: LiveStreamContext,
): LiveStreamTransition {
  const nextState = { ...state, failureCount: 0, hasAdaptiveFailed: false };
  return context.isOnline && !isProgressing(state, context)
    ? loadPlaylist(nextState, 'lowest', context)
    : { state: nextState };
}

function checkDeadlines(state: LiveStreamState, context: LiveStreamContext): LiveStreamTransition {
  if (state.retryAt !== null) {
    const isRetryDue = state.retryAt <= context.now || !context.areTimersRunning;
    return context.isOnline && isRetryDue ? loadPlaylist(state, 'lowest', context) : { state };
  }
  if (context.isOnline && context.now - state.lastProgressAt >= STALL_TIMEOUT_MS) {
    return handleFailure(countStall(state, context), context);
  }
  const hasStalled = state.status === 'playing' && !isProgressing(state, context);
  return { state: hasStalled ? countStall(state, context) : state };
}
