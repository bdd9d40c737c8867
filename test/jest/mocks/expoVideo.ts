import { useEffect, useState } from 'react';

/** The players that have not been released. */
export const videoPlayers = new Set();
export const playVideo = jest.fn();

export const VideoView = 'VideoView';

export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => {
    const newPlayer = {
      source,
      playing: false,
      play() {
        playVideo(source);
        newPlayer.playing = true;
      },
      pause() {
        newPlayer.playing = false;
      },
    };
    configurePlayer(newPlayer);
    return newPlayer;
  });

  useEffect(() => {
    videoPlayers.add(player);
    return () => videoPlayers.delete(player);
  }, [player]);

  return player;
}
