import { openDatabaseQueue } from '@/db/DatabaseQueue';
import { exportBackup } from '@/usecases/backup/exportBackup';
import { pickBackup } from '@/usecases/backup/pickBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import { deleteAllData } from '@/usecases/data/deleteAllData';
import { publishSnapshot } from '@/usecases/snapshot/publishSnapshot';
import { importWatchCompletions } from '@/usecases/watch/importWatchCompletions';

import { createWatchCompletion } from '../../dev/fakeWatchService';

const MS_PER_HOUR = 3_600_000;

export function moveClock(model, device, { hourCount }) {
  model.now += hourCount * MS_PER_HOUR;
  device.clock.setTime(model.now);
}

export function changeTimeZone(model, device, { timeZone }) {
  model.timeZone = timeZone;
  setTimeZone(timeZone);
}

export function togglePremium(model, device) {
  model.premiumActive = !model.premiumActive;
  device.setEntitlement({ premiumActive: model.premiumActive });
}

export async function restartApp(model, device) {
  await device.databaseQueue.close();
  device.databaseQueue = await openDatabaseQueue(device.openDatabase);
  await cleanUpAtLaunch(device);
  model.abandonExpiredRuns();
  await deliverWatchCompletions(model, device);
}

/** A delayed completion arrives at the next restart. */
export async function finishOnWatch(model, device, { isDelayed }) {
  await publishSnapshot(device);
  const { snapshot } = device.watchService.store.getState();
  expect(snapshot.days[0].streak).toBe(model.totals.streak);

  const completion = createWatchCompletion(snapshot, model.now);
  if (completion) model.unsentCompletions.push(completion);
  if (!isDelayed) await deliverWatchCompletions(model, device);
}

/** Each completion arrives twice. */
async function deliverWatchCompletions(model, device) {
  for (const completion of model.unsentCompletions.splice(0)) {
    for (const message of [completion, completion]) {
      device.watchService.deliverCompletion(message);
      await importWatchCompletions(device);
    }
    model.importWatchCompletion(completion);
  }
}

export async function exportData(model, device) {
  expect(await exportBackup(device)).toEqual({ omittedRowCount: 0 });
  device.fileService.setPickedFile(device.fileService.sharedFiles.pop().content);
  model.exportedJson = JSON.stringify(model.data);
}

/** Restores the last export. */
export async function restoreData(model, device, { deletesFirst }) {
  if (!model.exportedJson) await exportData(model, device);
  if (deletesFirst) {
    await deleteAllData(device);
    // The phone must ignore them, because they date from the deleted data.
    for (const completion of model.unsentCompletions.splice(0)) device.watchService.deliverCompletion(completion);
  }
  await restoreBackup(device, (await pickBackup(device)).backup);
  await importWatchCompletions(device);
  model.data = JSON.parse(model.exportedJson);
}
