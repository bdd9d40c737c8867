import { z } from 'zod';

import { idSchema, weekdaySchema } from './common';

export const reminderSchema = z.object({
  id: idSchema,
  kind: z.enum(['movement', 'program']),
  /** Wall-clock time as `HH:mm`. */
  time: z.iso.time({ precision: -1 }),
  weekdays: z.array(weekdaySchema),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];
