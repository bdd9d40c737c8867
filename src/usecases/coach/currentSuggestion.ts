import type { Database } from '@/db/Database';
import { getRerollCount } from '@/db/repositories/coachRerollRepository';
import { deletePlan, findNewestCoachPlan, savePlan } from '@/db/repositories/planRepository';
import { getStoredProfile } from '@/db/repositories/profileRepository';
import { type CoachContext, listCoachIdeas, type Suggestion, suggestSession } from '@/engines/coach';
import { createRecordId } from '@/services/randomValues';
import { readCoachFilters } from '@/storage/coachStorage';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import { type CoachFilters, NO_COACH_FILTERS } from '@/types/coach';
import type { SessionPlan } from '@/types/plan';
import { createProfileKey } from '@/usecases/plans/dailyPlans';

import type { RequestContext } from '../Dependencies';
import { loadCoachContext } from './loadCoachContext';

interface StoredSuggestion extends Suggestion {
  draft: SessionPlan;
}

/** What the steps of one coach transaction share. */
interface CoachScope {
  database: Database;
  coachContext: CoachContext;
  filters: CoachFilters;
  rerollCount: number;
  /** Changes with anything that makes a stored suggestion outdated. */
  inputsKey: string;
}

export async function loadCoachScope(
  database: Database,
  store: KeyValueStore,
  context: RequestContext,
): Promise<CoachScope> {
  const { today, entitlement } = context;
  const filters = entitlement.premiumActive ? readCoachFilters(store, today) : NO_COACH_FILTERS;
  const coachContext = await loadCoachContext(database, context);
  const profileKey = createProfileKey(await getStoredProfile(database));
  const historyKey = coachContext.weekSessions.map(({ date, feedback }) => [date, feedback]);
  const inputsKey = JSON.stringify([today, profileKey, entitlement.premiumActive, filters, historyKey]);
  return { database, coachContext, filters, inputsKey, rerollCount: await getRerollCount(database, today) };
}

/** Returns the stored suggestion while its inputs are unchanged and its reason is still true. */
async function findValidSuggestion(scope: CoachScope): Promise<StoredSuggestion | null> {
  const plan = await findNewestCoachPlan(scope.database);
  if (plan?.suggestionKeys?.inputsKey !== scope.inputsKey) return null;
  const isReasonTrue = listCoachIdeas(scope.coachContext, scope.filters).some(({ reason }) => reason === plan.reason);
  return isReasonTrue ? { ideaKey: plan.suggestionKeys.ideaKey, draft: plan } : null;
}

/** Stores `suggestion` as the current one, and deletes the plan of its predecessor unless that is saved. */
export async function replaceSuggestion(scope: CoachScope, { ideaKey, draft }: Suggestion): Promise<StoredSuggestion> {
  const { database, inputsKey } = scope;
  const { date } = scope.coachContext.planRequest;
  const previousPlan = await findNewestCoachPlan(database);
  if (previousPlan && !previousPlan.savedForLater) await deletePlan(database, previousPlan.id);

  const plan: SessionPlan = {
    ...draft,
    id: createRecordId(),
    date,
    source: 'coach',
    variant: 'standard',
    savedForLater: false,
    standardDraft: null,
    generationInputs: null,
    suggestionKeys: { ideaKey, inputsKey },
  };
  await savePlan(database, plan);
  return { ideaKey, draft: plan };
}

/** Returns null when no session satisfies the filters and the profile. It never counts as a reroll. */
export async function ensureSuggestion(scope: CoachScope): Promise<StoredSuggestion | null> {
  const validSuggestion = await findValidSuggestion(scope);
  if (validSuggestion) return validSuggestion;
  const suggestion = suggestSession(scope.coachContext, { filters: scope.filters, variation: scope.rerollCount });
  return suggestion && replaceSuggestion(scope, suggestion);
}
