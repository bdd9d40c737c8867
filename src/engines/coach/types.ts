import type { LocalDate } from '@/types/common';
import type { WorkoutLog } from '@/types/log';
import type { Step } from '@/types/plan';

import type { PlanEmphasis, PlanRequest } from '../plan';
import type { MilestoneProgress } from '../progress';

export interface CoachSession extends Pick<WorkoutLog, 'date' | 'styles' | 'feedback'> {
  /** The completed steps, each with the time that was played. */
  steps: Step[];
}

/** What the coach knows about the user. */
export interface CoachContext {
  planRequest: PlanRequest;
  /** The local hour, from 0 to 23. */
  hour: number;
  /** The completed sessions of the request's date and the 7 days before it. */
  weekSessions: CoachSession[];
  /** Null when the user has no log. */
  lastSessionDate: LocalDate | null;
  milestones: MilestoneProgress[];
}

/** A kind of session to suggest, with a reason that is true of the context from which it was derived. */
export interface CoachIdea {
  key: string;
  reason: string;
  /** Without `minutes`, the session has the profile's length. */
  emphasis: Partial<PlanEmphasis>;
  /** The step time that the session needs for the reason to be true. */
  minActiveMinutes?: number;
}
