import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { screen } from 'expo-router/testing-library';

import { SCHEMA_MIGRATIONS } from '@/db/migrations';

import { dumpDeviceState } from '../support/deviceState';
import { openTestDatabase } from '../support/openTestDatabase';
import { createPopulatedDevice } from '../support/populateDevice';
import { pressControl, renderApp } from '../support/renderApp';
import { silenceHandledFailures } from '../support/silenceHandledFailures';
import { createTestServices } from '../support/testServices';

const SCHEMA_VERSION = SCHEMA_MIGRATIONS.length;

silenceHandledFailures();

afterEach(() => {
  SCHEMA_MIGRATIONS.splice(SCHEMA_VERSION);
});

test('a failed open offers Retry, which opens Today', async () => {
  const services = await createPopulatedDevice();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp(services);
  expect(screen.getByRole('heading', { name: 'Sorrel couldn’t open your data' })).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});

test('a migration whose second statement throws changes nothing, and Retry migrates', async () => {
  const services = await createPopulatedDevice();
  const expectedState = await dumpDeviceState(services);
  SCHEMA_MIGRATIONS.push('ALTER TABLE logs ADD COLUMN note TEXT; DROP TABLE obsolete;');

  await renderApp(services);
  await pressControl('Retry');
  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  expect(await dumpDeviceState(services)).toEqual(expectedState);

  await services.database.execAsync('CREATE TABLE obsolete (id)');
  await pressControl('Retry');
  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  expect(await services.database.getAllAsync('SELECT note FROM logs', [])).toHaveLength(
    expectedState.tables.logs.length,
  );
});

test('a database from a newer version asks for an update, and stays unchanged', async () => {
  const services = await createPopulatedDevice();
  const expectedState = await dumpDeviceState(services);
  await services.database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await renderApp(services);
  expect(screen.getByRole('heading', { name: 'Sorrel needs an update' })).toBeOnTheScreen();
  expect(await dumpDeviceState(services)).toEqual(expectedState);
});

test('a corrupt database file is explained, and stays unchanged', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sorrel-'));
  const filePath = path.join(directory, 'sorrel.db');
  const expectedContent = 'corrupt'.repeat(1000);
  writeFileSync(filePath, expectedContent);

  await renderApp({ ...createTestServices(), openDatabase: async () => openTestDatabase(filePath) });
  const content = readFileSync(filePath, 'utf8');
  rmSync(directory, { recursive: true });

  expect(screen.getByText(/looks damaged/)).toBeOnTheScreen();
  expect(content).toBe(expectedContent);
});
