import { MAX_STEP_SEC, MIN_STEP_SEC } from '@/types/plan';
import { normalizeNumberText } from '@/utils/normalizeNumberText';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

/** Matches "90", "90 sec" and "1:30". */
const DURATION_PATTERN = /^(?:(\d+):(?=[0-5]\d$))?(\d+)(?: ?(?:s|secs?|seconds?))?$/;

/** Returns the seconds in `text`, or null if it is not a whole number of seconds within the limits of a step. */
export function parseStepSec(text: string): number | null {
  const match = DURATION_PATTERN.exec(normalizeNumberText(text));
  if (!match) return null;
  const [, minutes = '0', seconds] = match;
  const sec = Number(minutes) * SEC_PER_MINUTE + Number(seconds);
  return sec >= MIN_STEP_SEC && sec <= MAX_STEP_SEC ? sec : null;
}
