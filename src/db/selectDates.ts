import { type LocalDate, localDateSchema } from '@/types/common';

import type { Database, SqlValue } from './Database';

/**
 * Returns the valid values of the `date` column of the query `sql`, in ascending order.
 * They cross from SQLite as one JSON array, which is much faster than one row for each day of a long history.
 */
export async function selectDates(database: Database, sql: string, params: SqlValue[] = []): Promise<LocalDate[]> {
  const row = await database.getFirstAsync<{ dates: string }>(
    `SELECT json_group_array(date) AS dates FROM (${sql})`,
    params,
  );
  const dates: LocalDate[] = JSON.parse(row?.dates ?? '[]');
  return dates.filter((date) => localDateSchema.safeParse(date).success).sort();
}
