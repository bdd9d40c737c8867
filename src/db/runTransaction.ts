import type { Database } from './Database';

/**
 * Runs `task` between BEGIN and COMMIT, and returns its result.
 * expo-sqlite's withTransactionAsync returns no result, and replaces the cause of a failure when its ROLLBACK fails.
 */
export async function runTransaction<Result>(database: Database, task: () => Promise<Result>): Promise<Result> {
  try {
    // BEGIN fails if an earlier ROLLBACK left its transaction open. The ROLLBACK below then ends that transaction.
    await database.execAsync('BEGIN');
    const result = await task();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk or an I/O error, and then rejects this statement.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
