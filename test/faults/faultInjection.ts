import { listTableNames } from '@/db/eraseDatabase';

export const INJECTED_FAULT_MESSAGE = 'Injected fault';

const ASYNC_METHOD_NAMES = {
  database: ['execAsync', 'runAsync', 'getFirstAsync', 'getAllAsync'],
  reminderScheduler: ['getPermission', 'requestPermission', 'schedule', 'listPendingIds', 'cancel', 'cancelAll'],
  widgetService: ['publishSnapshot'],
  watchService: ['publishSnapshot', 'publishPhoneRun', 'listInboxMessages', 'removeInboxMessage'],
  fileService: ['shareFile', 'deleteTemporaryFiles'],
};

/**
 * Records each SQL statement, MMKV write and service call, and fails the one at `failingCallIndex`.
 * Returns the list of calls, which grows as they are made.
 */
export function injectFault(dependencies, failingCallIndex = -1) {
  const calls = [];

  function wrapMethod(ownerName, methodName) {
    const originalMethod = dependencies[ownerName][methodName];
    return (...args) => {
      calls.push(ownerName === 'database' ? args[0] : `${ownerName}.${methodName}`);
      if (calls.length - 1 === failingCallIndex) throw new Error(INJECTED_FAULT_MESSAGE);
      return originalMethod(...args);
    };
  }

  for (const methodName of ['set', 'remove']) {
    dependencies.keyValueStore[methodName] = wrapMethod('keyValueStore', methodName);
  }
  for (const [ownerName, methodNames] of Object.entries(ASYNC_METHOD_NAMES)) {
    for (const methodName of methodNames) {
      const wrappedMethod = wrapMethod(ownerName, methodName);
      dependencies[ownerName][methodName] = async (...args) => wrappedMethod(...args);
    }
  }
  return calls;
}

/** Makes every call of the service `serviceName` reject. Returns a function that repairs the service. */
export function failService(dependencies, serviceName) {
  const spies = ASYNC_METHOD_NAMES[serviceName].map((methodName) =>
    jest.spyOn(dependencies[serviceName], methodName).mockRejectedValue(new Error(INJECTED_FAULT_MESSAGE)),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

/**
 * Makes SQLite fail each insert and update with SQLITE_FULL. Returns a function that frees space.
 * A small row would fit in an allocated page, so triggers make each write need new pages.
 */
export async function fillDisk(database) {
  const tableNames = await listTableNames(database);
  await database.execAsync('CREATE TABLE padding (bytes BLOB)');
  for (const tableName of tableNames) {
    for (const operation of ['INSERT', 'UPDATE']) {
      await database.execAsync(
        `CREATE TRIGGER pad_${tableName}_${operation} AFTER ${operation} ON ${tableName}
         BEGIN INSERT INTO padding VALUES (zeroblob(8192)); END`,
      );
    }
  }
  // SQLite raises a limit below the size of the database to that size.
  await database.execAsync('VACUUM; PRAGMA max_page_count = 1');
  return () => database.execAsync('PRAGMA max_page_count = 100000');
}
