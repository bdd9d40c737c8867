import { screen } from 'expo-router/testing-library';

import { deleteAllData } from '@/usecases/data/deleteAllData';

import { createWatchCompletion } from '../../dev/fakeWatchService';
import { advanceTime, pressControl, renderApp, setAppState, waitForBackgroundSyncs } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

async function launchPairedApp(initialUrl = '/') {
  const services = await createTestDependencies();
  await renderApp(services, initialUrl);
  await waitForBackgroundSyncs();
  return services;
}

describe('the snapshot', () => {
  it('is published after Today has appeared, with the session that Today shows', async () => {
    const services = await createTestDependencies();

    await renderApp(services);
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(services.widgetService.store.getState().snapshot).toBeNull();

    await waitForBackgroundSyncs();
    expect(screen.getByText(services.widgetService.store.getState().snapshot.days[0].plan.title)).toBeOnTheScreen();
  });

  it('is published at once when the app is left right after a change', async () => {
    const { widgetService } = await launchPairedApp();

    await pressControl(/Quicker/, 'checkbox');
    await setAppState('background');

    expect(widgetService.store.getState().snapshot.days[0].plan.minutes).toBe(10);
  });

  it('is emptied by Delete all data', async () => {
    const services = await launchPairedApp();

    await deleteAllData(services);

    expect(services.widgetService.store.getState().snapshot.days).toEqual([]);
    expect(services.watchService.store.getState().snapshot.days).toEqual([]);
  });
});

it('shows a session that the watch finishes while Today is open', async () => {
  const { watchService, clock } = await launchPairedApp();

  watchService.deliverCompletion(createWatchCompletion(watchService.store.getState().snapshot, clock.getNow()));
  await advanceTime(0);

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});

describe('while the Player is open', () => {
  async function startSession() {
    const { watchService } = await launchPairedApp();
    const publishPhoneRun = jest.spyOn(watchService, 'publishPhoneRun');
    await pressControl('Start');
    return () => publishPhoneRun.mock.calls.map(([message]) => message.run);
  }

  it('tells the watch of the get-ready interval and the step, and of no tick', async () => {
    const listSentRuns = await startSession();

    await advanceTime(25_000);

    expect(listSentRuns().map((run) => [run.stepIndex, run.steps[0].transitionSec])).toEqual([
      [0, 10],
      [0, 0],
    ]);
  });

  it('tells the watch of a skip, a pause and the exit', async () => {
    const listSentRuns = await startSession();

    for (const name of ['Skip', 'Pause', 'Exit']) await pressControl(name);

    expect(listSentRuns().slice(1)).toMatchObject([
      { stepIndex: 1, isPaused: false },
      { stepIndex: 1, isPaused: true },
      null,
    ]);
  });
});
