import { calculateMainIntensity } from '@/engines/plan/__tests__/planFixtures';

import { completeRatedSessions } from '../../../../test/support/completeRatedSessions';
import { createTestDependencies } from '../../../../test/support/testDependencies';
import { createRequestContext } from '../../Dependencies';
import { ensureDailyPlans } from '../../plans/dailyPlans';
import { loadPlanRequest } from '../../plans/loadPlanRequest';
import { acceptLevelOffer, dismissLevelOffer, loadLevelOffer } from '../levelOffer';

const THREE_TOO_EASY = ['too_easy', 'too_easy', 'too_easy'];

async function createUserWithAnswers(answers, level = 'beginner') {
  const dependencies = await createTestDependencies({ premium: true, preferences: { level } });
  await completeRatedSessions(dependencies, answers);
  return dependencies;
}

test('the answer on the Summary shifts the intensity of the coming plans', async () => {
  const intensities = [];
  for (const feedback of ['too_hard', 'just_right', 'too_easy']) {
    const dependencies = await createUserWithAnswers([feedback, feedback], 'intermediate');
    intensities.push(calculateMainIntensity(await ensureDailyPlans(dependencies, '2027-01-18')));
  }
  expect(intensities[0]).toBeLessThan(intensities[1] - 0.2);
  expect(intensities[2]).toBeGreaterThan(intensities[1] + 0.2);
});

test('an unanswered session does not interrupt three "too easy" answers', async () => {
  const dependencies = await createUserWithAnswers(['too_easy', 'too_easy', null, 'too_easy']);
  expect(await loadLevelOffer(dependencies)).toBe('intermediate');
});

test('a dismissed offer returns only after three new answers', async () => {
  const dependencies = await createUserWithAnswers(THREE_TOO_EASY);
  dismissLevelOffer(dependencies);
  dependencies.clock.setTime('2027-01-08T09:00');
  const offers = [];
  for (const feedback of THREE_TOO_EASY) {
    await completeRatedSessions(dependencies, [feedback]);
    offers.push(await loadLevelOffer(dependencies));
  }
  expect(offers).toEqual([null, null, 'intermediate']);
});

describe('after the offer is accepted', () => {
  test('the same answers do not offer the level after it', async () => {
    const dependencies = await createUserWithAnswers(THREE_TOO_EASY);
    await acceptLevelOffer(dependencies, 'intermediate');
    expect(await loadLevelOffer(dependencies)).toBeNull();
  });

  test('plans start from the new level’s usual intensity', async () => {
    const dependencies = await createUserWithAnswers(THREE_TOO_EASY);
    await acceptLevelOffer(dependencies, 'intermediate');
    const request = await loadPlanRequest(dependencies.database, createRequestContext(dependencies), '2027-01-08');
    expect(request).toMatchObject({ profile: { level: 'intermediate' }, recentFeedback: [] });
  });
});
