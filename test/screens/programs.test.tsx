import { screen } from 'expo-router/testing-library';

import { listUnfinishedRuns } from '@/db/repositories/runRepository';
import { pauseProgram } from '@/usecases/programs/updateEnrollment';

import { completeProgramDays } from '../support/completeProgramDays';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

const FIRST_STEPS_PATH = '/programs/first-steps';

async function renderAfterDays(dayCount, path, options = { premium: true }) {
  const dependencies = await createTestDependencies(options);
  await completeProgramDays(dependencies, 'first-steps', dayCount);
  await renderApp(dependencies, path);
  return dependencies;
}

async function listStartedDays({ database }) {
  return (await listUnfinishedRuns(database)).map((run) => run.programDay);
}

test('the list shows the progress of a program', async () => {
  await renderAfterDays(2, '/programs');
  expect(screen.getByRole('progressbar', { name: '2 of 7 days done' })).toBeOnTheScreen();
});

test('Today starts the next day of an active program', async () => {
  const dependencies = await renderAfterDays(2, '/');
  await pressControl('Start day 3 of First steps on the mat');
  expect(await listStartedDays(dependencies)).toEqual([{ programId: 'first-steps', dayNumber: 3 }]);
});

test('Today leaves out a paused program', async () => {
  const dependencies = await createTestDependencies();
  await completeProgramDays(dependencies, 'first-steps', 1);
  await pauseProgram(dependencies, 'first-steps');
  await renderApp(dependencies);
  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  expect(screen.queryByText('First steps on the mat')).toBeNull();
});

test('a finished day can be replayed', async () => {
  const dependencies = await renderAfterDays(2, FIRST_STEPS_PATH);
  await pressControl(/^Find your center/);
  await pressControl('Replay day 1');
  expect(await listStartedDays(dependencies)).toEqual([{ programId: 'first-steps', dayNumber: 1 }]);
});

test('a later day has a preview that says when it opens', async () => {
  await renderAfterDays(0, FIRST_STEPS_PATH);
  await pressControl(/^Stand tall/);
  expect(screen.getByText('This day opens when you finish day 3.')).toBeOnTheScreen();
});

test('a preview shows the steps after "Go easy on" areas are applied', async () => {
  await renderAfterDays(0, FIRST_STEPS_PATH, { preferences: { cautionAreas: ['neck'] } });
  await pressControl(/^Find your center/);
  expect(screen.getByText(/Fern changed 1 movement /)).toBeOnTheScreen();
  expect(screen.queryByText('Chest lift')).toBeNull();
});

test('Restart asks first, and then offers day 1', async () => {
  await renderAfterDays(2, FIRST_STEPS_PATH);
  await pressControl('Restart');
  await pressControl('Restart program');
  expect(screen.getByRole('button', { name: 'Start day 1' })).toBeOnTheScreen();
});

test('a program above the user’s level says so before it starts', async () => {
  const dependencies = await renderAfterDays(0, '/programs/classical-mat');
  await pressControl('Start day 1');
  expect(screen.getByText(/This program is Advanced, and your level is Beginner/)).toBeOnTheScreen();
  expect(await listStartedDays(dependencies)).toEqual([]);
  await pressControl('Start anyway');
  expect(await listStartedDays(dependencies)).toEqual([{ programId: 'classical-mat', dayNumber: 1 }]);
});

test('a completed program points to the next one', async () => {
  await renderAfterDays(7, FIRST_STEPS_PATH);
  expect(screen.getByText('Program complete')).toBeOnTheScreen();
  await pressControl(/^Desk posture reset/);
  expect(screen.getByRole('heading', { name: 'Desk posture reset' })).toBeOnTheScreen();
});

describe('by deep link, for a free user', () => {
  test('a Premium program offers only the Paywall', async () => {
    await renderAfterDays(0, '/programs/deep-core', {});
    expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
    await pressControl('Unlock with Premium');
    expect(screen).toHavePathnameWithParams('/paywall?reason=program');
  });

  test('the starter program starts no third session of the week', async () => {
    await renderAfterDays(2, FIRST_STEPS_PATH, {});
    await pressControl('Start day 3');
    expect(screen).toHavePathnameWithParams('/paywall?reason=quota');
  });
});
