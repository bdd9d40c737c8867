export { createEmptySnapshot, createSnapshot, SNAPSHOT_DAY_COUNT, toSnapshotSteps } from './createSnapshot';
export { toPhoneRun } from './phoneRun';
export { listWeekDays, type WeekDay } from './weekDays';
