import { fireEvent, screen } from 'expo-router/testing-library';
import { captureRef } from 'react-native-view-shot';

import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { createSampleBackup } from '../../dev/sample/sampleBackup';
import { BACKUP } from '../support/backupFixture';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'cG5n') }));

async function openProgress({ premium = false, backup = BACKUP, url = '/progress' } = {}) {
  const dependencies = await createTestDependencies({ premium });
  if (backup) await restoreBackup(dependencies, backup);
  await renderApp(dependencies, url);
  return dependencies;
}

test('without history, Progress leads to Today', async () => {
  await openProgress({ backup: null });
  await pressControl('Go to Today');
  expect(screen).toHavePathname('/');
});

test('shows the earned milestones and the progress toward the next', async () => {
  await openProgress();
  expect(screen.getByLabelText('First session: earned')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Next: 5 sessions' })).toHaveAccessibilityValue({ now: 40 });
});

test('explains how rest days affect the streak', async () => {
  await openProgress();
  await pressControl('Rest days never break your streak');
  expect(screen.getByText(/make it up before the next one/)).toBeOnTheScreen();
});

test('a free user sees what Premium adds, and no chart', async () => {
  await openProgress();
  expect(screen.queryByLabelText(/Active minutes by day/)).toBeNull();
  await pressControl('See Premium');
  expect(screen).toHavePathname('/paywall');
});

test('the chart pages back to the first week, and has a text alternative', async () => {
  await openProgress({ premium: true });
  await pressControl('Previous week');
  expect(screen.getByLabelText('Active minutes by day: Wednesday 2, Friday 3')).toBeOnTheScreen();
  expect(screen.getByText(/2 sessions in your first week/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('an empty week has an invitation and nothing to share', async () => {
  await openProgress({ premium: true });
  expect(screen.getByText(/The week is still open/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share summary' })).toBeNull();
});

test('a failed capture of the summary can be retried', async () => {
  const { fileService } = await openProgress({ premium: true });
  captureRef.mockRejectedValueOnce(new Error('capture failure'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pressControl('Previous week');
  await pressControl('Share summary');
  await pressControl('Share picture');
  await pressControl('Try again');
  expect(fileService.sharedFiles).toMatchObject([{ name: 'sorrel-week-2026-12-28.png', content: 'cG5n' }]);
});

test('a day of the calendar opens its session and its movements', async () => {
  await openProgress();
  await pressControl('Previous month');
  await pressControl('Wednesday, Dec 30, 1 session', 'radio');
  fireEvent.press(screen.getAllByRole('button', { name: /Core and calm/ })[1]);
  await advanceTime(0);
  expect(screen.getByText('Glute bridge')).toBeOnTheScreen();
  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

test('a deleted session leaves the list below', async () => {
  await openProgress();
  await pressControl(/Core and calm/);
  await pressControl('Delete from history');
  await pressControl('Delete session');
  expect(screen).toHavePathname('/progress');
  expect(screen.queryByText('Core and calm')).toBeNull();
});

test('a link to a missing session says so', async () => {
  await openProgress({ url: '/history/missing' });
  expect(screen.getByText(/couldn’t find that session/)).toBeOnTheScreen();
});

test('a long history renders only its first rows', async () => {
  const backup = createSampleBackup({ today: '2027-01-04', dayCount: 700, preferredDays: [1, 3, 5] });
  await openProgress({ backup, url: '/history' });
  expect(screen.getAllByText(/ · \d+ min$/).length).toBeLessThanOrEqual(30);
});
