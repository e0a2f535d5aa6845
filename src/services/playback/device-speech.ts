import * as Speech from 'expo-speech';

import type { SpeechResult, SpeechService } from './playback-services';

/** A speech engine that fails to start may never list its voices. */
const VOICE_LIST_TIMEOUT_MS = 5000;

export function createDeviceSpeech(): SpeechService {
  let resolveUtterance: ((result: SpeechResult) => void) | undefined;

  return {
    maxTextLength: Speech.maxSpeechInputLength,

    async hasVoice(language) {
      const voices = await listVoices();
      return voices.some((voice) => voice.language.split(/[-_]/)[0] === language);
    },

    async speak(text, { language, onWordStart }) {
      // Android rejects a longer text without calling any callback.
      if (text.length > Speech.maxSpeechInputLength) return 'error';
      return new Promise((resolve) => {
        resolveUtterance = resolve;
        Speech.speak(text, {
          language,
          // The system's speech session is audible while the iOS silent switch is on.
          useApplicationAudioSession: false,
          onBoundary: ({ charIndex }: { charIndex: number }) => onWordStart?.(charIndex),
          onDone: () => resolve('done'),
          onStopped: () => resolve('stopped'),
          onError: () => resolve('error'),
        });
      });
    },

    stop() {
      // Engines differ in which callback follows a stop, so the result is settled here.
      resolveUtterance?.('stopped');
      void Speech.stop();
    },
  };
}

function listVoices(): Promise<Speech.Voice[]> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timeout));
  });
}
