import { coachRerollCountSchema } from '@/types/coach';

import { defineTable } from '../table';

export const coachRerollTable = defineTable({
  name: 'coach_reroll_counts',
  schema: coachRerollCountSchema,
  keyField: 'date',
});
