import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const favoriteSchema = z.object({ movementId: idSchema, createdAt: timestampSchema });
export type Favorite = z.infer<typeof favoriteSchema>;
