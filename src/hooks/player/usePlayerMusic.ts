import { type AudioPlayer, useAudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useState } from 'react';

import { getMusicLoop } from '@/catalog/media';
import { getSessionIntensity } from '@/engines/plan';
import { isPaused } from '@/engines/player';
import { runIgnoringFailure } from '@/utils/logFailure';

import { useIsAppActive } from '../useIsAppActive';
import { AUDIO_PLAYER_OPTIONS } from './useChime';
import { usePlayerState } from './usePlayerState';

const MUSIC_VOLUME = 1;
const DUCKED_MUSIC_VOLUME = 0.35;

/** Plays the loop that suits the session. Returns a function that lowers the music under the voice, and raises it. */
export function usePlayerMusic(): (isDucked: boolean) => void {
  const run = usePlayerState((state) => state.run);
  const isAudible = usePlayerState((state) => state.soundOptions.music && !isPaused(state.playback));
  const isAppActive = useIsAppActive();
  const [musicLoop] = useState(() => getMusicLoop(getSessionIntensity(run.steps)));
  const player = useAudioPlayer(musicLoop, AUDIO_PLAYER_OPTIONS);

  // On return to the foreground, expo-audio on Android restarts a player despite pause(), hence `isAppActive`.
  useEffect(() => {
    runIgnoringFailure('Music playback', () => (isAudible ? playInLoop(player) : player.pause()));
  }, [player, isAudible, isAppActive]);

  return useCallback((isDucked) => runIgnoringFailure('Music volume', () => setDucked(player, isDucked)), [player]);
}

function playInLoop(player: AudioPlayer): void {
  player.loop = true;
  player.play();
}

function setDucked(player: AudioPlayer, isDucked: boolean): void {
  player.volume = isDucked ? DUCKED_MUSIC_VOLUME : MUSIC_VOLUME;
}
