import { createEmptySnapshot } from '@/engines/snapshot';
import { ensureWatchLinkState, resetWatchLinkState } from '@/storage/watchLinkStorage';
import type { Snapshot } from '@/types/snapshot';
import { publishPhoneRun } from '@/usecases/watch/publishPhoneRun';

import type { Dependencies } from '../Dependencies';
import { loadSnapshot } from './loadSnapshot';

/** Brings the widgets and the watch up to date with the database. */
export async function publishSnapshot(dependencies: Dependencies): Promise<void> {
  // Read before the database, so that every acknowledged completion has its log in the snapshot.
  const linkState = ensureWatchLinkState(dependencies.keyValueStore);
  const snapshot = await loadSnapshot(dependencies, linkState);

  const wasDataDeleted = ensureWatchLinkState(dependencies.keyValueStore).datasetId !== snapshot.datasetId;
  if (!wasDataDeleted) await sendSnapshot(dependencies, snapshot);
}

/** For Delete all data. The watch drops its timer and its unsent completions when it sees the new `datasetId`. */
export async function clearWidgetsAndWatch(dependencies: Dependencies): Promise<void> {
  const { keyValueStore, watchService } = dependencies;
  const linkState = resetWatchLinkState(keyValueStore);
  await publishPhoneRun(dependencies, null);
  await sendSnapshot(dependencies, createEmptySnapshot(linkState));
  for (const { id } of await watchService.listInboxMessages()) await watchService.removeInboxMessage(id);
}

/** Calls both services even if one of them fails. */
async function sendSnapshot({ widgetService, watchService }: Dependencies, snapshot: Snapshot): Promise<void> {
  await Promise.all([widgetService.publishSnapshot(snapshot), watchService.publishSnapshot(snapshot)]);
}
