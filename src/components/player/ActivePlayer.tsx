import { useKeepAwake } from 'expo-keep-awake';
import { useDeferredValue } from 'react';

import { useExitSaving } from '@/hooks/player/useExitSaving';
import { usePlaybackClock } from '@/hooks/player/usePlaybackClock';
import { usePlayerCues } from '@/hooks/player/usePlayerCues';
import { usePlayerSheet } from '@/hooks/player/usePlayerSheet';
import { useProgressSaving } from '@/hooks/player/useProgressSaving';
import { useWatchFollowing } from '@/hooks/player/useWatchFollowing';

import { PlayerLayout } from './PlayerLayout';
import { PlayerSheet } from './PlayerSheet';

/** The Player while steps remain. */
export function ActivePlayer() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePlaybackClock();
  useProgressSaving();
  useExitSaving();
  useWatchFollowing();
  // Creating the audio players would delay the Player's first frame, so they follow it.
  const isSoundMounted = useDeferredValue(true, false);
  const { sheetName, openSheet, closeSheet } = usePlayerSheet();

  return (
    <>
      <PlayerLayout onOpenSheet={openSheet} />
      {isSoundMounted && <PlayerSound />}
      {sheetName && <PlayerSheet name={sheetName} onClose={closeSheet} />}
    </>
  );
}

function PlayerSound() {
  usePlayerCues();
  return null;
}
