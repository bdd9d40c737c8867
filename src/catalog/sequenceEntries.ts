import type { Movement, Phase } from '@/types/movement';
import type { Side, Step } from '@/types/plan';

/** One appearance of a movement in a session. A one-sided movement lasts `sec` on each side. */
export interface SequenceEntry {
  movement: Movement;
  phase: Phase;
  sec: number;
}

function isSideLying({ movement }: SequenceEntry): boolean {
  return movement.unilateral && movement.position === 'side_lying';
}

function continuesSideLyingBlock(entry: SequenceEntry, nextEntry: SequenceEntry | undefined): boolean {
  if (!nextEntry || !isSideLying(entry) || !isSideLying(nextEntry)) return false;
  return entry.phase === nextEntry.phase && entry.movement !== nextEntry.movement;
}

function toStep({ movement, phase, sec }: SequenceEntry, side: Side): Step {
  return { movementId: movement.id, sec, side, phase };
}

/** Returns the steps of `entries`. A side-lying block does all of its left steps first, so the user turns over once. */
export function expandEntries(entries: readonly SequenceEntry[]): Step[] {
  const steps: Step[] = [];
  const pendingRightSteps: Step[] = [];
  entries.forEach((entry, index) => {
    if (!entry.movement.unilateral) {
      steps.push(toStep(entry, 'none'));
      return;
    }
    steps.push(toStep(entry, 'left'));
    pendingRightSteps.push(toStep(entry, 'right'));
    if (!continuesSideLyingBlock(entry, entries[index + 1])) steps.push(...pendingRightSteps.splice(0));
  });
  return steps;
}
