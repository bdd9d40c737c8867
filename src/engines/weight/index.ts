export { parseWeightKg } from './parseWeight';
export { buildWeightTrend, type WeightTrend } from './trend';
export { toDisplayWeight } from './units';
