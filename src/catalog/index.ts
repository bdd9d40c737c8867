export { findMovement, getMovement, MOVEMENTS } from './movements';
export { findProgram, PROGRAMS } from './programs';
