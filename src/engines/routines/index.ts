export { parseStepSec } from './parseStepSec';
export * from './routineForm';
