import { type Milestone, milestoneSchema } from '@/types/milestone';

import type { Database } from '../Database';
import { defineTable, selectRecords, upsertRecords } from '../table';

export const milestoneTable = defineTable({ name: 'milestones', schema: milestoneSchema });

export function listMilestones(database: Database): Promise<Milestone[]> {
  return selectRecords(database, milestoneTable, 'ORDER BY earned_at');
}

export function saveMilestones(database: Database, milestones: Milestone[]): Promise<void> {
  return upsertRecords(database, milestoneTable, milestones);
}
