import { deviceSpeechService } from '@/services/speech/deviceSpeechService';
import type { SpeechService } from '@/services/speech/SpeechService';

/** Speaks where the browser has a voice, and otherwise prints the cue to the console. */
export const previewSpeechService: SpeechService = {
  speak: (text) => deviceSpeechService.speak(text).catch(() => console.info(`[voice] ${text}`)),
  stop: deviceSpeechService.stop,
};
