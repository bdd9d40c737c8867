import { useKeepAwake } from 'expo-keep-awake';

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
  usePlayerCues();
  useWatchFollowing();
  const { sheetName, openSheet, closeSheet } = usePlayerSheet();

  return (
    <>
      <PlayerLayout onOpenSheet={openSheet} />
      {sheetName && <PlayerSheet name={sheetName} onClose={closeSheet} />}
    </>
  );
}
