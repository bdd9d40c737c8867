/** Returns the raw rows of every table, by table name. */
export async function dumpTables(database) {
  const rowsByTable = {};
  for (const { name } of await database.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'", [])) {
    rowsByTable[name] = await database.getAllAsync(`SELECT * FROM ${name}`, []);
  }
  return rowsByTable;
}
