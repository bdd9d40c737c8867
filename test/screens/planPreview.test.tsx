import { fireEvent, screen } from 'expo-router/testing-library';

import { getMovement } from '@/catalog';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';
import { startRun } from '@/usecases/runs/startRun';

import { advanceTime, pressControl, renderApp, setAppState } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

async function openFirstStep() {
  fireEvent.press(screen.getAllByRole('button', { name: /\d:\d\d/ })[0]);
  await advanceTime(0);
}

test('a step opens its movement’s guidance', async () => {
  await renderApp(await createTestDependencies());
  await pressControl(/^Preview/);
  await openFirstStep();
  expect(screen.getByRole('heading', { name: 'Common mistakes' })).toBeOnTheScreen();
});

test('today’s preview gives way to Today at midnight', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  await pressControl(/^Preview/);
  dependencies.clock.setTime('2027-01-05T00:00');
  await advanceTime(1000);
  expect(screen.getByRole('heading', { name: 'Rest day' })).toBeOnTheScreen();
});

test('a movement above yesterday’s preview stays open, and Back leads to Today', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  await pressControl(/^Preview/);
  await openFirstStep();
  dependencies.clock.setTime('2027-01-05T08:00');
  await setAppState('active');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test.each([
  ['saved', false],
  ['started', true],
])('a %s session does not list a movement that was hidden since', async (_state, isStarted) => {
  const dependencies = await createTestDependencies();
  const { plan } = await loadCoachOverview(dependencies);
  await setPlanSaved(dependencies, plan.id, true);
  if (isStarted) await startRun(dependencies, { kind: 'coach', planId: plan.id });
  const movement = getMovement(plan.steps[0].movementId);
  await setMovementHidden(dependencies, movement.id, true);

  await renderApp(dependencies, `/plans/${plan.id}`);
  expect(screen.getByRole('heading', { name: plan.title })).toBeOnTheScreen();
  expect(screen.queryByText(movement.name)).toBeNull();
});
