import fc from 'fast-check';

import {
  adjustStepLength,
  advancePlayback,
  applySwappedSteps,
  calculateActiveMinutes,
  createRunProgress,
  endTransition,
  getCountdownSec,
  isFinished,
  isGettingReady,
  moveUpcomingStep,
  pausePlayback,
  repeatStep,
  resumePlayback,
  skipStep,
  startPlayback,
} from '..';
import { calculateTotalSec } from '../../plan';

const createStep = (movementId, sec) => ({ movementId, sec, side: 'none', phase: 'main' });
const STEPS = [createStep('pelvic-tilt', 60), createStep('glute-bridge', 30), createStep('squat', 30)];

const startAtTransition = (steps = STEPS) => startPlayback(createRunProgress(steps), 0);
const startAtFirstStep = (steps) => endTransition(startAtTransition(steps));
const listMovementIds = (playback) => playback.steps.map((step) => step.movementId);

describe('the timer', () => {
  test('reads 27 after 30 ticks of 1,100 ms in a 60 s step', () => {
    let playback = startAtFirstStep();
    for (let tick = 1; tick <= 30; tick++) playback = advancePlayback(playback, tick * 1100);
    expect(getCountdownSec(playback)).toBe(27);
  });

  test('has played 12 s after eight pauses, each after 1,500 ms', () => {
    let playback = startAtFirstStep();
    for (let startMs = 0; startMs < 80_000; startMs += 10_000) {
      playback = pausePlayback(advancePlayback(resumePlayback(playback, startMs), startMs + 1500));
    }
    expect(playback.stepElapsedMs).toBe(12_000);
  });

  test('reaches the same state whenever the ticks arrive', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 160_000 }), { minLength: 1 }), (times) => {
        const tickTimes = times.sort((a, b) => a - b);
        const playback = tickTimes.reduce((current, time) => advancePlayback(current, time), startAtTransition());
        expect(playback).toEqual(advancePlayback(startAtTransition(), tickTimes.at(-1)));
      }),
    );
  });

  test('finishes exactly at the plan’s total length', () => {
    const totalMs = calculateTotalSec(STEPS) * 1000;
    expect([totalMs - 1, totalMs].map((time) => isFinished(advancePlayback(startAtTransition(), time)))).toEqual([
      false,
      true,
    ]);
  });

  test('gives a resumed step a get-ready interval, and then the time that it had left', () => {
    const playback = startPlayback({ ...createRunProgress(STEPS), stepIndex: 1, elapsedInStepSec: 12 }, 0);
    expect(isGettingReady(playback)).toBe(true);
    expect(getCountdownSec(advancePlayback(playback, 10_000))).toBe(18);
  });
});

describe('active time', () => {
  test('excludes transitions', () => {
    expect(calculateActiveMinutes(advancePlayback(startAtTransition(), 600_000).steps)).toBe(2);
  });

  test('excludes a step that is skipped after part of it was played', () => {
    const playback = skipStep(advancePlayback(startAtFirstStep(), 50_000));
    expect(calculateActiveMinutes(advancePlayback(playback, 600_000).steps)).toBe(1);
  });

  test('is the time played when a step is shortened to less than that', () => {
    const playback = adjustStepLength(advancePlayback(startAtFirstStep(), 50_000), -15);
    expect(advancePlayback(playback, 50_000).steps[0].playedSec).toBe(50);
  });
});

describe('editing', () => {
  test.each([
    [20, -15, 15],
    [290, 15, 300],
  ])('a step of %d s adjusted by %d s lasts %d s', (sec, deltaSec, expectedSec) => {
    expect(adjustStepLength(startAtFirstStep([createStep('squat', sec)]), deltaSec).steps[0].sec).toBe(expectedSec);
  });

  test('a repeated step follows the current one', () => {
    expect(listMovementIds(repeatStep(startAtFirstStep()))).toEqual([
      'pelvic-tilt',
      'pelvic-tilt',
      'glute-bridge',
      'squat',
    ]);
  });

  test('reordering leaves the current step in place', () => {
    expect(listMovementIds(moveUpcomingStep(startAtFirstStep(), 1, 0))).toEqual([
      'pelvic-tilt',
      'squat',
      'glute-bridge',
    ]);
  });

  test('a swapped step starts from its beginning and keeps the time of earlier steps', () => {
    const playback = applySwappedSteps(
      advancePlayback(startAtFirstStep(), 80_000),
      STEPS.with(1, createStep('dead-bug', 30)),
    );
    expect(playback).toMatchObject({ stepElapsedMs: 0, steps: [{ playedSec: 60 }, { movementId: 'dead-bug' }, {}] });
  });
});
