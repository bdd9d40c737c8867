import type { Goal } from '@/types/movement';
import type { Step } from '@/types/plan';
import { findMaxBy } from '@/utils/findMaxBy';
import { pickWeighted, type Random } from '@/utils/seededRandom';

import { calculateIntensityOffset } from './feedback';
import { listCompletedSessions, listMissingStyles } from './history';
import { FOCUS_NOUNS, GOAL_NOUNS, STYLE_NOUNS } from './phrases';
import { getLeadingFocus, listSessionStyles } from './sessionSummary';
import { calculateMainShare } from './teachingRules';
import type { PlanRequest } from './types';

/** The shares from which a reason may say that a style was added, a goal is served, or the session is a change. */
const MIN_ADDED_STYLE_SHARE = 0.15;
const MIN_GOAL_SHARE = 0.55;
const MIN_NEW_STEP_SHARE = 0.75;

const GOAL_REASONS: Record<Goal, string> = {
  flexibility: 'You asked for flexibility, so there’s plenty of time to lengthen.',
  core_strength: 'You asked for core strength, so we work from your center.',
  posture: 'You asked for better posture, so we work on lift and length.',
  stress_relief: 'You asked for stress relief, so there’s room to slow down and breathe.',
  balance: 'You asked for balance, so we practice being steady.',
};

/** Returns alternative wordings of one fact, or none when the fact does not hold. */
type ReasonSource = (steps: readonly Step[], request: PlanRequest) => string[];

const listFeedbackReasons: ReasonSource = (_steps, { recentFeedback = [] }) => {
  const offset = calculateIntensityOffset(recentFeedback);
  const [newestAnswer] = recentFeedback;
  if (newestAnswer === 'too_hard' && offset < 0) return ['You told me a session felt too hard, so I’ve eased off.'];
  if (newestAnswer === 'too_easy' && offset > 0) return ['You told me a session felt too easy, so I’ve turned it up.'];
  return [];
};

const listMissingStyleReasons: ReasonSource = (steps, request) =>
  listMissingStyles(listCompletedSessions(request), request)
    .filter((style) => calculateMainShare(steps, (movement) => movement.style === style) >= MIN_ADDED_STYLE_SHARE)
    .map((style) => `Your past week had no ${STYLE_NOUNS[style]}, so I’ve added some.`);

const listLikedStyleReasons: ReasonSource = (steps, { profile }) => {
  const [style] = listSessionStyles(steps);
  if (!profile.likedStyles.includes(style)) return [];
  return [
    `You like ${STYLE_NOUNS[style]}, so it leads this session.`,
    `I know you enjoy ${STYLE_NOUNS[style]}, so it gets the most time.`,
  ];
};

const listGoalReasons: ReasonSource = (steps, { profile }) => {
  const getShare = (goal: Goal) => calculateMainShare(steps, (movement) => movement.goals.includes(goal));
  const goal = findMaxBy(profile.goals, getShare);
  if (!goal || getShare(goal) < MIN_GOAL_SHARE) return [];
  return [GOAL_REASONS[goal], `The heart of this one is the ${GOAL_NOUNS[goal]} you’re working toward.`];
};

const listVarietyReasons: ReasonSource = (steps, request) => {
  const [lastSession] = listCompletedSessions(request);
  if (!lastSession) return [];
  const newSteps = steps.filter((step) => !lastSession.movementIds.includes(step.movementId));
  if (newSteps.length < steps.length * MIN_NEW_STEP_SHARE) return [];
  return [
    `A change from last time, with extra attention to your ${FOCUS_NOUNS[getLeadingFocus(steps)]}.`,
    `To keep things fresh, I’ve given ${STYLE_NOUNS[listSessionStyles(steps)[0]]} the lead in a new mix.`,
  ];
};

/** Reasons that respond to what the user did outweigh those that repeat the profile. */
const REASON_SOURCES: { listReasons: ReasonSource; weight: number }[] = [
  { listReasons: listFeedbackReasons, weight: 12 },
  { listReasons: listMissingStyleReasons, weight: 6 },
  { listReasons: listLikedStyleReasons, weight: 1 },
  { listReasons: listGoalReasons, weight: 1 },
  { listReasons: listVarietyReasons, weight: 1 },
];

/** Returns one sentence that is true of `steps` and of the profile or the completed sessions. */
export function chooseReason(steps: readonly Step[], request: PlanRequest, random: Random): string {
  const reasons = REASON_SOURCES.flatMap(({ listReasons, weight }) =>
    listReasons(steps, request).map((text, _, texts) => ({ text, weight: weight / texts.length })),
  );
  if (reasons.length === 0) return `I’ve given your ${FOCUS_NOUNS[getLeadingFocus(steps)]} some extra attention.`;
  return pickWeighted(reasons, ({ weight }) => weight, random).text;
}
