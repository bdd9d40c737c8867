import type { Database } from './Database';
import { migrateDatabase } from './migrateDatabase';
import { SCHEMA_MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export type DatabaseTask<Result> = (database: Database) => Promise<Result>;

/**
 * Runs tasks on the connection one at a time, so that no statement joins another task's transaction.
 * A task must not await the queue itself, because that deadlocks.
 */
export interface DatabaseQueue {
  /** Runs `task` without a transaction. */
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Opens the database and migrates it. On failure, closes the connection and leaves the data as it is. */
export async function openDatabaseQueue(openDatabase: () => Promise<Database>): Promise<DatabaseQueue> {
  const database = await openDatabase();
  try {
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(database, SCHEMA_MIGRATIONS);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return createDatabaseQueue(database);
}

function createDatabaseQueue(database: Database): DatabaseQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(database)),
    write: (task) => enqueueTask(() => runTransaction(database, () => task(database))),
    close: () => enqueueTask(() => database.closeAsync()),
  };
}
