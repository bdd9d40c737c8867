import { listViolatedTeachingRules } from '../teachingRules';
import { parseSteps } from './planFixtures';

const servesCoreGoal = (movement) => movement.goals.includes('core_strength');

/** Returns a valid session, with `middleDescriptions` inserted at the center of its main phase. */
function createSession(middleDescriptions, { warmUpSec = 60, lastMainId = 'heel-slides' } = {}) {
  const parsePhaseSteps = (phase, ...descriptions) => parseSteps(...descriptions).map((step) => ({ ...step, phase }));
  return [
    ...parsePhaseSteps('warm_up', `knee-sways ${warmUpSec}`, `pelvic-tilt ${warmUpSec}`),
    ...parsePhaseSteps(
      'main',
      'knee-fallouts 50',
      'footwork 50',
      'glute-bridge 50',
      'dead-bug 50',
      ...middleDescriptions,
    ),
    ...parsePhaseSteps('main', 'toe-taps 50', 'chest-lift 50', `${lastMainId} 120`),
    ...parsePhaseSteps('cool_down', 'floor-angels 50', 'knees-to-chest 50'),
  ];
}

test('a valid session breaks no rule', () => {
  expect(listViolatedTeachingRules(createSession([]), servesCoreGoal)).toEqual([]);
});

test.each([
  ['phase_shares', createSession([], { warmUpSec: 30 })],
  ['intensity_curve', createSession([], { lastMainId: 'teaser' })],
  ['position_blocks', createSession(['dart 30', 'saw 30', 'cobra 30', 'boat 30', 'locust 30'])],
  ['floor_standing_changes', createSession(['squat 30', 'frog-press 30', 'chair 30'])],
  [
    'side_lying_order',
    createSession(['clamshell 30 left', 'clamshell 30 right', 'side-kick 30 left', 'side-kick 30 right']),
  ],
])('%s is detected', (rule, steps) => {
  expect(listViolatedTeachingRules(steps, servesCoreGoal)).toEqual([rule]);
});

test('goal_share is detected', () => {
  expect(listViolatedTeachingRules(createSession([]), (movement) => movement.goals.includes('balance'))).toEqual([
    'goal_share',
  ]);
});
