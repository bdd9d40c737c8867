import * as Speech from 'expo-speech';

import type { SpeechService } from './SpeechService';

const CUE_LANGUAGE = 'en-US';
const CUE_RATE = 0.95;

export const deviceSpeechService: SpeechService = {
  speak: (text) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: CUE_LANGUAGE,
        rate: CUE_RATE,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stop: () => Speech.stop(),
};
