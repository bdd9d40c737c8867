import { findProgram, PROGRAMS } from '@/catalog';

import { getDayState, getProgramStatus, recommendProgram } from '..';

const FIRST_STEPS = findProgram('first-steps');

function listDayStates(enrollment) {
  const status = getProgramStatus(FIRST_STEPS, enrollment, false);
  return FIRST_STEPS.days.map((day) => getDayState(status, day));
}

test('the days before the current one are done', () => {
  expect(listDayStates({ state: 'paused', currentDay: 3 }).slice(0, 4)).toEqual([
    'done',
    'done',
    'current',
    'upcoming',
  ]);
});

test('the last day is done only once the program is completed', () => {
  expect(['active', 'completed'].map((state) => listDayStates({ state, currentDay: 7 }).at(-1))).toEqual([
    'current',
    'done',
  ]);
});

test('a stored day beyond the end shows the last day', () => {
  expect(getProgramStatus(FIRST_STEPS, { state: 'active', currentDay: 99 }, false).currentDay.dayNumber).toBe(7);
});

test.each([
  [false, 'advanced', 'balance', 'first-steps'],
  [true, 'beginner', 'stress_relief', 'first-steps'],
  [true, 'intermediate', 'balance', 'steady-on-your-feet'],
  [true, 'intermediate', 'stress_relief', 'evening-unwind'],
  [true, 'advanced', 'core_strength', 'classical-mat'],
])(
  'with premiumActive %s, level %s and goal %s, the recommendation is %s',
  (premiumActive, level, goal, expectedId) => {
    const statuses = PROGRAMS.map((program) => getProgramStatus(program, null, premiumActive));
    expect(recommendProgram(statuses, { level, goals: [goal] }).program.id).toBe(expectedId);
  },
);
