import type { Database } from './Database';
import { runTransaction } from './runTransaction';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}

/** Applies each pending migration in its own transaction, together with its version number. */
export async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  for (let version = storedVersion; version < migrations.length; version++) {
    await runTransaction(database, async () => {
      await database.execAsync(migrations[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
