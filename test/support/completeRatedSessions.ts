import { submitFeedback } from '@/usecases/runs/submitFeedback';
import { MS_PER_DAY } from '@/utils/timeUnits';

import { completeSession } from './testDependencies';

/** Completes the daily session once for each answer, and moves the clock one day on after each. Null gives no answer. */
export async function completeRatedSessions(dependencies, answers) {
  for (const feedback of answers) {
    const runId = await completeSession(dependencies);
    if (feedback) await submitFeedback(dependencies, runId, feedback);
    dependencies.clock.setTime(dependencies.clock.getNow() + MS_PER_DAY);
  }
}
