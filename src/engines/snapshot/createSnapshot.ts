import { getTransitionSec } from '@/engines/plan';
import { getMovementName } from '@/engines/player';
import type { StreakInput } from '@/engines/progress';
import { getNextPreferredDate, isPreferredDate } from '@/engines/schedule';
import type { LocalDate } from '@/types/common';
import type { SessionPlan, Step } from '@/types/plan';
import {
  type Snapshot,
  SNAPSHOT_VERSION,
  type SnapshotDay,
  type SnapshotPlan,
  type SnapshotStep,
} from '@/types/snapshot';
import type { WatchLinkState } from '@/types/watch';
import { listDatesFrom } from '@/utils/localDate';

import { createStreakHistory, projectStreak } from './streakHistory';

/** Today and the next 14 days. */
export const SNAPSHOT_DAY_COUNT = 15;

type DailyPlan = Pick<SessionPlan, 'id' | 'date' | 'title' | 'estMinutes' | 'steps'>;

export interface SnapshotInput extends StreakInput {
  preferredDays: number[];
  plans: DailyPlan[];
  /** The next session that Today names. It is in the next week when the free quota is used up. */
  nextSessionDate: LocalDate;
}

export function createSnapshot(input: SnapshotInput, linkState: WatchLinkState): Snapshot {
  const dates = listDatesFrom(input.today, SNAPSHOT_DAY_COUNT);
  const streakHistory = createStreakHistory(input, dates[dates.length - 1]);

  const days = dates.map((date): SnapshotDay => {
    const state = getDayState(date, input.preferredDays, streakHistory.logDates);
    const plan = state === 'session' && input.plans.find((candidate) => candidate.date === date);
    return {
      date,
      state,
      plan: plan ? toSnapshotPlan(plan) : null,
      streak: projectStreak(streakHistory, date),
      nextSessionDate:
        date < input.nextSessionDate ? input.nextSessionDate : getNextPreferredDate(input.preferredDays, date),
    };
  });
  return { version: SNAPSHOT_VERSION, ...linkState, days, streakHistory };
}

/** Returns the snapshot of an app that has no profile. */
export function createEmptySnapshot(linkState: WatchLinkState): Snapshot {
  const streakHistory = { initialStreak: 0, logDates: [], missedWindows: [] };
  return { version: SNAPSHOT_VERSION, ...linkState, days: [], streakHistory };
}

export function toSnapshotSteps(steps: readonly Step[]): SnapshotStep[] {
  return steps.map((step, index) => ({
    movementId: step.movementId,
    name: getMovementName(step.movementId),
    side: step.side,
    phase: step.phase,
    transitionSec: getTransitionSec(steps[index - 1], step),
    sec: step.sec,
  }));
}

function toSnapshotPlan({ id, title, estMinutes, steps }: DailyPlan): SnapshotPlan {
  return { id, title, minutes: estMinutes, steps: toSnapshotSteps(steps) };
}

function getDayState(date: LocalDate, preferredDays: number[], logDates: LocalDate[]): SnapshotDay['state'] {
  if (logDates.includes(date)) return 'done';
  return isPreferredDate(preferredDays, date) ? 'session' : 'rest';
}
