import { listBrokenTeachingRules } from '../teachingRules';
import { parseSteps } from './planFixtures';

const servesCoreGoal = (movement) => movement.goals.includes('core_strength');

/** Returns a sound session, with `middleDescriptions` inserted at the center of its main phase. */
function createSession(middleDescriptions, { warmUpSec = 60, lastMainId = 'heel-slides' } = {}) {
  const inPhase = (phase, ...descriptions) => parseSteps(...descriptions).map((step) => ({ ...step, phase }));
  return [
    ...inPhase('warm_up', `knee-sways ${warmUpSec}`, `pelvic-tilt ${warmUpSec}`),
    ...inPhase('main', 'knee-fallouts 50', 'footwork 50', 'glute-bridge 50', 'dead-bug 50', ...middleDescriptions),
    ...inPhase('main', 'toe-taps 50', 'chest-lift 50', `${lastMainId} 120`),
    ...inPhase('cool_down', 'floor-angels 50', 'knees-to-chest 50'),
  ];
}

test('a sound session breaks no rule', () => {
  expect(listBrokenTeachingRules(createSession([]), servesCoreGoal)).toEqual([]);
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
  expect(listBrokenTeachingRules(steps, servesCoreGoal)).toEqual([rule]);
});

test('goal_share is detected', () => {
  expect(listBrokenTeachingRules(createSession([]), (movement) => movement.goals.includes('balance'))).toEqual([
    'goal_share',
  ]);
});
