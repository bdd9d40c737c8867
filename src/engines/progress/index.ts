export { getMonthStart, listMonthWeeks, shiftMonth } from './calendar';
export { calculateKcal } from './calories';
export { type Insight, listInsights } from './insights';
export {
  findNextMilestone,
  listMilestoneProgress,
  listReachedMilestones,
  MILESTONE_LABELS,
  type MilestoneProgress,
  type ProgressTotals,
} from './milestones';
export { calculateStreak, calculateStreakContaining, listMissedWindows, type StreakInput } from './streak';
export { type DayActivity, sumActiveMinutes, summarizeWeek, type WeekSummary } from './weekSummary';
