export { listReminderTimestamps } from './listReminderTimestamps';
export { MAX_PENDING_COUNT, planReminders } from './planReminders';
