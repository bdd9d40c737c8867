export { listReminderTimestamps } from './listReminderTimestamps';
export { MAX_PENDING_COUNT, type PlannedReminder, planReminders } from './planReminders';
