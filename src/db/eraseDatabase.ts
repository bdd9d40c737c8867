import type { Database } from './Database';

export async function listTableNames(database: Database): Promise<string[]> {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  return tables.map(({ name }) => name);
}

/** Deletes every row of every table but `keptTableNames`. The tables are read from the schema, so none is missed. */
export async function clearTables(database: Database, keptTableNames: string[] = []): Promise<void> {
  for (const name of await listTableNames(database)) {
    if (!keptTableNames.includes(name)) await database.execAsync(`DELETE FROM "${name}"`);
  }
}

/**
 * Removes deleted rows from the database's files. It must run outside a transaction.
 * `secure_delete` zeroes them in the newest version of a page, but the write-ahead log still holds earlier versions.
 */
export async function purgeDeletedRows(database: Database): Promise<void> {
  try {
    await database.execAsync('VACUUM');
  } finally {
    await database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
