import { runIgnoringFailure } from '@/utils/logFailure';

import type { SpeechService } from './SpeechService';

export interface Voice {
  speak(text: string): void;
  stop(): void;
  /** Stops without another call to `onSpeakingChange`. */
  dispose(): void;
}

/** Wraps `speechService` so that it never throws, and reports when its queue starts and stops sounding. */
export function createVoice(speechService: SpeechService, onSpeakingChange: (isSpeaking: boolean) => void): Voice {
  let lastUtterance: Promise<void> | null = null;

  function dispose(): void {
    lastUtterance = null;
    runIgnoringFailure('Stopping speech', () => speechService.stop());
  }

  return {
    async speak(text) {
      onSpeakingChange(true);
      const utterance = runIgnoringFailure('Speech', () => speechService.speak(text));
      lastUtterance = utterance;
      await utterance;
      if (lastUtterance === utterance) onSpeakingChange(false);
    },
    stop() {
      dispose();
      onSpeakingChange(false);
    },
    dispose,
  };
}
