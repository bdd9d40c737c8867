import { favoriteSchema } from '@/types/favorite';

import { defineTable } from '../table';

export const favoriteTable = defineTable({ name: 'favorites', schema: favoriteSchema, keyField: 'movementId' });
