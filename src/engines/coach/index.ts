export { countRemainingRerolls } from './rerolls';
export { hasFilters, listCoachIdeas, type Suggestion, suggestSession } from './suggestSession';
export type { CoachContext, CoachSession } from './types';
