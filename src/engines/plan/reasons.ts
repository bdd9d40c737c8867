import type { Goal } from '@/types/movement';
import type { Step } from '@/types/plan';
import { findMaxBy } from '@/utils/findMaxBy';
import { pickWeighted, type Random } from '@/utils/seededRandom';

import { calculateIntensityOffset } from './feedback';
import { listCompletedSessions, listMissingStyles } from './history';
import { FOCUS_NOUNS, STYLE_NOUNS } from './phrases';
import { getLeadingFocus, listSessionStyles } from './sessionSummary';
import { calculateMainShare } from './teachingRules';
import type { PlanRequest } from './types';

/** The share of the main time from which a reason may say that a style was added. */
const MIN_ADDED_STYLE_SHARE = 0.15;
const MIN_GOAL_SHARE = 0.5;
const MIN_NEW_MOVEMENT_SHARE = 0.75;

const GOAL_REASONS: Record<Goal, string> = {
  flexibility: 'You asked for flexibility, so there’s plenty of time to lengthen.',
  core_strength: 'You asked for core strength, so we work from your center.',
  posture: 'You asked for better posture, so we work on lift and length.',
  stress_relief: 'You asked for stress relief, so there’s room to slow down and breathe.',
  balance: 'You asked for balance, so we practice being steady.',
};

type ReasonFinder = (steps: readonly Step[], request: PlanRequest) => string | undefined;

const findFeedbackReason: ReasonFinder = (_steps, { recentFeedback = [] }) => {
  const offset = calculateIntensityOffset(recentFeedback);
  if (recentFeedback[0] === 'too_hard' && offset < 0) return 'You told me a session felt too hard, so I’ve eased off.';
  if (recentFeedback[0] === 'too_easy' && offset > 0)
    return 'You told me a session felt too easy, so I’m asking a bit more.';
  return undefined;
};

const findMissingStyleReason: ReasonFinder = (steps, request) => {
  const addedStyle = listMissingStyles(listCompletedSessions(request), request).find(
    (style) => calculateMainShare(steps, (movement) => movement.style === style) >= MIN_ADDED_STYLE_SHARE,
  );
  return addedStyle && `Your past week had no ${STYLE_NOUNS[addedStyle]}, so I’ve added some.`;
};

const findLikedStyleReason: ReasonFinder = (steps, { profile }) => {
  const [style] = listSessionStyles(steps);
  return profile.likedStyles.includes(style) ? `You like ${STYLE_NOUNS[style]}, so it leads this session.` : undefined;
};

const findGoalReason: ReasonFinder = (steps, { profile }) => {
  const getShare = (goal: Goal) => calculateMainShare(steps, (movement) => movement.goals.includes(goal));
  const leadingGoal = findMaxBy(profile.goals, getShare);
  return leadingGoal && getShare(leadingGoal) >= MIN_GOAL_SHARE ? GOAL_REASONS[leadingGoal] : undefined;
};

const findVarietyReason: ReasonFinder = (steps, request) => {
  const [lastSession] = listCompletedSessions(request);
  if (!lastSession) return undefined;
  const newSteps = steps.filter((step) => !lastSession.movementIds.includes(step.movementId));
  if (newSteps.length < steps.length * MIN_NEW_MOVEMENT_SHARE) return undefined;
  return `A change from last time, with extra attention to your ${FOCUS_NOUNS[getLeadingFocus(steps)]}.`;
};

/** Reasons that respond to what the user did outweigh those that repeat the profile. */
const REASON_FINDERS: { findReason: ReasonFinder; weight: number }[] = [
  { findReason: findFeedbackReason, weight: 12 },
  { findReason: findMissingStyleReason, weight: 6 },
  { findReason: findLikedStyleReason, weight: 1 },
  { findReason: findGoalReason, weight: 1 },
  { findReason: findVarietyReason, weight: 1 },
];

/** Returns one sentence that is true of `steps` and of the profile or the completed sessions. */
export function chooseReason(steps: readonly Step[], request: PlanRequest, random: Random): string {
  const reasons = REASON_FINDERS.flatMap(({ findReason, weight }) => {
    const text = findReason(steps, request);
    return text ? [{ text, weight }] : [];
  });
  if (reasons.length === 0) return `I’ve given your ${FOCUS_NOUNS[getLeadingFocus(steps)]} some extra attention.`;
  return pickWeighted(reasons, ({ weight }) => weight, random).text;
}
