import { fireEvent, screen } from 'expo-router/testing-library';

import { MOVEMENTS } from '@/catalog';
import { findPlan } from '@/db/repositories/planRepository';
import { listUnfinishedRuns } from '@/db/repositories/runRepository';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';
import { startRun } from '@/usecases/runs/startRun';

import { advanceTime, pressControl, renderApp, setAppState } from '../renderApp';
import { completeSession, createTestDependencies } from '../testDependencies';

test('an open app rolls over at midnight', async () => {
  const dependencies = await createTestDependencies({ time: '2027-01-04T23:59' });
  await renderApp(dependencies);
  dependencies.clock.setTime('2027-01-05T00:00');
  await advanceTime(1000);
  expect(screen.getByRole('heading', { name: 'Rest day' })).toBeOnTheScreen();
});

test('a return to the foreground shows the new day at once', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  dependencies.clock.setTime('2027-01-09T15:00');
  await setAppState('active');
  expect(screen.getByText('Your next session is on Monday.')).toBeOnTheScreen();
});

test('Move anyway opens the Player on a rest day', async () => {
  await renderApp(await createTestDependencies({ time: '2027-01-05T09:00' }));
  await pressControl('Move anyway');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a finished day shows that it is done', async () => {
  const dependencies = await createTestDependencies();
  await completeSession(dependencies);
  await renderApp(dependencies);
  expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mon 4, done' })).toBeOnTheScreen();
});

test('the two chips are exclusive, and report their state', async () => {
  await renderApp(await createTestDependencies());
  await pressControl('Quicker', 'checkbox');
  await pressControl('Lighter', 'checkbox');
  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
    screen.getByRole('checkbox', { name: 'Lighter' }),
  ]);
  expect(screen.getByText(/^16 min/)).toBeOnTheScreen();
});

test('a movement swapped in the preview is the one that plays', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  const [originalStep] = (await findPlan(dependencies.database, 'daily-2027-01-04')).steps;
  await pressControl(/^Preview/);
  fireEvent.press(screen.getAllByRole('button', { name: /^Swap / })[0]);
  fireEvent.press(screen.getAllByRole('button', { name: / · / })[0]);
  await advanceTime(0);
  await pressControl('Start');

  const [run] = await listUnfinishedRuns(dependencies.database);
  expect(run.steps[0].movementId).not.toBe(originalStep.movementId);
});

test('Discard first says that the free session stays spent', async () => {
  const dependencies = await createTestDependencies();
  await startRun(dependencies, { kind: 'daily' });
  await renderApp(dependencies);
  await pressControl('Discard');
  expect(screen.getByText(/free session that it used stays spent/)).toBeOnTheScreen();
  await pressControl('Discard session');
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('a pool that is too small links to the settings that narrow it', async () => {
  const dependencies = await createTestDependencies();
  for (const { id, phases } of MOVEMENTS) {
    if (phases.includes('cool_down')) await setMovementHidden(dependencies, id, true);
  }
  const app = await renderApp(dependencies);
  await pressControl('Hidden movements');
  expect(app.getPathname()).toBe('/settings/hidden');
});
