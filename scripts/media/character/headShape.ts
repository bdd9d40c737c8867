/** Head and hair in model space. Eyes, brows and lips are painted by render/faceTexture.ts. */
import { MathUtils } from '../math';
import { blendFields, blendMaximum, createCapsule, createEllipsoid, createSpline, type Field } from './sdf';

export const HEAD_SCALE = 1.07;
export const HEAD_CENTER_Y = 1.602;

/** A head slightly above life size keeps the face legible on a phone. */
function enlargeHead(field: Field): Field {
  return (x, y, z) =>
    HEAD_SCALE * field(x / HEAD_SCALE, HEAD_CENTER_Y + (y - HEAD_CENTER_Y) / HEAD_SCALE, z / HEAD_SCALE);
}

const cranium = createEllipsoid([0, 1.592, 0.002], [0.073, 0.086, 0.087]);
const jaw = createEllipsoid([0, 1.545, 0.026], [0.059, 0.057, 0.06]);
const chin = createEllipsoid([0, 1.503, 0.059], [0.018, 0.015, 0.019]);
const nose = createCapsule([0, 1.572, 0.083], [0, 1.549, 0.094], 0.004, 0.0072);
const ear = createEllipsoid([0.071, 1.565, -0.004], [0.008, 0.019, 0.012]);
export const headField = enlargeHead(
  blendFields(0.003, blendFields(0.009, blendFields(0.022, cranium, jaw, chin), nose), ear),
);

/** Hairline height by azimuth in degrees; 0 is the face and the parting is at 16. */
const getHairline = createSpline([
  [-180, 1.512],
  [-140, 1.52],
  [-110, 1.552],
  [-92, 1.574],
  [-74, 1.572],
  [-56, 1.596],
  [-32, 1.621],
  [-5, 1.638],
  [9, 1.647],
  [16, 1.651],
  [24, 1.645],
  [40, 1.625],
  [58, 1.596],
  [74, 1.572],
  [92, 1.574],
  [110, 1.552],
  [140, 1.52],
  [180, 1.512],
]);
const hairVolume = createEllipsoid([0, 1.602, -0.001], [0.087, 0.094, 0.099]);
const scalp: Field = (x, y, z) => {
  const hairline = getHairline(Math.atan2(x, z) * MathUtils.RAD2DEG)[0];
  return blendMaximum(hairVolume(x, y, z), 0.75 * (hairline - 0.002 - y), 0.014);
};
const bun = createEllipsoid([0, 1.705, -0.049], [0.052, 0.04, 0.046]);
export const hairField = enlargeHead(blendFields(0.005, scalp, bun));
