import { MILESTONE_KINDS, type MilestoneKind } from '@/types/milestone';

/** Absorbs the floating-point error in a sum of fractional minutes. */
const TARGET_TOLERANCE = 1e-6;

export interface ProgressTotals {
  sessionCount: number;
  activeMinutes: number;
  streak: number;
}

export interface MilestoneProgress {
  kind: MilestoneKind;
  metric: keyof ProgressTotals;
  target: number;
  /** An integer from 0 to `target`. */
  value: number;
  earned: boolean;
}

const MILESTONE_TARGETS: Record<MilestoneKind, Pick<MilestoneProgress, 'metric' | 'target'>> = {
  first_session: { metric: 'sessionCount', target: 1 },
  sessions_5: { metric: 'sessionCount', target: 5 },
  sessions_25: { metric: 'sessionCount', target: 25 },
  sessions_100: { metric: 'sessionCount', target: 100 },
  streak_7: { metric: 'streak', target: 7 },
  minutes_300: { metric: 'activeMinutes', target: 300 },
};

export const MILESTONE_LABELS: Record<MilestoneKind, string> = {
  first_session: 'First session',
  sessions_5: '5 sessions',
  sessions_25: '25 sessions',
  sessions_100: '100 sessions',
  streak_7: '7-day streak',
  minutes_300: '300 minutes',
};

export function listReachedMilestones(totals: ProgressTotals): MilestoneKind[] {
  return MILESTONE_KINDS.filter((kind) => getMilestoneValue(kind, totals) === MILESTONE_TARGETS[kind].target);
}

/** A milestone in `earnedKinds` stays earned when `totals` have fallen below its target. */
export function listMilestoneProgress(totals: ProgressTotals, earnedKinds: MilestoneKind[]): MilestoneProgress[] {
  return MILESTONE_KINDS.map((kind) => {
    const { metric, target } = MILESTONE_TARGETS[kind];
    // A clock that is set back can join two streaks until it moves on, which would show a milestone and take it back.
    const maxValue = metric === 'streak' ? target - 1 : target;
    const value = earnedKinds.includes(kind) ? target : Math.min(maxValue, getMilestoneValue(kind, totals));
    return { kind, metric, target, value, earned: value === target };
  });
}

/** Returns the unearned milestone with the largest completed fraction, or null when all are earned. */
export function findNextMilestone(milestones: MilestoneProgress[]): MilestoneProgress | null {
  const unearnedMilestones = milestones
    .filter(({ earned }) => !earned)
    .sort((first, second) => second.value / second.target - first.value / first.target || first.target - second.target);
  return unearnedMilestones[0] ?? null;
}

function getMilestoneValue(kind: MilestoneKind, totals: ProgressTotals): number {
  const { metric, target } = MILESTONE_TARGETS[kind];
  return Math.min(target, Math.floor(totals[metric] + TARGET_TOLERANCE));
}
