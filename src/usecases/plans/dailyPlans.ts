import type { Database } from '@/db/Database';
import { deletePlan, findPlan, listDailyPlansFrom, savePlan } from '@/db/repositories/planRepository';
import { findProfile, getStoredProfile } from '@/db/repositories/profileRepository';
import { hasUnfinishedOrLoggedRun } from '@/db/repositories/runRepository';
import {
  areStepsInPool,
  generateSessionPlan,
  listSessionStyles,
  type RecentSession,
  createPlanVariant,
} from '@/engines/plan';
import { isPreferredDate } from '@/engines/schedule';
import type { LocalDate } from '@/types/common';
import type { SessionPlan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import { countDaysBetween, listDatesFrom } from '@/utils/localDate';

import { createRequestContext, type Dependencies, type RequestContext } from '../Dependencies';
import { loadPlanRequest } from './loadPlanRequest';

const DAILY_PLAN_ID_PREFIX = 'daily-';

export function getDailyPlanId(date: LocalDate): string {
  return `${DAILY_PLAN_ID_PREFIX}${date}`;
}

export function isDailyPlanId(planId: string): boolean {
  return planId.startsWith(DAILY_PLAN_ID_PREFIX);
}

/**
 * Stores and returns the plans of the preferred days from today to `endDate`. Each plan takes its own transaction, so
 * that the queries of open screens run between them.
 */
export async function ensureDailyPlans(dependencies: Dependencies, endDate: LocalDate): Promise<SessionPlan[]> {
  const { today } = createRequestContext(dependencies);
  const plans: SessionPlan[] = [];

  for (const date of listDatesFrom(today, countDaysBetween(today, endDate) + 1)) {
    const plan = await dependencies.databaseQueue.write(async (database) => {
      const profile = await findProfile(database);
      if (!profile || !isPreferredDate(profile.preferredDays, date)) return null;
      return ensureDailyPlan(database, createRequestContext(dependencies), date);
    });
    if (plan) plans.push(plan);
  }
  return plans;
}

/** Returns the stored plan of `date`, generating it if it is missing or outdated. Null means that the pool is too small. */
export async function ensureDailyPlan(
  database: Database,
  context: RequestContext,
  date: LocalDate,
): Promise<SessionPlan | null> {
  const id = getDailyPlanId(date);
  const profile = await getStoredProfile(database);
  const storedPlan = await findPlan(database, id);
  // After an abandoned run, Start makes a new run, whose plan must satisfy the current profile and entitlement.
  if (storedPlan && (isCurrent(storedPlan, profile, context) || (await hasUnfinishedOrLoggedRun(database, id)))) {
    return storedPlan;
  }

  const request = await loadPlanRequest(database, context, date);
  const loggedDates = request.recentSessions.map((session) => session.date);
  const storedPlans = await listDailyPlansFrom(database, context.today);
  const earlierPlans = storedPlans.filter((plan) => plan.date < date && !loggedDates.includes(plan.date));
  const draft = generateSessionPlan({ ...request, plannedSessions: earlierPlans.map(toPlannedSession) });
  if (!draft) {
    await deletePlan(database, id);
    return null;
  }

  // The variant outlasts a change of entitlement, so that a purchase continues with the length that the user chose.
  const hasEntitlementChanged = storedPlan?.generationInputs?.premiumActive === !request.premiumActive;
  const variant = hasEntitlementChanged ? storedPlan.variant : 'standard';
  const variantDraft = variant === 'standard' ? null : createPlanVariant(draft, variant, request);

  const plan: SessionPlan = {
    ...(variantDraft ?? draft),
    id,
    date,
    source: 'daily',
    variant: variantDraft ? variant : 'standard',
    savedForLater: false,
    standardDraft: variantDraft && draft,
    generationInputs: { profileKey: createProfileKey(profile), premiumActive: request.premiumActive },
    suggestionKeys: null,
  };
  await savePlan(database, plan);
  return plan;
}

/** Returns a string that changes exactly when an answer that shapes a plan does. */
export function createProfileKey(profile: Profile): string {
  const { goals, likedStyles, avoidedStyles, cautionAreas, hiddenMovementIds } = profile;
  const sets = [goals, likedStyles, avoidedStyles, cautionAreas, hiddenMovementIds].map((items) => [...items].sort());
  return JSON.stringify([profile.level, profile.minutesPerDay, ...sets]);
}

function isCurrent(
  { generationInputs, steps }: SessionPlan,
  profile: Profile,
  { entitlement }: RequestContext,
): boolean {
  if (generationInputs?.profileKey !== createProfileKey(profile)) return false;
  // An update can change the catalog, and a variant or a swap can date from other answers.
  if (!areStepsInPool(steps, { profile, premiumActive: generationInputs.premiumActive })) return false;
  // A subscription that renewed while the app was closed looks expired until the store answers.
  return entitlement.checkPending || generationInputs.premiumActive === entitlement.premiumActive;
}

export function toPlannedSession({ date, title, steps }: SessionPlan): RecentSession {
  return { date, title, styles: listSessionStyles(steps), movementIds: steps.map((step) => step.movementId) };
}
