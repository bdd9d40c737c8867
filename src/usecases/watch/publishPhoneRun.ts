import { advancePlayback, type Playback } from '@/engines/player';
import { toPhoneRun } from '@/engines/snapshot';
import { SNAPSHOT_VERSION } from '@/types/snapshot';
import { runIgnoringFailure } from '@/utils/logFailure';

import type { Dependencies } from '../Dependencies';

/** Tells the watch where the Player is, or with null that it has closed. It never rejects. */
export function publishPhoneRun({ clock, watchService }: Dependencies, playback: Playback | null): Promise<void> {
  const run = playback && toPhoneRun(advancePlayback(playback, clock.getMonotonicMs()));
  return runIgnoringFailure('publishPhoneRun', () =>
    watchService.publishPhoneRun({ version: SNAPSHOT_VERSION, sentAt: clock.getNow(), run }),
  );
}
