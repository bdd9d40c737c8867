import { listSessionStyles } from '../../plan';
import { createRequest, parseSteps } from '../../plan/__tests__/planFixtures';
import { listMilestoneProgress } from '../../progress';

export const WEDNESDAY = '2027-01-06';

export function createSession(date, descriptions = ['glute-bridge 45', 'knee-sways 45'], feedback = null) {
  const steps = parseSteps(...descriptions);
  return { date, steps, feedback, styles: listSessionStyles(steps) };
}

/** `weekSessions` must be newest first. */
export function createContext({ request = {}, weekSessions = [], totals = {}, earnedKinds = [], ...overrides } = {}) {
  return {
    planRequest: createRequest({ date: WEDNESDAY, ...request }),
    hour: 9,
    weekSessions,
    lastSessionDate: weekSessions[0]?.date ?? null,
    milestones: listMilestoneProgress(
      { sessionCount: weekSessions.length, activeMinutes: 0, streak: 0, ...totals },
      earnedKinds,
    ),
    ...overrides,
  };
}
