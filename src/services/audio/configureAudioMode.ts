import { setAudioModeAsync } from 'expo-audio';

import { runIgnoringFailure } from '@/utils/logFailure';

/** Lets the app's sound mix with the user's own music. It never rejects. */
export function configureAudioMode(): Promise<void> {
  // All three options are passed, because the native defaults on iOS differ from the documented ones.
  return runIgnoringFailure('setAudioModeAsync', () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers', shouldPlayInBackground: false }),
  );
}
