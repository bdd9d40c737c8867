import { logFailure } from '@/utils/logFailure';

import type { Dependencies } from './Dependencies';
import { syncReminders } from './reminders/syncReminders';
import { publishSnapshot } from './snapshot/publishSnapshot';
import { importWatchCompletions } from './watch/importWatchCompletions';

/** Each brings something outside the app up to date with the stored data. */
const BACKGROUND_SYNCS = {
  // First, so that the other syncs see the sessions that were finished on the watch.
  importWatchCompletions,
  publishSnapshot,
  syncReminders,
};

export type BackgroundSyncName = keyof typeof BACKGROUND_SYNCS;

/** Runs every sync in order, also after one has failed. Returns the names of those that failed. */
export async function runBackgroundSyncs(dependencies: Dependencies): Promise<BackgroundSyncName[]> {
  const failedSyncNames: BackgroundSyncName[] = [];
  for (const name of Object.keys(BACKGROUND_SYNCS) as BackgroundSyncName[]) {
    try {
      await BACKGROUND_SYNCS[name](dependencies);
    } catch (error) {
      logFailure(name, error);
      failedSyncNames.push(name);
    }
  }
  return failedSyncNames;
}
