import { estimateMinutes } from '@/engines/plan';
import { listViolatedConstraints } from '@/engines/plan/__tests__/listViolatedConstraints';
import { createRequest, listMovementIds } from '@/engines/plan/__tests__/planFixtures';
import { listViolatedTeachingRules } from '@/engines/plan/teachingRules';
import { GOALS, LEVELS } from '@/types/movement';

import { findProgram, PROGRAMS } from '..';

const DAYS = PROGRAMS.flatMap((program) => program.days);

/** Returns the non-empty results of `listProblems`, each with its day number. */
function listDayProblems(program, listProblems) {
  return program.days.flatMap((day) => listProblems(day).map((problem) => `day ${day.dayNumber}: ${problem}`));
}

test('the one free program has 7 beginner days', () => {
  const starterPrograms = PROGRAMS.filter(({ tier }) => tier === 'starter');
  expect(starterPrograms.map(({ id, level, days }) => [id, level, days.length])).toEqual([
    ['first-steps', 'beginner', 7],
  ]);
});

test('the Premium programs cover each goal and each level', () => {
  const covered = PROGRAMS.filter(({ tier }) => tier === 'premium').flatMap(({ goals, level }) => [...goals, level]);
  expect(covered).toEqual(expect.arrayContaining([...GOALS, ...LEVELS]));
});

test('at least seven Premium programs have 10 to 28 days', () => {
  const programs = PROGRAMS.filter(({ tier, days }) => tier === 'premium' && days.length >= 10 && days.length <= 28);
  expect(programs.length).toBeGreaterThanOrEqual(7);
});

test('no two days have the same movements', () => {
  expect(new Set(DAYS.map((day) => listMovementIds(day.steps).sort().join())).size).toBe(DAYS.length);
});

test('an unknown id finds no program', () => {
  expect(findProgram('constructor')).toBeUndefined();
});

describe.each(PROGRAMS)('$id', (program) => {
  test('each day lasts 8 to 30 minutes', () => {
    expect(
      program.days.map((day) => estimateMinutes(day.steps)).filter((minutes) => minutes < 8 || minutes > 30),
    ).toEqual([]);
  });

  test('each day keeps the hard constraints of the program’s level and tier', () => {
    const constraints = createRequest({ premiumActive: program.tier === 'premium', profile: { level: program.level } });
    expect(
      listDayProblems(program, ({ steps }) => listViolatedConstraints(steps, constraints, estimateMinutes(steps) * 60)),
    ).toEqual([]);
  });

  test('each day keeps the teaching rules', () => {
    const servesGoal = (movement) => movement.goals.some((goal) => program.goals.includes(goal));
    expect(listDayProblems(program, ({ steps }) => listViolatedTeachingRules(steps, servesGoal))).toEqual([]);
  });

  test('the last day is the longest', () => {
    const minutes = program.days.map((day) => estimateMinutes(day.steps));
    expect(minutes.at(-1)).toBe(Math.max(...minutes));
  });

  test('the last day mostly revisits what earlier days taught', () => {
    const taughtIds = listMovementIds(program.days.slice(0, -1).flatMap((day) => day.steps));
    const lastIds = listMovementIds(program.days.at(-1).steps);
    expect(lastIds.filter((id) => taughtIds.includes(id)).length / lastIds.length).toBeGreaterThan(0.8);
  });

  test('each day’s cover shows one of its movements', () => {
    expect(program.days.filter((day) => !listMovementIds(day.steps).includes(day.coverMovementId))).toEqual([]);
  });

  test('the cover shows a movement of the program', () => {
    expect(listMovementIds(program.days.flatMap((day) => day.steps))).toContain(program.coverMovementId);
  });
});
