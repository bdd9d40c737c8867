import { calculateTotalSec } from '@/engines/plan';
import type { Step } from '@/types/plan';
import { formatCount, formatDuration } from '@/utils/format';

/** Returns the step count and the total time with transitions: "3 steps · 2:35". */
export function describeRoutineLength(steps: Step[], stepCount = steps.length): string {
  return `${formatCount(stepCount, 'step')} · ${formatDuration(calculateTotalSec(steps))}`;
}
