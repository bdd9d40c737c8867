import { screen } from 'expo-router/testing-library';

import { parseBackup } from '@/engines/backup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { BACKUP_TEXT } from '../support/backupFixture';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

/** Returns a backup of a release with other movements, another program, and more days in a known program. */
function createBackupOfAnotherCatalog() {
  const { backup } = parseBackup(BACKUP_TEXT.replace(/cat-cow|glute-bridge|bird-dog|side-plank/g, 'unknown-$&'));
  const enrollment = { ...backup.enrollments[0], state: 'active', pausedAt: null };
  return {
    ...backup,
    runs: [...backup.runs, { ...backup.runs[1], id: 'unfinished-run', state: 'in_progress', stepIndex: 1 }],
    enrollments: [
      { ...enrollment, currentDay: 99 },
      { ...enrollment, programId: 'unknown-program' },
    ],
  };
}

async function renderRestoredApp(url) {
  const dependencies = await createTestDependencies({ premium: true });
  await restoreBackup(dependencies, createBackupOfAnotherCatalog());
  await renderApp(dependencies, url);
}

test.each([
  ['/', 'Good morning'],
  ['/explore', 'Explore'],
  ['/programs', 'Programs'],
  ['/programs/first-steps', /First steps/],
  ['/routines', 'Routines'],
  ['/routines/routine-1', 'Edit routine'],
  ['/plans/plan-1', 'Unwind your spine'],
  ['/summary/run-1', 'Nicely done'],
  ['/saved', /Saved/],
  ['/progress', 'Recent'],
  ['/history/log-1', 'Core and calm'],
  ['/settings/hidden', 'Nothing hidden'],
])('%s opens after restoring a backup with unknown catalog ids', async (url, headingName) => {
  await renderRestoredApp(url);
  expect(screen.getByRole('heading', { name: headingName })).toBeOnTheScreen();
  expect(screen.queryByText('This didn’t load')).toBeNull();
});

test('a resumed run says that a movement was swapped, and can be finished', async () => {
  await renderRestoredApp('/');
  await pressControl('Resume');
  expect(screen.getByText(/no longer in the library was swapped/)).toBeOnTheScreen();
  while (screen.queryByRole('button', { name: 'Skip' })) await pressControl('Skip');
  expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
});

test('a routine with no known movement says so', async () => {
  await renderRestoredApp('/routines');
  await pressControl(/^Play /);
  expect(screen.getByText(/movements are no longer in the library/)).toBeOnTheScreen();
});
