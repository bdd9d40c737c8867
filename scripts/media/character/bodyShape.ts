/** Left half of the body in the bind pose; `bodyField` mirrors it. */
import { headField } from './headShape';
import { attachField, blendFields, createCapsule, createEllipsoid, createLoft, type Field } from './sdf';
import { BIND_SKELETON } from '../rig/skeleton';

const trunk = createLoft(0.05, [
  [0.836, 0.06, 0.035, -0.055],
  [0.88, 0.125, 0.06, -0.082],
  [0.94, 0.141, 0.076, -0.091],
  [1.0, 0.135, 0.083, -0.082],
  [1.07, 0.118, 0.082, -0.068],
  [1.13, 0.114, 0.085, -0.071],
  [1.2, 0.121, 0.089, -0.083],
  [1.27, 0.126, 0.082, -0.091],
  [1.33, 0.124, 0.058, -0.087],
  [1.39, 0.09, 0.02, -0.066],
]);
const bust = createCapsule([0, 1.246, 0.057], [0.056, 1.244, 0.058], 0.048, 0.052);
const glutes = createCapsule([0, 0.905, -0.03], [0.056, 0.903, -0.031], 0.071, 0.074);
const neck = createCapsule([0, 1.38, -0.026], [0, 1.53, -0.008], 0.039, 0.036);
const trapezius = createCapsule([0.015, 1.398, -0.034], [0.125, 1.361, -0.018], 0.025, 0.022);
export const torsoField = blendFields(0.03, blendFields(0.04, trunk, bust), glutes, neck, trapezius);

function createFinger(z: number, spread: number, length: number): Field {
  return createCapsule([0, -0.08, z], [-0.001, -0.09 - length, z + spread], 0.0079, 0.0059);
}
const fingers = blendFields(
  0.002,
  createFinger(0.025, 0.009, 0.062),
  createFinger(0.008, 0.002, 0.07),
  createFinger(-0.008, -0.005, 0.063),
  createFinger(-0.024, -0.014, 0.046),
);
const thumb = blendFields(
  0.004,
  createCapsule([-0.003, -0.022, 0.012], [-0.004, -0.056, 0.039], 0.014, 0.0098),
  createCapsule([-0.004, -0.056, 0.039], [-0.004, -0.089, 0.054], 0.0085, 0.0068),
);
const armLoft = createLoft(0.012, [
  [-0.626, 0.0095, 0.032, -0.032],
  [-0.59, 0.0135, 0.032, -0.033],
  [-0.555, 0.0165, 0.026, -0.028],
  [-0.52, 0.0165, 0.022, -0.022],
  [-0.45, 0.022, 0.026, -0.026],
  [-0.35, 0.032, 0.035, -0.034],
  [-0.285, 0.03, 0.029, -0.031],
  [-0.23, 0.032, 0.034, -0.034],
  [-0.14, 0.036, 0.038, -0.039],
  [-0.06, 0.039, 0.04, -0.04],
  [0, 0.033, 0.034, -0.036],
]);
export const armField = blendFields(
  0.007,
  attachField(
    BIND_SKELETON.left.upperArm,
    blendFields(0.004, armLoft, createEllipsoid([0, -0.012, 0], [0.036, 0.046, 0.037])),
  ),
  attachField(BIND_SKELETON.left.hand, blendFields(0.004, fingers, thumb)),
);

const legLoft = createLoft(0.03, [
  [-0.84, 0.026, 0.03, -0.032],
  [-0.78, 0.025, 0.027, -0.029],
  [-0.72, 0.029, 0.027, -0.035],
  [-0.62, 0.043, 0.033, -0.054],
  [-0.54, 0.049, 0.039, -0.062],
  [-0.47, 0.046, 0.04, -0.053],
  [-0.415, 0.046, 0.044, -0.048],
  [-0.36, 0.052, 0.053, -0.052],
  [-0.28, 0.063, 0.068, -0.061],
  [-0.18, 0.076, 0.08, -0.075],
  [-0.08, 0.083, 0.08, -0.083],
  [0, 0.072, 0.062, -0.07],
  [0.06, 0.052, 0.044, -0.048],
  [0.13, 0.02, 0.02, -0.02],
]);
function createToe(x: number, tip: number, radius: number): Field {
  return createCapsule([x * 0.9, -0.056, 0.115], [x, -0.069 + radius, tip], radius + 0.002, radius);
}
const foot = blendFields(
  0.02,
  createEllipsoid([0, -0.041, -0.016], [0.026, 0.028, 0.032]),
  createCapsule([0, -0.012, 0.008], [-0.012, -0.052, 0.112], 0.024, 0.015),
  createCapsule([0.004, -0.05, 0], [0.021, -0.056, 0.105], 0.016, 0.012),
);
const toes = blendFields(
  0.003,
  createToe(-0.021, 0.168, 0.011),
  createToe(-0.003, 0.168, 0.008),
  createToe(0.01, 0.162, 0.0075),
  createToe(0.022, 0.153, 0.007),
  createToe(0.032, 0.141, 0.007),
);
const legField = blendFields(
  0.01,
  attachField(BIND_SKELETON.left.thigh, legLoft),
  attachField(BIND_SKELETON.left.foot, blendFields(0.01, foot, toes)),
);

const halfBody = blendFields(0.012, blendFields(0.042, blendFields(0.022, torsoField, armField), legField), headField);
export const bodyField: Field = (x, y, z) => halfBody(Math.abs(x), y, z);
