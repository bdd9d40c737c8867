export { calculateKcal } from './calories';
export {
  findNextMilestone,
  listMilestoneProgress,
  listReachedMilestones,
  MILESTONE_LABELS,
  type MilestoneProgress,
  type ProgressTotals,
} from './milestones';
export { calculateStreak, type StreakInput } from './streak';
