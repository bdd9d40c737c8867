import { dumpTables } from './dumpTables';

function dumpKeyValues(keyValueStore) {
  return Object.fromEntries(keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key)]));
}

export function loadKeyValues(keyValueStore, keyValues) {
  for (const [key, value] of Object.entries(keyValues)) keyValueStore.set(key, value);
}

/** Returns the raw content of SQLite and MMKV. */
export async function dumpDeviceState({ database, keyValueStore }) {
  return { tables: await dumpTables(database), keyValues: dumpKeyValues(keyValueStore) };
}

/** Copies a result of dumpDeviceState to an empty device. */
export async function loadDeviceState({ database, keyValueStore }, { tables, keyValues }) {
  for (const [tableName, rows] of Object.entries(tables)) {
    for (const values of rows.map(Object.values)) {
      await database.runAsync(`INSERT INTO ${tableName} VALUES (${values.map(() => '?').join()})`, values);
    }
  }
  loadKeyValues(keyValueStore, keyValues);
}
