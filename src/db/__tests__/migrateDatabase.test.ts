import { dumpTables } from '../../../test/support/dumpTables';
import { completeSession, createTestDependencies } from '../../../test/support/testDependencies';
import { migrateDatabase, NewerDatabaseError } from '../migrateDatabase';
import { SCHEMA_MIGRATIONS } from '../migrations';

const ADD_COLUMN_SQL = 'ALTER TABLE logs ADD COLUMN note TEXT;';

async function createDatabaseWithThreeLogs() {
  const dependencies = await createTestDependencies({ premium: true });
  for (const day of ['04', '06', '08']) {
    dependencies.clock.setTime(`2027-01-${day}T09:00`);
    await completeSession(dependencies);
  }
  return dependencies.database;
}

async function readState(database) {
  return {
    version: await database.getFirstAsync('PRAGMA user_version', []),
    schema: await database.getAllAsync('SELECT sql FROM sqlite_schema', []),
    tables: await dumpTables(database),
  };
}

test('a migration whose second statement throws leaves the version, the schema and the logs unchanged', async () => {
  const database = await createDatabaseWithThreeLogs();
  const expectedState = await readState(database);

  const migration = migrateDatabase(database, [...SCHEMA_MIGRATIONS, `${ADD_COLUMN_SQL} DELETE FROM missing_table;`]);

  await expect(migration).rejects.toMatchObject({ message: 'no such table: missing_table' });
  expect(await readState(database)).toEqual(expectedState);
});

test('the launch after a failed migration migrates', async () => {
  const database = await createDatabaseWithThreeLogs();
  await migrateDatabase(database, [...SCHEMA_MIGRATIONS, `${ADD_COLUMN_SQL} DELETE FROM missing_table;`]).catch(
    () => {},
  );

  await migrateDatabase(database, [...SCHEMA_MIGRATIONS, ADD_COLUMN_SQL]);

  expect(await database.getAllAsync('SELECT note FROM logs', [])).toHaveLength(3);
});

test('a database from a newer version is refused unchanged', async () => {
  const database = await createDatabaseWithThreeLogs();
  await database.execAsync(`PRAGMA user_version = ${SCHEMA_MIGRATIONS.length + 1}`);
  const expectedState = await readState(database);

  await expect(migrateDatabase(database, SCHEMA_MIGRATIONS)).rejects.toThrow(NewerDatabaseError);
  expect(await readState(database)).toEqual(expectedState);
});
