import { clearTables, purgeDeletedRows } from '@/db/eraseDatabase';
import { ENTITLEMENT_CACHE_KEY } from '@/storage/entitlementStorage';
import { clearWidgetsAndWatch } from '@/usecases/snapshot/publishSnapshot';

import type { Dependencies } from '../Dependencies';

/**
 * Each step removes a copy of the user's data from outside the tables. clearWidgetsAndWatch writes to the key-value
 * store, so it follows clearKeyValueStore.
 */
const CLEANUP_STEPS: ((dependencies: Dependencies) => Promise<unknown>)[] = [
  ({ databaseQueue }) => databaseQueue.read(purgeDeletedRows),
  clearKeyValueStore,
  clearWidgetsAndWatch,
  ({ reminderScheduler }) => reminderScheduler.cancelAll(),
  ({ fileService }) => fileService.deleteTemporaryFiles(),
];

/**
 * Deletes everything except the entitlement cache. A failed cleanup step does not stop the others;
 * its error is thrown at the end, so that the user can retry.
 */
export async function deleteAllData(dependencies: Dependencies): Promise<void> {
  await dependencies.databaseQueue.write((database) => clearTables(database));

  const errors: unknown[] = [];
  for (const runStep of CLEANUP_STEPS) await runStep(dependencies).catch((error) => errors.push(error));
  dependencies.refreshDerivedData();
  if (errors.length > 0) throw errors[0];
}

async function clearKeyValueStore({ keyValueStore }: Dependencies): Promise<void> {
  for (const key of keyValueStore.getAllKeys()) {
    if (key !== ENTITLEMENT_CACHE_KEY) keyValueStore.remove(key);
  }
}
