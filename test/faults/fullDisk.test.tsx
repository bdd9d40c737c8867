import { fireEvent, screen } from 'expo-router/testing-library';

import { QUESTIONS } from '@/components/preferences/questions';
import { findLogForRun } from '@/db/repositories/logRepository';

import { fillDisk } from './faultInjection';
import { createPopulatedDevice } from '../support/populateDevice';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { renderPlayer } from '../support/renderPlayer';
import { silenceHandledFailures } from '../support/silenceHandledFailures';
import { createTestDependencies } from '../support/testDependencies';
import { createStep, saveTestRoutine } from '../support/testRoutine';

silenceHandledFailures();

async function retryAfterFreeingSpace(freeSpace) {
  expect(screen.getAllByText(/Check that your device has free space/)).not.toEqual([]);
  expect(console.warn).toHaveBeenCalledWith(expect.any(String), expect.objectContaining({ code: 'SQLITE_FULL' }));
  await freeSpace();
  await pressControl('Try again');
}

test('onboarding can be retried with the same answers', async () => {
  const dependencies = await createTestDependencies({ onboarded: false });
  const freeSpace = await fillDisk(dependencies.database);
  await renderApp(dependencies);
  for (const label of ['Get started', 'I understand', 'Continue']) await pressControl(label);
  await pressControl(/30 minutes/, 'radio');
  for (let index = 1; index < QUESTIONS.length; index++) await pressControl('Continue');

  await retryAfterFreeingSpace(freeSpace);

  expect(screen.getByText(/^30 min/)).toBeOnTheScreen();
});

test('Start can be retried, and uses one free session', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  const freeSpace = await fillDisk(dependencies.database);
  await pressControl('Start');

  await retryAfterFreeingSpace(freeSpace);
  await pressControl('Exit');

  expect(screen.getByText(/^1 .*free session/)).toBeOnTheScreen();
});

test('a session plays on, and its finish can be retried', async () => {
  const { dependencies, runId } = await renderPlayer({ steps: [createStep('cat-cow', 15)] });
  const freeSpace = await fillDisk(dependencies.database);
  await advanceTime(5000);
  expect(screen.getByText(/Your progress didn’t save/)).toBeOnTheScreen();
  await advanceTime(20_000);

  await retryAfterFreeingSpace(freeSpace);

  expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
  expect(await findLogForRun(dependencies.database, runId)).toMatchObject({ activeMinutes: 0.25 });
});

test('the save on Exit can be retried', async () => {
  const { dependencies } = await renderPlayer();
  const freeSpace = await fillDisk(dependencies.database);
  await pressControl('Skip');
  await pressControl('Exit');
  await retryAfterFreeingSpace(freeSpace);
  expect(screen.getByText(/Step 2 of 3/)).toBeOnTheScreen();
});

test('Today can be retried when its plan could not be stored', async () => {
  const dependencies = await createTestDependencies();
  const freeSpace = await fillDisk(dependencies.database);
  await renderApp(dependencies);
  await retryAfterFreeingSpace(freeSpace);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('the app launches, and shows what is stored', async () => {
  const dependencies = await createPopulatedDevice();
  await fillDisk(dependencies.database);
  await renderApp(dependencies);
  expect(screen.getByText(/Step 2 of 3/)).toBeOnTheScreen();
});

describe('a failed save of a routine', () => {
  let freeSpace;

  const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name);

  beforeEach(async () => {
    const dependencies = await createTestDependencies();
    await saveTestRoutine(dependencies);
    freeSpace = await fillDisk(dependencies.database);
    await renderApp(dependencies, '/routines');
    await pressControl('Edit Evening');
    typeName('Morning');
    await pressControl('Save');
  });

  test('keeps the draft, and can be retried', async () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
    await retryAfterFreeingSpace(freeSpace);
    expect(screen.getByRole('button', { name: 'Edit Morning' })).toBeOnTheScreen();
  });

  test('offers no retry of the earlier draft after an edit', () => {
    typeName('Sunrise');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('offers no retry of a discarded draft', async () => {
    await pressControl('Back');
    await pressControl('Discard changes');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

test('a failure’s message leaves once the action succeeds through its own button', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  const freeSpace = await fillDisk(dependencies.database);
  await pressControl('Start');
  await freeSpace();
  await pressControl('Start');
  expect(screen.queryByText(/The session couldn’t start/)).toBeNull();
});
