import fc from 'fast-check';

import {
  advancePlayback,
  createRunProgress,
  getCountdownSec,
  isFinished,
  pausePlayback,
  startPlayback,
} from '@/engines/player';

import { toPhoneRun } from '..';
import { EXAMPLE_STEPS } from './snapshotExamples';

const progress = createRunProgress(EXAMPLE_STEPS);

it('sends what is left of a step that is resumed part way', () => {
  const phoneRun = toPhoneRun(startPlayback({ ...progress, stepIndex: 1, elapsedInStepSec: 12 }, 0));

  expect(phoneRun).toMatchObject({ stepIndex: 1, elapsedSec: 0, isPaused: false });
  expect(phoneRun.steps.slice(1)).toMatchObject([
    { name: 'Bird dog', transitionSec: 10, sec: 28 },
    { name: 'Bird dog', transitionSec: 5, sec: 40 },
  ]);
});

it('reports a pause', () => {
  expect(toPhoneRun(pausePlayback(startPlayback(progress, 0))).isPaused).toBe(true);
});

it('gives the watch the Player’s countdown in whole-second intervals at any moment', () => {
  fc.assert(
    fc.property(fc.nat(29_999), fc.nat(140_000), (resumedAtMs, clockMs) => {
      const playback = advancePlayback(
        startPlayback({ ...progress, elapsedInStepSec: resumedAtMs / 1000 }, 0),
        clockMs,
      );
      fc.pre(!isFinished(playback));

      const { steps, stepIndex, elapsedSec } = toPhoneRun(playback);
      const { transitionSec, sec } = steps[stepIndex];
      const intervalEndSec = elapsedSec < transitionSec ? transitionSec : transitionSec + sec;

      expect([transitionSec, sec].every(Number.isInteger)).toBe(true);
      expect(Math.ceil(intervalEndSec - elapsedSec)).toBe(getCountdownSec(playback));
    }),
  );
});
