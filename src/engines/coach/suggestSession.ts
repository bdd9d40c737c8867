import type { CoachFilters } from '@/types/coach';
import type { PlanDraft } from '@/types/plan';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

import { generateEmphasizedPlan, type PlanEmphasis, sumStepSec } from '../plan';
import { listSituationIdeas } from './situationIdeas';
import { listSubjectIdeas } from './subjectIdeas';
import type { CoachContext, CoachIdea } from './types';

/** Bounds the work when the filters or the profile leave few movements. */
const MAX_TRIED_IDEA_COUNT = 4;
const FALLBACK_IDEA_KEY = 'fallback';

export interface Suggestion {
  ideaKey: string;
  draft: PlanDraft;
}

interface SuggestionOptions {
  filters: CoachFilters;
  /** Each value gives another session for the same idea. */
  variation: number;
  /** The suggestion that the user declined. The result has the next idea and avoids its movements. */
  previous?: Suggestion;
}

export function hasFilters(filters: CoachFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

function agreesWithFilters({ emphasis }: CoachIdea, filters: CoachFilters): boolean {
  return (['minutes', 'focus', 'intensity'] as const).every(
    (field) => !filters[field] || !emphasis[field] || filters[field] === emphasis[field],
  );
}

/** Returns the ideas that hold in `context`, best first. The last one has no emphasis, and always holds. */
export function listCoachIdeas(context: CoachContext, filters: CoachFilters): CoachIdea[] {
  const fallbackReason = hasFilters(filters)
    ? 'Here’s one that fits what you asked for.'
    : 'Here’s a fresh mix of the movements that suit you.';
  const specificIdeas = [...listSituationIdeas(context), ...listSubjectIdeas(context)];
  return [
    ...specificIdeas.filter((idea) => agreesWithFilters(idea, filters)),
    { key: FALLBACK_IDEA_KEY, reason: fallbackReason, emphasis: {} },
  ];
}

/** Returns the ideas after `previousKey`, wrapping around, and then the fallback. */
function listIdeasToTry(ideas: CoachIdea[], previousKey: string | undefined): CoachIdea[] {
  const specificIdeas = ideas.slice(0, -1);
  const previousIndex = specificIdeas.findIndex((idea) => idea.key === previousKey);
  const rotatedIdeas = [
    ...specificIdeas.slice(previousIndex + 1),
    ...specificIdeas.slice(0, Math.max(0, previousIndex)),
  ];
  return [...rotatedIdeas.slice(0, MAX_TRIED_IDEA_COUNT), ...ideas.slice(-1)];
}

/** Returns null when no session satisfies the filters and the hard constraints. It is deterministic. */
export function suggestSession(context: CoachContext, options: SuggestionOptions): Suggestion | null {
  const { filters, variation, previous } = options;
  const { date, profile, plannedSessions = [] } = context.planRequest;
  const declinedSessions = previous
    ? [
        {
          date,
          title: previous.draft.title,
          styles: [],
          movementIds: previous.draft.steps.map((step) => step.movementId),
        },
      ]
    : [];
  const request = { ...context.planRequest, plannedSessions: [...plannedSessions, ...declinedSessions] };

  for (const idea of listIdeasToTry(listCoachIdeas(context, filters), previous?.ideaKey)) {
    const emphasis: PlanEmphasis = {
      ...idea.emphasis,
      minutes: filters.minutes ?? idea.emphasis.minutes ?? profile.minutesPerDay,
      focus: filters.focus ?? idea.emphasis.focus,
      intensity: filters.intensity ?? idea.emphasis.intensity,
    };
    const plan = generateEmphasizedPlan(request, emphasis, `${idea.key}:${variation}`);
    if (plan && sumStepSec(plan.steps) >= (idea.minActiveMinutes ?? 0) * SEC_PER_MINUTE) {
      return { ideaKey: idea.key, draft: { ...plan, reason: idea.reason } };
    }
  }
  return null;
}
