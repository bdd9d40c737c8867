import { runIgnoringFailure } from '@/utils/logFailure';

import type { Dependencies } from './Dependencies';

/** Each brings something outside the app up to date with the stored data. */
const BACKGROUND_SYNCS: Record<string, (dependencies: Dependencies) => Promise<unknown>> = {};

/** Runs every sync in order. One that fails does not stop the others, and runs again after the next change. */
export async function runBackgroundSyncs(dependencies: Dependencies): Promise<void> {
  for (const [name, runSync] of Object.entries(BACKGROUND_SYNCS)) {
    await runIgnoringFailure(name, () => runSync(dependencies));
  }
}
