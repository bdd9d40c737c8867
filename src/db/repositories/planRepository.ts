import type { LocalDate } from '@/types/common';
import { type SessionPlan, sessionPlanSchema } from '@/types/plan';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, selectRecords, upsertRecords } from '../table';

/** Holds daily and coach plans. The plan of a program day or a routine is built when it starts. */
export const planTable = defineTable({
  name: 'plans',
  schema: sessionPlanSchema,
  jsonFields: ['steps', 'standardDraft', 'generationInputs', 'suggestionKeys'],
  booleanFields: ['savedForLater'],
});

export function findPlan(database: Database, planId: string): Promise<SessionPlan | null> {
  return selectFirstRecord(database, planTable, 'WHERE id = ?', [planId]);
}

export function listDailyPlansFrom(database: Database, startDate: LocalDate): Promise<SessionPlan[]> {
  return selectRecords(database, planTable, "WHERE source = 'daily' AND date >= ? ORDER BY date", [startDate]);
}

/** Returns the plans that are saved for later, newest first. */
export function listSavedPlans(database: Database): Promise<SessionPlan[]> {
  return selectRecords(database, planTable, 'WHERE saved_for_later = 1 ORDER BY date DESC, rowid DESC');
}

/** Returns the coach plan that was inserted last, which is the current suggestion. */
export function findNewestCoachPlan(database: Database): Promise<SessionPlan | null> {
  return selectFirstRecord(database, planTable, "WHERE source = 'coach' ORDER BY rowid DESC LIMIT 1");
}

export function savePlan(database: Database, plan: SessionPlan): Promise<void> {
  return upsertRecords(database, planTable, [plan]);
}

export async function deletePlan(database: Database, planId: string): Promise<void> {
  await database.runAsync('DELETE FROM plans WHERE id = ?', [planId]);
}

export async function deleteDailyPlansAfter(database: Database, date: LocalDate): Promise<void> {
  await database.runAsync("DELETE FROM plans WHERE source = 'daily' AND date > ?", [date]);
}

export async function deleteUnsavedPlansBefore(database: Database, date: LocalDate): Promise<void> {
  await database.runAsync('DELETE FROM plans WHERE saved_for_later = 0 AND date < ?', [date]);
}
