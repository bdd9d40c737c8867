import type { z } from 'zod';

import { logFailure } from '@/utils/logFailure';

import type { Database, SqlValue } from './Database';

const INSERT_BATCH_ROW_COUNT = 100;

type FieldName<Item> = keyof Item & string;
type Row = Record<string, SqlValue>;

interface TableDefinition<Item> {
  name: string;
  schema: z.ZodType<Item> & { shape: Record<string, z.ZodType> };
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
  return parseRows(table, await selectRows(database, table, clause, params));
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

/** Returns the first `maxCount` records. Unlike with a LIMIT in `clause`, skipped rows do not shorten the result. */
export async function selectLimitedRecords<Item>(
  database: Database,
  table: Table<Item>,
  maxCount: number,
  clause: string,
  params: SqlValue[] = [],
): Promise<Item[]> {
  const records: Item[] = [];
  for (let offset = 0; records.length < maxCount; offset += maxCount) {
    const rows = await selectRows(database, table, `${clause} LIMIT ? OFFSET ?`, [...params, maxCount, offset]);
    records.push(...parseRows(table, rows));
    if (rows.length < maxCount) break;
  }
  return records.slice(0, maxCount);
}

/** Returns the valid fields of the first row, even if the row fails its schema. Null when the table is empty. */
export async function selectValidFields<Item>(database: Database, table: Table<Item>): Promise<Partial<Item> | null> {
  const row = (await selectRows(database, table, '', [])).at(0);
  if (!row) return null;

  const entries = table.fields.flatMap((field) => {
    try {
      return [[field, table.schema.shape[field].parse(decodeField(table, row, field))]];
    } catch {
      return [];
    }
  });
  return Object.fromEntries(entries);
}

/** Inserts `records`. One that repeats a row's unique column updates that row. Throws if one fails its schema. */
export async function upsertRecords<Item>(database: Database, table: Table<Item>, records: Item[]): Promise<void> {
  const columns = table.fields.map(toColumnName);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`);

  for (let offset = 0; offset < records.length; offset += INSERT_BATCH_ROW_COUNT) {
    const batch = records.slice(offset, offset + INSERT_BATCH_ROW_COUNT);
    await database.runAsync(
      `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((record) => toSqlValues(table, table.schema.parse(record))),
    );
  }
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function selectRows<Item>(database: Database, table: Table<Item>, clause: string, params: SqlValue[]): Promise<Row[]> {
  const columns = table.fields.map((field) => `${table.name}.${toColumnName(field)} AS ${field}`);
  return database.getAllAsync<Row>(`SELECT ${columns.join(', ')} FROM ${table.name} ${clause}`, params);
}

function parseRows<Item>(table: Table<Item>, rows: Row[]): Item[] {
  return rows.flatMap((row) => {
    try {
      const record: Record<string, unknown> = {};
      for (const field of table.fields) record[field] = decodeField(table, row, field);
      return [table.schema.parse(record)];
    } catch (error) {
      logFailure(`Parsing a row of ${table.name}`, error);
      return [];
    }
  });
}

function decodeField<Item>(table: Table<Item>, row: Row, field: FieldName<Item>): unknown {
  if (table.jsonFields.includes(field)) return JSON.parse(String(row[field]));
  return table.booleanFields.includes(field) ? row[field] === 1 : row[field];
}

function toSqlValues<Item>(table: Table<Item>, record: Item): SqlValue[] {
  return table.fields.map((field) => {
    const value = record[field];
    if (value === null) return null;
    if (table.jsonFields.includes(field)) return JSON.stringify(value);
    return typeof value === 'string' ? value : Number(value);
  });
}
