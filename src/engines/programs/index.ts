export {
  getCurrentDayNumber,
  getDayState,
  getProgramStatus,
  type ProgramDayState,
  type ProgramStatus,
} from './programStatus';
export { isAboveLevel, recommendProgram } from './recommendation';
