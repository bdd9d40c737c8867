import { useAudioPlayer } from 'expo-audio';
import { useCallback } from 'react';

import { type ChimeKind, getChime } from '@/catalog/media';
import { runIgnoringFailure } from '@/utils/logFailure';

/** Without this option, the end of a sound deactivates the iOS audio session, which can interrupt the video. */
export const AUDIO_PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** Returns a function that plays the chime from its start. */
export function useChime(kind: ChimeKind): () => void {
  const player = useAudioPlayer(getChime(kind), AUDIO_PLAYER_OPTIONS);
  return useCallback(() => {
    runIgnoringFailure('Chime playback', async () => {
      await player.seekTo(0);
      player.play();
    });
  }, [player]);
}
