import { screen } from 'expo-router/testing-library';

import { QUESTIONS } from '@/components/preferences/questions';
import { getStoredProfile } from '@/db/repositories/profileRepository';
import { loadHistoryDetail, loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';

import { createPopulatedDevice } from '../support/populateDevice';
import { pressControl, renderApp } from '../support/renderApp';
import { silenceHandledFailures } from '../support/silenceHandledFailures';

silenceHandledFailures();

test.each([
  ['minutes_per_day = 0', { minutesPerDay: 15 }],
  ['liked_styles = avoided_styles', { likedStyles: [] }],
])('a profile with %s is explained, and repaired from its valid answers', async (assignment, expectedChanges) => {
  const dependencies = await createPopulatedDevice();
  const profile = await getStoredProfile(dependencies.database);
  await dependencies.database.execAsync(`UPDATE profiles SET ${assignment}`);

  await renderApp(dependencies);
  expect(screen.getByText(/Your history, programs and routines are safe/)).toBeOnTheScreen();
  await pressControl('Check my answers');
  for (let index = 0; index < QUESTIONS.length; index++) await pressControl('Continue');

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  expect(await getStoredProfile(dependencies.database)).toEqual({ ...profile, ...expectedChanges });
});

test('a session whose run is corrupt opens, and can be deleted', async () => {
  const dependencies = await createPopulatedDevice();
  await dependencies.database.execAsync("UPDATE runs SET steps = '['");
  const [entry] = await loadNewestHistoryEntries(dependencies, 1);

  await renderApp(dependencies, `/history/${entry.id}`);
  expect(screen.getByRole('heading', { name: entry.title })).toBeOnTheScreen();
  expect(screen.getByText(/movements couldn’t be read/)).toBeOnTheScreen();
  await pressControl('Delete from history');
  await pressControl('Delete session');

  expect(await loadHistoryDetail(dependencies, entry.id)).toBeNull();
});

test('an export says what it leaves out', async () => {
  const dependencies = await createPopulatedDevice();
  await dependencies.database.execAsync("UPDATE routines SET steps = '['");
  await renderApp(dependencies, '/settings/backup');
  await pressControl('Export a backup');
  expect(screen.getByText(/leaves out 1 item that couldn’t be read/)).toBeOnTheScreen();
});
