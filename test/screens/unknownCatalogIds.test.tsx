import { screen } from 'expo-router/testing-library';

import { parseBackup } from '@/engines/backup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { BACKUP_TEXT } from '../backupFixture';
import { renderApp } from '../renderApp';
import { createTestDependencies } from '../testDependencies';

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

test.each([
  ['/', 'Good morning'],
  ['/explore', 'Explore'],
  ['/programs', 'Programs'],
  ['/programs/first-steps', /First steps/],
  ['/routines', 'Routines'],
  ['/saved', /Saved/],
  ['/progress', 'Recent'],
  ['/history/log-1', 'Core and calm'],
  ['/settings/hidden', 'Nothing hidden'],
])('%s opens after restoring a backup with unknown catalog ids', async (url, headingName) => {
  const dependencies = await createTestDependencies({ premium: true });
  await restoreBackup(dependencies, createBackupOfAnotherCatalog());
  await renderApp(dependencies, url);
  expect(screen.getByRole('heading', { name: headingName })).toBeOnTheScreen();
  expect(screen.queryByText('This didn’t load')).toBeNull();
});
