export {
  getCurrentDayNumber,
  getDayState,
  getProgramStatus,
  type ProgramDayState,
  type ProgramStatus,
} from './programStatus';
export { recommendProgram } from './recommendation';
