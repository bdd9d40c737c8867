import { z } from 'zod';

import { localDateSchema } from './common';

export const coachRerollCountSchema = z.object({ date: localDateSchema, count: z.int().min(0) });
export type CoachRerollCount = z.infer<typeof coachRerollCountSchema>;
