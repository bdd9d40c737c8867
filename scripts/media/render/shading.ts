/** Toon shading. Clothing and hair strands are painted from bind-pose coordinates. */
import { HEAD_CENTER_Y, HEAD_SCALE } from '../character/headShape';
import { MathUtils, Vector3 } from '../math';
import { blendFace, type FaceTexture } from './faceTexture';
import { COLORS } from './palette';

export interface Fragment {
  bindPoint: Vector3;
  /** Unit normal in view space. */
  normal: Vector3;
  /** Approximate length in metres of the surface that one output pixel covers. */
  footprint: number;
  isHair: boolean;
  isContour: boolean;
}

const { clamp, lerp, smoothstep } = MathUtils;
const LIGHT_DIRECTION = new Vector3(-0.45, 0.65, 0.62).normalize();
const layerColor = new Vector3();

/** Antialiased coverage of the region where `signedDistance` is positive. */
function computeCoverage(signedDistance: number, footprint: number): number {
  return clamp(0.5 + signedDistance / footprint, 0, 1);
}

/** Approximate signed distance in metres outside a garment's opening; `u` and `v` are in units of its radii. */
function computeOpeningDistance(u: number, v: number): number {
  return (Math.sqrt(u * u + v * v) - 1) * 0.08;
}

function paintBody(color: Vector3, { bindPoint, footprint }: Fragment, light: number): void {
  const x = Math.abs(bindPoint.x);
  const { y, z } = bindPoint;
  const front = smoothstep(z, -0.04, 0);

  const head = smoothstep(y + 0.62 * z, 1.501, 1.509);
  const chinShadow = smoothstep(y - 14 * x * x, 1.44, 1.456) * (1 - head) * front;
  color.lerpVectors(COLORS.skinShade, COLORS.skin, lerp(light, 1, 0.3 * head) * (1 - 0.85 * chinShadow));

  const neckline = computeOpeningDistance(x / 0.074, (y - 1.42) / lerp(0.125, 0.108, front));
  const armhole = computeOpeningDistance((x - 0.185) / 0.08, (y - 1.37) / 0.165);
  const top = computeCoverage(Math.min(y - 1.135, 1.43 - y, 0.16 - x, neckline, armhole), footprint);
  layerColor.lerpVectors(COLORS.topShade, COLORS.top, light);
  color.lerp(layerColor.multiplyScalar(1 - 0.07 * computeCoverage(1.162 - y, footprint)), top);

  const waist = 1.072 - 0.07 * z - y;
  const leggings = computeCoverage(Math.min(waist, y - 0.125 - 0.15 * x, 0.35 - x), footprint);
  layerColor.lerpVectors(COLORS.leggingsShade, COLORS.leggings, light);
  color.lerp(layerColor.multiplyScalar(1 - 0.08 * computeCoverage(0.05 - waist, footprint)), leggings);
}

/** Strands are meridians around the axis from the head centre through the bun. */
function paintHair(color: Vector3, { bindPoint, footprint }: Fragment, light: number): void {
  const x = bindPoint.x / HEAD_SCALE;
  const y = (bindPoint.y - HEAD_CENTER_Y) / HEAD_SCALE;
  const z = (bindPoint.z + 0.001) / HEAD_SCALE;
  const height = 0.908 * y - 0.419 * z;
  const bunTwist = smoothstep(height, 0.094, 0.098) * height * 22;
  const angle = Math.atan2(x, 0.419 * y + 0.908 * z) + bunTwist;
  const strand = 0.6 * Math.sin(angle * 13 + 2 * Math.sin(angle * 3)) + 0.4 * Math.sin(angle * 29);
  color.lerpVectors(COLORS.hairShade, COLORS.hair, light);
  color.lerp(COLORS.hairHighlight, 0.5 * light * smoothstep(strand, 0.1, 0.9));
  layerColor.lerpVectors(COLORS.hairTieShade, COLORS.hairTie, light);
  color.lerp(layerColor, computeCoverage(0.0045 - Math.abs(height - 0.094), footprint));
}

/** Writes the colour of `fragment` to `color`. */
export function shadeFragment(color: Vector3, fragment: Fragment, face: FaceTexture): void {
  const { normal, isHair, isContour } = fragment;
  const incidence = normal.dot(LIGHT_DIRECTION);
  const light = isContour ? 0 : 0.55 * smoothstep(incidence, 0.08, 0.42) + 0.45 * smoothstep(incidence, -0.4, 1);
  if (isHair) paintHair(color, fragment, light);
  else paintBody(color, fragment, light);

  if (isContour) {
    // Multiplying the colour by part of itself darkens the contour and keeps it saturated.
    color.multiply(
      layerColor
        .copy(color)
        .multiplyScalar(0.38 / 255)
        .addScalar(0.434),
    );
    return;
  }
  if (!isHair) blendFace(color, fragment.bindPoint, face);
  color.lerp(COLORS.rimLight, 0.1 * smoothstep(1 - normal.z, 0.55, 0.95) * smoothstep(normal.y, -0.2, 0.8));
}
