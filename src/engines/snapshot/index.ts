export { createEmptySnapshot, createSnapshot, SNAPSHOT_DAY_COUNT, toSnapshotSteps } from './createSnapshot';
export { listWeekDays, type WeekDay } from './weekDays';
