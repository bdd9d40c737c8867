import { type FocusArea, type Movement, STYLES } from '@/types/movement';
import { getWeekStart } from '@/utils/localDate';
import { createRandom, shuffleItems } from '@/utils/seededRandom';

import { FOCUS_NOUNS, GOAL_NOUNS, listKeyFocusAreas, rankByStepSec, STYLE_NOUNS, sumStepSec } from '../plan';
import type { CoachContext, CoachIdea } from './types';

/** The shares of the past week's step time below which a goal or a focus area had little time. */
const UNDER_SERVED_GOAL_SHARE = 0.3;
const UNDER_SERVED_FOCUS_SHARE = 0.15;

const SUGGESTED_FOCUS_AREAS: FocusArea[] = ['hips', 'spine', 'core', 'shoulders', 'legs', 'glutes'];

/** An idea about one style, goal or focus area. It fills a gap when the recent sessions lack that subject. */
interface SubjectIdea extends CoachIdea {
  fillsGap: boolean;
}

/** Returns a function that tells whether the past week had sessions, and gave a key less than `maxShare` of them. */
function createGapCheck<Key>(
  { weekSessions }: CoachContext,
  getKeys: (movement: Movement) => Key[],
  maxShare: number,
): (key: Key) => boolean {
  const steps = weekSessions.flatMap((session) => session.steps);
  const ranking = rankByStepSec(steps, getKeys);
  const maxSec = sumStepSec(steps) * maxShare;
  return (key) => (ranking.find((entry) => entry.key === key)?.sec ?? 0) < maxSec;
}

function listStyleIdeas({ planRequest, weekSessions }: CoachContext): SubjectIdea[] {
  const { avoidedStyles, likedStyles } = planRequest.profile;
  const weekStart = getWeekStart(planRequest.date);
  const doneStyles = weekSessions.filter(({ date }) => date >= weekStart).flatMap(({ styles }) => styles);

  return STYLES.filter((style) => !avoidedStyles.includes(style)).flatMap((style) => {
    const fillsGap = doneStyles.length > 0 && !doneStyles.includes(style);
    if (!fillsGap && !likedStyles.includes(style)) return [];
    const reason = fillsGap
      ? `You haven’t done ${STYLE_NOUNS[style]} this week, so let’s make room for it.`
      : `You like ${STYLE_NOUNS[style]}, so I’ve built this one around it.`;
    return { key: `style:${style}`, reason, emphasis: { style }, fillsGap };
  });
}

function listGoalIdeas(context: CoachContext): SubjectIdea[] {
  const isUnderServed = createGapCheck(context, (movement) => movement.goals, UNDER_SERVED_GOAL_SHARE);
  return context.planRequest.profile.goals.map((goal) => {
    const fillsGap = isUnderServed(goal);
    const reason = fillsGap
      ? `Your past week had little time for ${GOAL_NOUNS[goal]}, so let’s give it some.`
      : `You chose ${GOAL_NOUNS[goal]} as a goal, so let’s put it first.`;
    return { key: `goal:${goal}`, reason, emphasis: { goal }, fillsGap };
  });
}

function listFocusIdeas(context: CoachContext): SubjectIdea[] {
  const isUnderServed = createGapCheck(context, listKeyFocusAreas, UNDER_SERVED_FOCUS_SHARE);
  return SUGGESTED_FOCUS_AREAS.map((focus) => {
    const fillsGap = isUnderServed(focus);
    const reason = fillsGap
      ? `We haven’t spent long on your ${FOCUS_NOUNS[focus]} lately, so let’s go there.`
      : `How about some time for your ${FOCUS_NOUNS[focus]}? Every move suits your level.`;
    return { key: `focus:${focus}`, reason, emphasis: { focus }, fillsGap };
  });
}

/** Returns the ideas that fill a gap and then the others. Styles, goals and focus areas alternate within both. */
export function listSubjectIdeas(context: CoachContext): CoachIdea[] {
  const random = createRandom(`${context.planRequest.seed}:${context.planRequest.date}:ideas`);
  const groups = [listStyleIdeas, listGoalIdeas, listFocusIdeas].map((listIdeas) =>
    shuffleItems(listIdeas(context), random),
  );
  const gapGroups = groups.map((group) => group.filter((idea) => idea.fillsGap));
  const otherGroups = groups.map((group) => group.filter((idea) => !idea.fillsGap));
  return [...interleaveGroups(gapGroups), ...interleaveGroups(otherGroups)];
}

function interleaveGroups(groups: SubjectIdea[][]): SubjectIdea[] {
  return groups
    .flatMap((group) => group.map((idea, index) => ({ idea, index })))
    .sort((first, second) => first.index - second.index)
    .map(({ idea }) => idea);
}
