import { useState } from 'react';

/** The source of each sound that was played, in order. */
export const playSound = jest.fn();
export const audioPlayers = [];

export const setAudioModeAsync = jest.fn();

export function useAudioPlayer(source) {
  const [player] = useState(() => {
    const newPlayer = {
      source,
      playing: false,
      volume: 1,
      loop: false,
      seekTo: async () => {},
      play() {
        playSound(source);
        newPlayer.playing = true;
      },
      pause() {
        newPlayer.playing = false;
      },
    };
    audioPlayers.push(newPlayer);
    return newPlayer;
  });
  return player;
}
