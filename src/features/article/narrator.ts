import { createStore, type StoreApi } from 'zustand';

import type { Article } from '@/api/types';
import type { SpeechService } from '@/services/playback/playback-services';
import { releaseAudioFocus, requestAudioFocus } from '@/stores/audio-focus';

import { listParagraphs, splitText } from './article-text';

export type NarratorState = {
  status: 'idle' | 'speaking' | 'paused' | 'missingVoice' | 'failed';
  partIndex: number;
  partCount: number;
};

export type Narrator = {
  store: StoreApi<NarratorState>;
  /** Starts at the headline, or after a pause at the word that was being spoken. */
  speakArticle: (article: Article) => Promise<void>;
  pauseSpeech: () => void;
  stopSpeech: () => void;
};

const IDLE_STATE: NarratorState = { status: 'idle', partIndex: 0, partCount: 0 };

/** Speaks an article one paragraph at a time. Android cannot pause, so a pause stops the engine. */
export function createNarrator(speech: SpeechService): Narrator {
  const store = createStore(() => IDLE_STATE);
  let characterIndex = 0;
  let controller: AbortController | null = null;

  function endSpeech(state: Partial<NarratorState>): void {
    if (controller) {
      controller.abort();
      controller = null;
      speech.stop();
      releaseAudioFocus('speech');
    }
    if (state.status !== 'paused') characterIndex = 0;
    store.setState(state);
  }

  const pauseSpeech = () => endSpeech({ status: 'paused' });

  async function speakArticle({ title, bodyHtml, lang }: Article): Promise<void> {
    if (controller) return;
    controller = new AbortController();
    const { signal } = controller;
    const parts = [title, ...listParagraphs(bodyHtml)].flatMap((text) =>
      splitText(text, speech.maxTextLength),
    );

    const hasVoice = await speech.hasVoice(lang);
    if (signal.aborted) return;
    if (!hasVoice) return endSpeech({ ...IDLE_STATE, status: 'missingVoice' });
    requestAudioFocus('speech', pauseSpeech);

    for (const [partIndex, text] of [...parts.entries()].slice(store.getState().partIndex)) {
      store.setState({ status: 'speaking', partIndex, partCount: parts.length });
      const startIndex = characterIndex;
      const result = await speech.speak(text.slice(startIndex), {
        language: lang,
        onWordStart(wordIndex) {
          if (!signal.aborted) characterIndex = startIndex + wordIndex;
        },
      });
      if (signal.aborted) return;
      if (result === 'stopped') return pauseSpeech();
      if (result === 'error') return endSpeech({ ...IDLE_STATE, status: 'failed' });
      characterIndex = 0;
    }
    endSpeech(IDLE_STATE);
  }

  return { store, speakArticle, pauseSpeech, stopSpeech: () => endSpeech(IDLE_STATE) };
}
