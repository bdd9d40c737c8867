import { countDaysBetween } from '@/utils/localDate';

import { getSessionIntensity } from '../plan';
import type { CoachContext, CoachIdea } from './types';

const SHORT_SESSION_MINUTES = 10;
/** More than a week, so that a once-a-week schedule never counts as a break. */
const MIN_BREAK_DAY_COUNT = 8;
const LATE_START_HOUR = 20;
const LATE_END_HOUR = 4;
/** A lower bound on the share of a session that is step time. */
const MIN_ACTIVE_SHARE = 0.8;

function findFirstSessionIdea({ lastSessionDate }: CoachContext): CoachIdea | null {
  if (lastSessionDate) return null;
  return {
    key: 'first_session',
    reason: 'It’s our first session together, so let’s keep it short and simple.',
    emphasis: { minutes: SHORT_SESSION_MINUTES, intensity: 'gentle' },
  };
}

function findReturnIdea({ lastSessionDate, planRequest }: CoachContext): CoachIdea | null {
  if (!lastSessionDate || countDaysBetween(lastSessionDate, planRequest.date) < MIN_BREAK_DAY_COUNT) return null;
  return {
    key: 'return',
    reason: 'Welcome back. It’s been over a week, so let’s ease in gently.',
    emphasis: { minutes: SHORT_SESSION_MINUTES, intensity: 'gentle' },
  };
}

function findRecoveryIdea({ weekSessions, planRequest }: CoachContext): CoachIdea | null {
  const hardSessions = weekSessions.filter(
    ({ date, feedback, steps }) =>
      countDaysBetween(date, planRequest.date) <= 1 &&
      (feedback === 'too_hard' || (feedback !== 'too_easy' && getSessionIntensity(steps) === 'energetic')),
  );
  if (hardSessions.length === 0) return null;
  const dayName = hardSessions.some(({ date }) => date === planRequest.date) ? 'today' : 'yesterday';
  return {
    key: 'recovery',
    reason: `You worked hard ${dayName}, so let’s stretch and recover.`,
    emphasis: { intensity: 'gentle', goal: 'flexibility' },
  };
}

function findLateIdea({ hour }: CoachContext): CoachIdea | null {
  if (hour >= LATE_END_HOUR && hour < LATE_START_HOUR) return null;
  return {
    key: 'late',
    reason: 'It’s getting late, so here’s something short and quiet.',
    emphasis: { minutes: SHORT_SESSION_MINUTES, intensity: 'gentle', goal: 'stress_relief' },
  };
}

function findMilestoneIdea({ milestones, lastSessionDate, planRequest }: CoachContext): CoachIdea | null {
  if (!lastSessionDate) return null;
  const baseIdea = { key: 'milestone', emphasis: {} };
  for (const { metric, target, value } of milestones.filter(({ earned }) => !earned)) {
    const remainingValue = target - value;
    if (metric === 'sessionCount' && remainingValue === 1) {
      return { ...baseIdea, reason: `One more session makes ${target}. Let’s enjoy this one.` };
    }
    if (metric === 'streak' && remainingValue === 1 && lastSessionDate < planRequest.date) {
      return { ...baseIdea, reason: `A session today makes a ${target}-day streak.` };
    }
    if (metric === 'activeMinutes' && remainingValue <= planRequest.profile.minutesPerDay * MIN_ACTIVE_SHARE) {
      const reason = `You’re close to ${target} active minutes, and this session gets you there.`;
      return { ...baseIdea, reason, minActiveMinutes: remainingValue };
    }
  }
  return null;
}

/** Returns the ideas that respond to this moment, most pressing first. */
export function listSituationIdeas(context: CoachContext): CoachIdea[] {
  return [findFirstSessionIdea, findReturnIdea, findRecoveryIdea, findLateIdea, findMilestoneIdea].flatMap(
    (findIdea) => findIdea(context) ?? [],
  );
}
