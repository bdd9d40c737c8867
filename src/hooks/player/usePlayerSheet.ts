import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { isPaused } from '@/engines/player';

import { usePlayerStore } from './usePlayerState';

export type PlayerSheetName = 'safety' | 'guidance' | 'swap' | 'adjust';

/** A sheet pauses the run. Closing it continues a run that was playing, unless another screen has opened since. */
export function usePlayerSheet() {
  const store = usePlayerStore();
  const [sheetName, setSheetName] = useState<PlayerSheetName | null>(null);
  const resumesOnClose = useRef(false);

  useFocusEffect(
    useCallback(() => {
      resumesOnClose.current = false;
    }, []),
  );

  function openSheet(name: PlayerSheetName) {
    resumesOnClose.current = !isPaused(store.getState().playback);
    store.getState().pause();
    setSheetName(name);
  }

  function closeSheet() {
    setSheetName(null);
    if (resumesOnClose.current) store.getState().resume();
  }

  return { sheetName, openSheet, closeSheet };
}
