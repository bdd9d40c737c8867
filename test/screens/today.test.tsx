import { fireEvent, screen } from 'expo-router/testing-library';

import { MOVEMENTS } from '@/catalog';
import { findPlan } from '@/db/repositories/planRepository';
import { listUnfinishedRuns } from '@/db/repositories/runRepository';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';
import { startRun } from '@/usecases/runs/startRun';

import { advanceTime, pressControl, renderApp, setAppState } from '../support/renderApp';
import { completeSession, createTestDependencies, playRunToEnd } from '../support/testDependencies';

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
  fireEvent.press(screen.getAllByRole('button', { name: /[a-z] · / })[0]);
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

test('Fern says that a session on a rest day makes up a missed day', async () => {
  const dependencies = await createTestDependencies();
  await completeSession(dependencies);
  dependencies.clock.setTime('2027-01-07T09:00');
  await renderApp(dependencies);
  expect(screen.getByText(/a session today keeps your streak going/)).toBeOnTheScreen();
});

test('Fern asks for nothing on a rest day that follows a finished day', async () => {
  const dependencies = await createTestDependencies();
  await completeSession(dependencies);
  dependencies.clock.setTime('2027-01-05T09:00');
  await renderApp(dependencies);
  expect(screen.getByText(/Rest is part of the practice/)).toBeOnTheScreen();
});

describe('after the second free session has started on Wednesday', () => {
  async function renderAt(time) {
    const dependencies = await createTestDependencies();
    await completeSession(dependencies);
    dependencies.clock.setTime('2027-01-06T09:00');
    await startRun(dependencies, { kind: 'daily' });
    dependencies.clock.setTime(time);
    await renderApp(dependencies);
  }

  test('Wednesday’s session is not called Premium', async () => {
    await renderAt('2027-01-06T10:00');
    expect(screen.queryByText(/Premium/)).toBeNull();
  });

  test('the week strip says that Friday’s session needs Premium', async () => {
    await renderAt('2027-01-06T10:00');
    await pressControl(/^Fri 8/);
    expect(screen.getByText(/this one needs Premium/)).toBeOnTheScreen();
  });

  test('Fern says on Friday when free sessions return', async () => {
    await renderAt('2027-01-08T09:00');
    expect(screen.getByText(/Your free sessions return on Monday/)).toBeOnTheScreen();
  });
});

test('another variant of a started session says that it starts again', async () => {
  const dependencies = await createTestDependencies();
  await startRun(dependencies, { kind: 'daily' });
  await renderApp(dependencies);
  expect(screen.queryByText(/starts from the first step/)).toBeNull();
  await pressControl('Quicker', 'checkbox');
  expect(screen.getByText(/starts from the first step/)).toBeOnTheScreen();
});

test('the Summary of a session that crossed midnight names the new day’s session', async () => {
  const dependencies = await createTestDependencies({ time: '2027-01-10T23:55' });
  const { runId } = await startRun(dependencies, { kind: 'daily' });
  dependencies.clock.setTime('2027-01-11T00:15');
  await playRunToEnd(dependencies, runId);
  await renderApp(dependencies, `/summary/${runId}`);
  expect(screen.getByText('Your next session is later today.')).toBeOnTheScreen();
});
