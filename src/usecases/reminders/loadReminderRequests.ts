import type { Database } from '@/db/Database';
import { listLogsFrom } from '@/db/repositories/logRepository';
import { listRunsLoggedFrom } from '@/db/repositories/runRepository';
import { planReminders } from '@/engines/reminders';
import type { ReminderRequest } from '@/services/reminders/ReminderScheduler';
import type { Reminder } from '@/types/reminder';
import { loadRemainingFreeRuns } from '@/usecases/runs/freeQuota';

import type { RequestContext } from '../Dependencies';
import { findRemindedProgram, type RemindedProgram } from './findRemindedProgram';

type NotificationContent = Pick<ReminderRequest, 'title' | 'body' | 'route'>;

const MOVEMENT_CONTENT: NotificationContent = {
  title: 'A little time for you',
  body: 'Fern has a session ready whenever you are.',
  route: '/',
};

/** Returns what should be scheduled. A reminder with nothing to schedule is omitted. */
export async function loadReminderRequests(
  database: Database,
  reminders: Reminder[],
  context: RequestContext,
): Promise<ReminderRequest[]> {
  const logs = await listLogsFrom(database, context.today);
  const loggedRuns = await listRunsLoggedFrom(database, context.today);
  const programRunIds = loggedRuns.filter(({ source }) => source === 'program').map(({ id }) => id);
  const remindedProgram = await findRemindedProgram(database, context.entitlement.premiumActive);

  const plannedReminders = planReminders({
    reminders,
    logDates: logs.map(({ date }) => date),
    programLogDates: logs.filter(({ runId }) => programRunIds.includes(runId)).map(({ date }) => date),
    hasActiveEnrollment: remindedProgram !== null,
    quotaExhausted: (await loadRemainingFreeRuns(database, context)) === 0,
    now: context.now,
  });

  return plannedReminders
    .filter(({ timestamps }) => timestamps.length > 0)
    .map(({ reminder, timestamps }) => ({
      reminderId: reminder.id,
      timestamps,
      ...(reminder.kind === 'program' && remindedProgram ? createProgramContent(remindedProgram) : MOVEMENT_CONTENT),
    }));
}

function createProgramContent({ program, currentDay }: RemindedProgram): NotificationContent {
  return {
    title: program.name,
    body: `Day ${currentDay} is ready whenever you are.`,
    route: `/programs/${program.id}`,
  };
}
