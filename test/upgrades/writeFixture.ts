import { mkdirSync, writeFileSync } from 'node:fs';

import { openDatabaseQueue } from '@/db/DatabaseQueue';
import { exportBackup } from '@/usecases/backup/exportBackup';

import { getFixturePaths, loadUserFacts } from './upgradeFixtures';
import appConfig from '../../app.json';
import { dumpDeviceState, loadDeviceState } from '../support/deviceState';
import { openTestDatabase } from '../support/openTestDatabase';
import { createPopulatedDevice } from '../support/populateDevice';

function writeJsonFile(filePath, value) {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

// `npm run upgrade-fixture` runs this file in Jest, because the use cases need its mocks of the native modules.
test(`writes the upgrade fixture of version ${appConfig.expo.version}`, async () => {
  const paths = getFixturePaths(appConfig.expo.version);
  // Throws if the directory exists, so a released fixture is never overwritten.
  mkdirSync(paths.directory);

  const dependencies = await createPopulatedDevice();
  const state = await dumpDeviceState(dependencies);
  expect(Object.keys(state.tables).filter((name) => state.tables[name].length === 0)).toEqual([]);

  const fileQueue = await openDatabaseQueue(async () => openTestDatabase(paths.database));
  await fileQueue.write((database) => loadDeviceState({ ...dependencies, database }, state));
  await fileQueue.close();
  writeJsonFile(paths.keyValues, state.keyValues);

  await exportBackup(dependencies);
  writeFileSync(paths.backup, dependencies.fileService.sharedFiles[0].content);
  writeJsonFile(paths.expected, await loadUserFacts(dependencies));
});
