import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabaseQueue } from '@/db/DatabaseQueue';
import { SCHEMA_MIGRATIONS } from '@/db/migrations';
import { BACKUP_VERSION, parseBackup } from '@/engines/backup';
import { exportBackup } from '@/usecases/backup/exportBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { cleanUpAtLaunch } from '@/usecases/cleanUpAtLaunch';
import { openRun } from '@/usecases/runs/openRun';

import { FIXTURES_DIRECTORY, getFixturePaths, loadUserFacts } from './upgradeFixtures';
import { loadKeyValues } from '../support/deviceState';
import { openTestDatabase } from '../support/openTestDatabase';
import { createTestDependencies, playRunToEnd } from '../support/testDependencies';

const APP_VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter((name) => !name.startsWith('.'));
/** The position of `user_version` in the header of a SQLite file. */
const USER_VERSION_OFFSET = 60;

const readJsonFile = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const readSchema = (database) => database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);

test('a fixture has the current schema version and backup version', () => {
  const versions = APP_VERSIONS.map(getFixturePaths).map((paths) => ({
    schema: readFileSync(paths.database).readUInt32BE(USER_VERSION_OFFSET),
    backup: readJsonFile(paths.backup).version,
  }));
  expect(versions).toContainEqual({ schema: SCHEMA_MIGRATIONS.length, backup: BACKUP_VERSION });
});

describe.each(APP_VERSIONS)('the data of version %s', (appVersion) => {
  const paths = getFixturePaths(appVersion);
  const expectedFacts = readJsonFile(paths.expected);
  const parseFixtureBackup = () => parseBackup(readFileSync(paths.backup, 'utf8')).backup;
  let temporaryDirectory;
  let dependencies;

  beforeEach(async () => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sorrel-'));
    const databasePath = path.join(temporaryDirectory, 'sorrel.db');
    copyFileSync(paths.database, databasePath);
    const database = openTestDatabase(databasePath);
    const databaseQueue = await openDatabaseQueue(async () => database);
    dependencies = { ...(await createTestDependencies({ premium: true, onboarded: false })), database, databaseQueue };
    loadKeyValues(dependencies.keyValueStore, readJsonFile(paths.keyValues));
  });

  afterEach(async () => {
    await dependencies.databaseQueue.close();
    rmSync(temporaryDirectory, { recursive: true });
  });

  test('migrates to the schema of a new install', async () => {
    const newInstall = await createTestDependencies();
    expect(await readSchema(dependencies.database)).toEqual(await readSchema(newInstall.database));
  });

  test('reads back through the use cases', async () => {
    expect(await loadUserFacts(dependencies)).toMatchObject(expectedFacts);
  });

  test('has no invalid row, and exports the records of its backup file', async () => {
    expect(await exportBackup(dependencies)).toEqual({ omittedRowCount: 0 });
    expect(parseBackup(dependencies.fileService.sharedFiles[0].content)).toEqual({
      ok: true,
      backup: parseFixtureBackup(),
    });
  });

  test('has an unfinished run that resumes after a launch and finishes', async () => {
    const { id, steps, stepIndex, elapsedInStepSec } = expectedFacts.backedUp.unfinishedRun;
    await cleanUpAtLaunch(dependencies);
    expect(await openRun(dependencies, id)).toMatchObject({ run: { steps, stepIndex, elapsedInStepSec } });
    expect(await playRunToEnd(dependencies, id)).toBe('completed');
  });

  test('is restored on a new install from its backup file', async () => {
    const newInstall = await createTestDependencies({ premium: true, onboarded: false });
    await restoreBackup(newInstall, parseFixtureBackup());
    expect((await loadUserFacts(newInstall)).backedUp).toMatchObject(expectedFacts.backedUp);
  });
});
