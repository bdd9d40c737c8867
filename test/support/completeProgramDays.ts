import { completeSession } from './testDependencies';

/** Plays the program from day 1 to `lastDayNumber`. */
export async function completeProgramDays(dependencies, programId, lastDayNumber) {
  for (let dayNumber = 1; dayNumber <= lastDayNumber; dayNumber++) {
    await completeSession(dependencies, { kind: 'program', programId, dayNumber });
  }
}
