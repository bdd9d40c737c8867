// Only Metro and Jest can load these modules, so the catalog's own index must not import them.
export { getChime, getMusicLoop, type ChimeKind } from './audio';
export { getCoachPortrait, type CoachExpression } from './coach';
export { getMovementStill, getMovementVideo } from './movements';
