import type { Feedback } from '@/types/log';
import type { Goal } from '@/types/movement';
import type { Step } from '@/types/plan';
import { pickWeighted, type Random } from '@/utils/seededRandom';

import { listCompletedSessions, listMissingStyles } from './history';
import { FOCUS_NOUNS, GOAL_NOUNS, STYLE_NOUNS } from './phrases';
import { calculateMainShare, getLeadingFocus, listSessionStyles } from './sessionSummary';
import type { PlanRequest } from './types';

/** The shares from which a reason may say that something was added, a goal leads, or the session is a change. */
const MIN_ADDED_SHARE = 0.15;
const MIN_GOAL_SHARE = 0.5;
const MIN_NEW_STEP_SHARE = 0.75;

const FEEDBACK_REASONS: Record<Feedback, string[]> = {
  too_hard: ['You said last time felt too hard, so I’ve eased off.'],
  just_right: [],
  too_easy: ['You said last time felt too easy, so I’ve turned it up a little.'],
};

const GOAL_REASONS: Record<Goal, string> = {
  flexibility: 'You asked for flexibility, so there’s plenty of time to lengthen.',
  core_strength: 'You asked for core strength, so we work from your center.',
  posture: 'You asked for better posture, so we work on lift and length.',
  stress_relief: 'You asked for stress relief, so there’s room to slow down and breathe.',
  balance: 'You asked for balance, so we practice being steady.',
};

/** Returns alternative wordings of one fact, or none when the fact does not hold. */
type ReasonSource = (steps: readonly Step[], request: PlanRequest) => string[];

const listFeedbackReasons: ReasonSource = (_steps, request) => {
  const feedback = listCompletedSessions(request).at(0)?.feedback;
  // An answer from before a change of level is not in recentFeedback, and has shifted nothing.
  return feedback && feedback === request.recentFeedback?.[0] ? FEEDBACK_REASONS[feedback] : [];
};

const listMissingStyleReasons: ReasonSource = (steps, request) =>
  listMissingStyles(listCompletedSessions(request), request)
    .filter((style) => calculateMainShare(steps, (movement) => movement.style === style) >= MIN_ADDED_SHARE)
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
  const [goal, secondGoal] = [...profile.goals].sort((first, second) => getShare(second) - getShare(first));
  if (getShare(goal) >= MIN_GOAL_SHARE) {
    return [GOAL_REASONS[goal], `I’ve built this one around your ${GOAL_NOUNS[goal]} goal.`];
  }
  if (!secondGoal || getShare(secondGoal) < MIN_ADDED_SHARE) return [];
  return [`You asked for ${GOAL_NOUNS[goal]} and ${GOAL_NOUNS[secondGoal]}, so I’ve blended the two.`];
};

const listVarietyReasons: ReasonSource = (steps, request) => {
  const [lastSession] = listCompletedSessions(request);
  if (!lastSession) return [];
  const newSteps = steps.filter((step) => !lastSession.movementIds.includes(step.movementId));
  if (newSteps.length < steps.length * MIN_NEW_STEP_SHARE) return [];
  const [style] = listSessionStyles(steps);
  const focusReason = `A change from last time, with extra attention to your ${FOCUS_NOUNS[getLeadingFocus(steps)]}.`;
  if (style === lastSession.styles[0]) return [focusReason];
  return [focusReason, `To keep things fresh, ${STYLE_NOUNS[style]} takes the lead this time.`];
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
