import { create } from 'zustand';

export type AudioSource = 'video' | 'liveVideo' | 'radio' | 'speech';

type AudioFocusHolder = { source: AudioSource; onFocusLoss: () => void };

const audioFocusStore = create<{ holder: AudioFocusHolder | null }>(() => ({ holder: null }));

/**
 * Call before `source` starts to play, so that only one source plays at a time.
 * `onFocusLoss` must silence `source`; it is called when another source requests the focus.
 */
export function requestAudioFocus(source: AudioSource, onFocusLoss: () => void): void {
  const { holder } = audioFocusStore.getState();
  audioFocusStore.setState({ holder: { source, onFocusLoss } });
  if (holder && holder.source !== source) holder.onFocusLoss();
}

/** Call when `source` stops or unmounts. Has no effect when another source holds the focus. */
export function releaseAudioFocus(source: AudioSource): void {
  if (audioFocusStore.getState().holder?.source === source) {
    audioFocusStore.setState({ holder: null });
  }
}
