import type { z } from 'zod';

import { logFailure } from '@/utils/logFailure';

import type { Database, SqlValue } from './Database';

const INSERT_BATCH_ROW_COUNT = 100;

type FieldName<Item> = keyof Item & string;

interface TableDefinition<Item> {
  name: string;
  schema: z.ZodType<Item> & { shape: object };
  /** The unique field by which a saved record replaces a stored one. */
  keyField: FieldName<Item>;
  jsonFields?: FieldName<Item>[];
  booleanFields?: FieldName<Item>[];
}

/** Maps a record type to a table with one snake_case column for each field of its schema. */
export interface Table<Item> extends Required<TableDefinition<Item>> {
  fields: FieldName<Item>[];
}

export function defineTable<Item>(definition: TableDefinition<Item>): Table<Item> {
  const fields = Object.keys(definition.schema.shape) as FieldName<Item>[];
  return { jsonFields: [], booleanFields: [], ...definition, fields };
}

/** Returns the records that match the SQL `clause`. A row that fails its schema is skipped and stays in the table. */
export async function selectRecords<Item>(
  database: Database,
  table: Table<Item>,
  clause = '',
  params: SqlValue[] = [],
): Promise<Item[]> {
  const columns = table.fields.map((field) => `${table.name}.${toColumnName(field)} AS ${field}`);
  const sql = `SELECT ${columns.join(', ')} FROM ${table.name} ${clause}`;
  const rows = await database.getAllAsync<Record<string, SqlValue>>(sql, params);

  return rows.flatMap((row) => {
    try {
      return [parseRow(table, row)];
    } catch (error) {
      logFailure(`Parsing a row of ${table.name}`, error);
      return [];
    }
  });
}

export async function selectFirstRecord<Item>(
  database: Database,
  table: Table<Item>,
  clause = '',
  params: SqlValue[] = [],
): Promise<Item | null> {
  const records = await selectRecords(database, table, clause, params);
  return records[0] ?? null;
}

/** Inserts `records`, and updates each one whose key is already stored. Throws if a record fails its schema. */
export async function upsertRecords<Item>(database: Database, table: Table<Item>, records: Item[]): Promise<void> {
  const columns = table.fields.map(toColumnName);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`);

  for (let offset = 0; offset < records.length; offset += INSERT_BATCH_ROW_COUNT) {
    const batch = records.slice(offset, offset + INSERT_BATCH_ROW_COUNT);
    await database.runAsync(
      `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT (${toColumnName(table.keyField)}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((record) => toSqlValues(table, table.schema.parse(record))),
    );
  }
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function parseRow<Item>(table: Table<Item>, row: Record<string, SqlValue>): Item {
  const record: Record<string, unknown> = { ...row };
  for (const field of table.jsonFields) record[field] = JSON.parse(String(row[field]));
  for (const field of table.booleanFields) record[field] = row[field] === 1;
  return table.schema.parse(record);
}

function toSqlValues<Item>(table: Table<Item>, record: Item): SqlValue[] {
  return table.fields.map((field) => {
    const value = record[field];
    if (value === null) return null;
    if (table.jsonFields.includes(field)) return JSON.stringify(value);
    return typeof value === 'string' ? value : Number(value);
  });
}
