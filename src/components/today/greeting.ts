import type { CoachExpression } from '@/catalog/media';
import type { TodayOverview } from '@/usecases/today/loadToday';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'Good evening';
  return hour < AFTERNOON_START_HOUR ? 'Good morning' : 'Good afternoon';
}

export function getCoachMessage(overview: TodayOverview): { expression: CoachExpression; text: string } {
  const { session, todaysLogs, remainingFreeRuns, isStreakAtRisk } = overview;
  if (todaysLogs.length > 0 || session.status === 'completed') {
    return { expression: 'celebrating', text: 'You made time for yourself today. Lovely work.' };
  }
  if (session.status === 'planned' && session.startOutcome === 'quota_exhausted') {
    return { expression: 'resting', text: 'Your free sessions return on Monday. Today’s session needs Premium.' };
  }
  if (session.status === 'planned') return { expression: 'welcoming', text: session.plan.reason };
  if (session.status === 'rest_day' && isStreakAtRisk && remainingFreeRuns !== 0) {
    return {
      expression: 'suggesting',
      text: 'If you feel like making up a day, a session today keeps your streak going.',
    };
  }
  if (session.status === 'rest_day') return { expression: 'resting', text: 'Rest is part of the practice. Enjoy it.' };
  return { expression: 'suggesting', text: 'I need a few more movements to choose from.' };
}
