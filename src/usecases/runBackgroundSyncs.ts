import { runIgnoringFailure } from '@/utils/logFailure';

import type { Dependencies } from './Dependencies';
import { syncReminders } from './reminders/syncReminders';
import { publishSnapshot } from './snapshot/publishSnapshot';
import { importWatchCompletions } from './watch/importWatchCompletions';

/** Each brings something outside the app up to date with the stored data. */
const BACKGROUND_SYNCS: Record<string, (dependencies: Dependencies) => Promise<unknown>> = {
  // First, so that the other syncs see the sessions that were finished on the watch.
  importWatchCompletions,
  publishSnapshot,
  syncReminders,
};

/** Runs every sync in order. One that fails does not stop the others, and runs again after the next change. */
export async function runBackgroundSyncs(dependencies: Dependencies): Promise<void> {
  for (const [name, runSync] of Object.entries(BACKGROUND_SYNCS)) {
    await runIgnoringFailure(name, () => runSync(dependencies));
  }
}
