import { type Style, STYLES } from '@/types/movement';
import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK } from '@/utils/localDate';

import type { PlanRequest, RecentSession } from './types';

/** Of two sessions on one date, the later in `sessions` is the newer. */
function sortNewestFirst(sessions: RecentSession[], request: PlanRequest): RecentSession[] {
  return sessions
    .filter((session) => session.date <= request.date)
    .reverse()
    .sort((first, second) => countDaysBetween(first.date, second.date));
}

/** Returns the completed sessions up to the request's date, newest first. */
export function listCompletedSessions(request: PlanRequest): RecentSession[] {
  return sortNewestFirst(request.recentSessions, request);
}

/** Returns the completed and the planned sessions up to the request's date, newest first. */
export function listPrecedingSessions(request: PlanRequest): RecentSession[] {
  return sortNewestFirst([...request.recentSessions, ...(request.plannedSessions ?? [])], request);
}

/** Returns the styles that none of `sessions` had in the last 7 days, or no style when those days had no session. */
export function listMissingStyles(sessions: RecentSession[], request: PlanRequest): Style[] {
  const firstDate = addDaysToDate(request.date, -DAYS_PER_WEEK);
  const recentStyles = sessions.filter((session) => session.date >= firstDate).flatMap((session) => session.styles);
  return recentStyles.length > 0 ? STYLES.filter((style) => !recentStyles.includes(style)) : [];
}
