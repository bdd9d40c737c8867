import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { getLogTotals } from '@/db/repositories/logRepository';
import { findProfile } from '@/db/repositories/profileRepository';
import { readSettings } from '@/storage/settingsStorage';
import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { BACKUP, BACKUP_TEXT } from '../support/backupFixture';
import { dumpTables } from '../support/dumpTables';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

async function openSettings() {
  const dependencies = await createTestDependencies();
  await restoreBackup(dependencies, BACKUP);
  await renderApp(dependencies);
  await pressControl('Settings');
  return dependencies;
}

test('one preference changes alone', async () => {
  const { database } = await openSettings();
  await pressControl(/Session length/);
  await pressControl(/30 minutes/, 'radio');
  await pressControl('Save');
  expect(await findProfile(database)).toEqual({ ...BACKUP.profile, minutesPerDay: 30 });
  expect(screen.getByRole('button', { name: /Session length/ })).toHaveTextContent(/30 minutes/);
});

test('redoing onboarding starts from the current answers and keeps the history', async () => {
  const { database } = await openSettings();
  await pressControl(/Redo onboarding/);
  await pressControl(/Stress relief/, 'checkbox');
  for (let questionIndex = 0; questionIndex < 6; questionIndex++) await pressControl('Continue');

  expect(screen).toHavePathname('/');
  expect(await findProfile(database)).toEqual({ ...BACKUP.profile, goals: ['posture', 'stress_relief'] });
  expect((await getLogTotals(database)).sessionCount).toBe(2);
});

test('canceling the redo changes nothing', async () => {
  const { database } = await openSettings();
  await pressControl(/Redo onboarding/);
  await pressControl(/Stress relief/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Cancel');
  expect(screen).toHavePathname('/settings');
  expect(await findProfile(database)).toEqual(BACKUP.profile);
});

test('a hidden movement can be brought back', async () => {
  await openSettings();
  await pressControl(/Hidden movements/);
  await pressControl('Bring back Side plank');
  expect(screen.getByText('Nothing hidden')).toBeOnTheScreen();
});

test('stores the appearance', async () => {
  const { keyValueStore } = await openSettings();
  await pressControl(/Appearance/);
  await pressControl('Light', 'radio');
  expect(readSettings(keyValueStore).appearance).toBe('light');
});

test('stores the unit', async () => {
  const { keyValueStore } = await openSettings();
  await pressControl(/Units/);
  fireEvent(screen.getByLabelText('Show weight in'), 'valueChange', 1, 1);
  await advanceTime(0);
  expect(readSettings(keyValueStore).units).toBe('lb');
});

test('stores a sound default', async () => {
  const { keyValueStore } = await openSettings();
  fireEvent(screen.getByRole('switch', { name: 'Cues' }), 'valueChange', false);
  await advanceTime(0);
  expect(readSettings(keyValueStore).soundDefaults).toEqual({ music: false, cues: false, haptics: true });
});

test('a switch has the label prop that the native control reads', async () => {
  await openSettings();
  expect(screen.getByRole('switch', { name: 'Cues' })).toHaveProp('accessibilityLabel', 'Cues');
});

test('declining Delete all data keeps the data', async () => {
  const { database } = await openSettings();
  await pressControl('Delete all data');
  await pressControl('Keep my data');
  expect((await getLogTotals(database)).sessionCount).toBe(2);
});

test('Delete all data opens onboarding, with no screen to go back to', async () => {
  await openSettings();
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

describe('restoring a backup', () => {
  async function pickFileInSettings(fileText) {
    const dependencies = await openSettings();
    dependencies.fileService.setPickedFile(fileText);
    await pressControl(/Backup and restore/);
    const tablesBefore = await dumpTables(dependencies.database);
    await pressControl('Restore a backup');
    return { ...dependencies, tablesBefore };
  }

  const EMPTY_HISTORY_TEXT = JSON.stringify({ ...JSON.parse(BACKUP_TEXT), logs: [] });

  test('a newer file asks for an update and changes nothing', async () => {
    const { database, tablesBefore } = await pickFileInSettings(BACKUP_TEXT.replace('"version": 1', '"version": 2'));
    expect(screen.getByText(/newer version of Sorrel. Update the app/)).toBeOnTheScreen();
    expect(await dumpTables(database)).toEqual(tablesBefore);
  });

  test('canceling the picker for another file keeps the explanation open', async () => {
    const { fileService } = await pickFileInSettings('');
    fileService.setPickedFile(null);
    await pressControl('Choose another file');
    expect(screen.getByText(/This file is empty/)).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    const { database, tablesBefore } = await pickFileInSettings(EMPTY_HISTORY_TEXT);
    await pressControl('Cancel');
    expect(await dumpTables(database)).toEqual(tablesBefore);
  });

  test('confirming replaces the data and returns to Today', async () => {
    const { database } = await pickFileInSettings(EMPTY_HISTORY_TEXT);
    await pressControl('Replace my data');
    expect((await getLogTotals(database)).sessionCount).toBe(0);
    expect(screen).toHavePathname('/');
  });

  test('says how to turn on reminders that this device has not allowed', async () => {
    await pickFileInSettings(BACKUP_TEXT);
    await pressControl('Replace my data');
    expect(screen.getByText(/To get your reminders on this device/)).toBeOnTheScreen();
  });

  test('the welcome screen restores without onboarding', async () => {
    const dependencies = await createTestDependencies({ onboarded: false });
    dependencies.fileService.setPickedFile(BACKUP_TEXT);
    await renderApp(dependencies);
    await pressControl('Restore a backup');
    await pressControl('Restore');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });
});
