import { getMovement } from '@/catalog';
import { NO_COACH_FILTERS } from '@/types/coach';

import { completeRatedSessions } from '../../../../test/support/completeRatedSessions';
import { completeSession, createTestDependencies } from '../../../../test/support/testDependencies';
import { cleanUpAtLaunch } from '../../cleanUpAtLaunch';
import { setMovementHidden } from '../../profile/setMovementHidden';
import { startRun } from '../../runs/startRun';
import { loadCoachOverview } from '../loadCoachOverview';
import { loadSavedSessions } from '../loadSavedSessions';
import { rerollSuggestion } from '../rerollSuggestion';
import { setCoachFilters } from '../setCoachFilters';
import { setPlanSaved } from '../setPlanSaved';

const THIRTY_MINUTES = { ...NO_COACH_FILTERS, minutes: 30 };

async function loadPlan(dependencies) {
  return (await loadCoachOverview(dependencies)).plan;
}

function rerollConcurrently(dependencies, count) {
  return Promise.all(Array.from({ length: count }, () => rerollSuggestion(dependencies)));
}

describe('the suggestion', () => {
  test('is the same on reopening, even when a new idea has come up', async () => {
    const dependencies = await createTestDependencies();
    await completeRatedSessions(dependencies, [null]);
    const overview = await loadCoachOverview(dependencies);
    dependencies.clock.setTime('2027-01-05T21:00');
    expect(await loadCoachOverview(dependencies)).toEqual(overview);
  });

  test('is replaced once its reason is no longer true', async () => {
    const dependencies = await createTestDependencies();
    await completeSession(dependencies);
    dependencies.clock.setTime('2027-01-06T00:30');
    expect((await loadPlan(dependencies)).reason).toContain('getting late');
    dependencies.clock.setTime('2027-01-06T08:00');
    expect((await loadPlan(dependencies)).reason).not.toContain('getting late');
  });

  test('stops calling a session the first after one is logged', async () => {
    const dependencies = await createTestDependencies();
    const plan = await loadPlan(dependencies);
    await completeSession(dependencies, { kind: 'coach', planId: plan.id });
    expect([plan, await loadPlan(dependencies)].map(({ reason }) => reason.includes('first session'))).toEqual([
      true,
      false,
    ]);
  });

  test('leaves out a movement that was hidden after it was made', async () => {
    const dependencies = await createTestDependencies();
    const { movementId } = (await loadPlan(dependencies)).steps[0];
    await setMovementHidden(dependencies, movementId, true);
    expect((await loadPlan(dependencies)).steps.map((step) => step.movementId)).not.toContain(movementId);
  });

  test('has no locked movement after Premium ends', async () => {
    const dependencies = await createTestDependencies({ premium: true });
    setCoachFilters(dependencies, THIRTY_MINUTES);
    await loadPlan(dependencies);
    dependencies.setEntitlement({ premiumActive: false });
    expect((await loadPlan(dependencies)).steps.map((step) => getMovement(step.movementId).tier)).not.toContain(
      'premium',
    );
  });

  test.each([
    ['"too hard" yesterday', ['too_hard'], '2027-01-05T09:00', 'worked hard yesterday'],
    ['four sessions', [null, null, null, null], '2027-01-09T09:00', 'One more session makes 5'],
    ['a month away', [null], '2027-02-04T09:00', 'Welcome back'],
  ])('responds to %s', async (_name, answers, time, expectedText) => {
    const dependencies = await createTestDependencies({ premium: true });
    await completeRatedSessions(dependencies, answers);
    dependencies.clock.setTime(time);
    expect((await loadPlan(dependencies)).reason).toContain(expectedText);
  });
});

describe('rerolls', () => {
  test('a free user gets three, however fast the presses come', async () => {
    expect(await rerollConcurrently(await createTestDependencies(), 4)).toEqual([
      'rerolled',
      'rerolled',
      'rerolled',
      'limit_reached',
    ]);
  });

  test('the next local date has three again', async () => {
    const dependencies = await createTestDependencies({ time: '2027-01-04T23:55' });
    await rerollConcurrently(dependencies, 3);
    dependencies.clock.setTime('2027-01-05T00:05');
    expect((await loadCoachOverview(dependencies)).remainingRerollCount).toBe(3);
  });

  test('Premium has no limit', async () => {
    expect(await rerollConcurrently(await createTestDependencies({ premium: true }), 15)).toEqual(
      Array(15).fill('rerolled'),
    );
  });

  test('passed suggestions are not kept', async () => {
    const dependencies = await createTestDependencies();
    await rerollConcurrently(dependencies, 3);
    expect(await dependencies.database.getAllAsync("SELECT id FROM plans WHERE source = 'coach'", [])).toHaveLength(1);
  });
});

describe('filters', () => {
  test('need Premium', async () => {
    expect(setCoachFilters(await createTestDependencies(), THIRTY_MINUTES)).toBe('premium_required');
  });

  test('end with the day', async () => {
    const dependencies = await createTestDependencies({ premium: true });
    setCoachFilters(dependencies, THIRTY_MINUTES);
    dependencies.clock.setTime('2027-01-05T09:00');
    expect((await loadCoachOverview(dependencies)).filters).toEqual(NO_COACH_FILTERS);
  });
});

describe('a saved suggestion', () => {
  test('survives a reroll and later launches', async () => {
    const dependencies = await createTestDependencies();
    const plan = await loadPlan(dependencies);
    await setPlanSaved(dependencies, plan.id, true);
    await rerollSuggestion(dependencies);
    dependencies.clock.setTime('2027-03-01T09:00');
    await cleanUpAtLaunch(dependencies);
    expect(await loadSavedSessions(dependencies)).toEqual([
      { plan: { ...plan, savedForLater: true }, status: 'ready' },
    ]);
  });

  test('with locked movements stays listed, and needs Premium to start', async () => {
    const dependencies = await createTestDependencies({ premium: true });
    setCoachFilters(dependencies, THIRTY_MINUTES);
    const plan = await loadPlan(dependencies);
    await setPlanSaved(dependencies, plan.id, true);
    dependencies.setEntitlement({ premiumActive: false });
    expect(await loadSavedSessions(dependencies)).toMatchObject([{ status: 'locked' }]);
    expect(await startRun(dependencies, { kind: 'coach', planId: plan.id })).toMatchObject({
      status: 'premium_required',
    });
  });
});
