import { findMovement } from '@/catalog';
import { getTransitionSec } from '@/engines/plan';
import type { StreakInput } from '@/engines/progress';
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
import { addDaysToDate, DAYS_PER_WEEK, getWeekday, listDatesFrom } from '@/utils/localDate';

import { createStreakHistory, projectStreak } from './streakHistory';

/** Today and the next 14 days. */
export const SNAPSHOT_DAY_COUNT = 15;

const UNKNOWN_MOVEMENT_NAME = 'Movement';

type DailyPlan = Pick<SessionPlan, 'id' | 'date' | 'title' | 'estMinutes' | 'steps'>;

export interface SnapshotInput extends StreakInput {
  preferredDays: number[];
  plans: DailyPlan[];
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
      nextSessionDate: getNextPreferredDate(date, input.preferredDays),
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
    name: findMovement(step.movementId)?.name ?? UNKNOWN_MOVEMENT_NAME,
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
  return preferredDays.includes(getWeekday(date)) ? 'session' : 'rest';
}

function getNextPreferredDate(date: LocalDate, preferredDays: number[]): LocalDate {
  const dayCounts = preferredDays.map(
    (weekday) => ((weekday - getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK) + 1,
  );
  return addDaysToDate(date, Math.min(...dayCounts));
}
