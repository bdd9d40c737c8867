import { MathUtils, type Vector3 } from '../math';

/** Returns 1 within `innerRadius` of `center`, and falls smoothly to 0 at `outerRadius`. */
export function computeFalloff(point: Vector3, center: Vector3, innerRadius: number, outerRadius: number): number {
  return 1 - MathUtils.smoothstep(point.distanceTo(center), innerRadius, outerRadius);
}
