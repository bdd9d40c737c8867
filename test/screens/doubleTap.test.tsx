import { fireEvent, screen } from 'expo-router/testing-library';

import { listUnfinishedRuns } from '@/db/repositories/runRepository';
import { pauseProgram } from '@/usecases/programs/updateEnrollment';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { renderPlayer } from '../support/renderPlayer';
import { completeSession, createTestDependencies } from '../support/testDependencies';

let timestamp = 0;

/** Touches the button `delayMs` after the previous touch. */
async function tapButton(name, { delayMs = 1000, pageY = 800 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { timestamp, pageX: 200, pageY } });
  await advanceTime(0);
}

test('a double tap on Continue does not start the day whose button takes its position', async () => {
  const dependencies = await createTestDependencies();
  await completeSession(dependencies, { kind: 'program', programId: 'first-steps', dayNumber: 1 });
  await pauseProgram(dependencies, 'first-steps');
  await renderApp(dependencies, '/programs/first-steps');
  await tapButton('Continue');
  await tapButton('Start day 2', { delayMs: 200 });
  expect(await listUnfinishedRuns(dependencies.database)).toEqual([]);
});

test.each([
  ['a double tap on Back goes back once', { delayMs: 200, pageY: 805 }, '/settings'],
  ['a later tap in the same position counts', { delayMs: 400 }, '/'],
  ['a quick tap in another position counts', { delayMs: 200, pageY: 750 }, '/'],
])('%s', async (_title, secondTap, expectedPathname) => {
  const app = await renderApp(await createTestDependencies());
  await pressControl('Settings');
  await pressControl('Privacy');
  await tapButton('Back');
  await tapButton('Back', secondTap);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('a stepper counts both taps of a double tap', async () => {
  const { dependencies } = await renderPlayer();
  const getStepSec = async () => (await listUnfinishedRuns(dependencies.database))[0].steps[0].sec;
  const initialSec = await getStepSec();
  await pressControl('Adjust session');
  await tapButton(/^Lengthen/);
  await tapButton(/^Lengthen/, { delayMs: 200 });
  expect(await getStepSec()).toBe(initialSec + 30);
});
