import fc from 'fast-check';

import { FEEDBACK_OPTIONS } from '@/types/log';
import { MILESTONE_KINDS } from '@/types/milestone';
import { CAUTION_AREAS, GOALS, LEVELS, PHASES, STYLES } from '@/types/movement';
import { MINUTES_PER_DAY_OPTIONS } from '@/types/profile';
import { APPEARANCES, WEIGHT_UNITS } from '@/types/settings';
import { fromEpochDay } from '@/utils/localDate';

const createRecord = (model) => fc.record(model, { noNullPrototype: true });
const createUniqueList = (keyField, model) =>
  fc.uniqueArray(createRecord(model), { selector: (record) => record[keyField] });
/** Adds ids by index, for a table that has a second unique field. */
const assignIds = (records) => records.map((record, index) => ({ ...record, id: `id-${index}` }));

const id = fc.string({ minLength: 1 });
const text = fc.string({ unit: 'binary', maxLength: 38 }).map((value) => `[${value}]`);
const date = fc.integer({ min: 18_000, max: 22_000 }).map(fromEpochDay);
const timestamp = fc.integer({ min: 0, max: 2_000_000_000_000 });
const seconds = fc.double({ min: 0, max: 300, noNaN: true });
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const source = fc.constantFrom('daily', 'coach', 'program', 'routine');
const variant = fc.constantFrom('standard', 'lighter', 'quicker');
const dayNumber = fc.integer({ min: 1, max: 30 });

const stepModel = {
  movementId: id,
  sec: fc.integer({ min: 15, max: 300 }),
  side: fc.constantFrom('none', 'left', 'right'),
  phase: fc.constantFrom(...PHASES),
};
const steps = fc.array(createRecord(stepModel), { minLength: 1 });
const draftModel = { steps, estMinutes: fc.integer({ min: 1, max: 200 }), title: text, reason: text };

const runs = createUniqueList('id', {
  id,
  planId: id,
  source,
  variant,
  title: text,
  steps: fc.array(createRecord({ ...stepModel, playedSec: seconds }), { minLength: 1 }),
  programDay: fc.option(createRecord({ programId: id, dayNumber })),
  state: fc.constantFrom('in_progress', 'paused', 'completed', 'abandoned'),
  stepIndex: fc.nat(1),
  elapsedInStepSec: seconds,
  countsTowardQuota: fc.boolean(),
  startedAt: timestamp,
  startDate: date,
  lastOpenedDate: date,
  updatedAt: timestamp,
});

const createLog = (run) =>
  createRecord({
    runId: fc.constant(run.id),
    date,
    completedAt: timestamp,
    activeMinutes: fc.double({ min: 0, max: 200, noNaN: true }),
    kcalEstimate: fc.nat(2000),
    styles: fc.shuffledSubarray([...STYLES]),
    guided: fc.boolean(),
    feedback: fc.option(fc.constantFrom(...FEEDBACK_OPTIONS)),
  });

/** Generates any valid backup. */
export const backupArbitrary = runs.chain((generatedRuns) =>
  createRecord({
    exportedAt: timestamp,
    settings: createRecord({
      units: fc.constantFrom(...WEIGHT_UNITS),
      appearance: fc.constantFrom(...APPEARANCES),
      soundDefaults: createRecord({ music: fc.boolean(), cues: fc.boolean(), haptics: fc.boolean() }),
    }),
    profile: createRecord({
      id,
      goals: fc.subarray([...GOALS], { minLength: 1 }),
      minutesPerDay: fc.constantFrom(...MINUTES_PER_DAY_OPTIONS),
      preferredDays: weekdays,
      likedStyles: fc.subarray(STYLES.slice(0, 3)),
      avoidedStyles: fc.subarray(STYLES.slice(3)),
      level: fc.constantFrom(...LEVELS),
      cautionAreas: fc.subarray([...CAUTION_AREAS]),
      hiddenMovementIds: fc.array(id),
      levelChangedAt: timestamp,
      seed: fc.nat(2 ** 32 - 1),
      createdAt: timestamp,
    }),
    schedules: createUniqueList('startDate', { startDate: date, preferredDays: weekdays }),
    plans: createUniqueList('id', {
      ...draftModel,
      id,
      date,
      source,
      variant,
      savedForLater: fc.boolean(),
      standardDraft: fc.option(createRecord(draftModel)),
      generationInputs: fc.option(createRecord({ profileKey: text, premiumActive: fc.boolean() })),
      suggestionKeys: fc.option(createRecord({ ideaKey: text, inputsKey: text })),
    }),
    runs: fc.constant(generatedRuns),
    logs: fc.tuple(...generatedRuns.filter((run) => run.state === 'completed').map(createLog)).map(assignIds),
    milestones: createUniqueList('kind', {
      kind: fc.constantFrom(...MILESTONE_KINDS),
      earnedAt: timestamp,
      runId: id,
    }).map(assignIds),
    enrollments: createUniqueList('programId', {
      programId: id,
      state: fc.constantFrom('active', 'paused', 'completed'),
      currentDay: dayNumber,
      startedAt: timestamp,
      pausedAt: fc.option(timestamp),
    }),
    routines: createUniqueList('id', { id, name: text, steps, createdAt: timestamp, updatedAt: timestamp }),
    favorites: createUniqueList('movementId', { movementId: id, createdAt: timestamp }),
    reminders: createUniqueList('kind', {
      kind: fc.constantFrom('movement', 'program'),
      time: fc.constantFrom('00:00', '07:30', '23:59'),
      weekdays,
      enabled: fc.boolean(),
    }).map(assignIds),
    coachRerollCounts: createUniqueList('date', { date, count: fc.nat(50) }),
  }),
);
