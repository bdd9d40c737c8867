import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { isPaused } from '@/engines/player';

import { usePlayerState, usePlayerStore } from './usePlayerState';

const TICK_INTERVAL_MS = 100;

/** Advances the playback, and pauses it when the app leaves the foreground or another screen covers the Player. */
export function usePlaybackClock(): void {
  const { updatePlayback, pause } = usePlayerStore().getState();
  const paused = usePlayerState((state) => isPaused(state.playback));

  useEffect(() => {
    if (paused) return;
    const timer = setInterval(() => updatePlayback(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [paused, updatePlayback]);

  useFocusEffect(
    useCallback(() => {
      // The app can leave the foreground while the run is still being opened.
      if (AppState.currentState === 'background') pause();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') pause();
      });
      return () => {
        subscription.remove();
        pause();
      };
    }, [pause]),
  );
}
