/** Soft floor shadow from a blurred height map of the skinned vertices. */
import { MathUtils, Vector3, type PerspectiveCamera } from '../math';
import type { Shot } from './framing';
import { COLORS } from './palette';

const { lerp } = MathUtils;
const CELL_SIZE = 0.0125;
const COLUMN_COUNT = 192;
const ROW_COUNT = 224;
/** A lower opacity does not change an 8-bit pixel. */
const MIN_OPACITY = 0.001;
/** `falloff` is the height in metres at which a layer fades to 1/e; `blurRadius` is in cells. */
const LAYERS = [
  { falloff: 0.035, blurRadius: 1, opacity: 0.36 },
  { falloff: 0.6, blurRadius: 5, opacity: 0.26 },
];

function blurAxis(source: Float32Array, stride: number, radius: number): Float32Array {
  const result = new Float32Array(source.length);
  for (let index = radius * stride; index < source.length - radius * stride; index++) {
    if (source[index] === 0) continue;
    const share = source[index] / (2 * radius + 1);
    for (let tap = -radius; tap <= radius; tap++) result[index + tap * stride] += share;
  }
  return result;
}

function computeHeightMap(positions: Float32Array, shot: Shot): Float32Array {
  const heights = new Float32Array(COLUMN_COUNT * ROW_COUNT).fill(Infinity);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const column = Math.round((positions[offset] - shot.matCenter[0]) / CELL_SIZE + COLUMN_COUNT / 2);
    const row = Math.round((positions[offset + 2] - shot.matCenter[2]) / CELL_SIZE + ROW_COUNT / 2);
    if (column < 1 || column >= COLUMN_COUNT - 1 || row < 1 || row >= ROW_COUNT - 1) continue;
    const height = Math.max(0, positions[offset + 1]);
    // Each vertex covers 3x3 cells because the vertex spacing exceeds CELL_SIZE.
    for (let y = row - 1; y <= row + 1; y++) {
      for (let x = column - 1; x <= column + 1; x++) {
        if (height < heights[y * COLUMN_COUNT + x]) heights[y * COLUMN_COUNT + x] = height;
      }
    }
  }
  return heights;
}

function computeOpacityMap(heights: Float32Array): Float32Array {
  const opacities = new Float32Array(heights.length);
  for (const { falloff, blurRadius, opacity } of LAYERS) {
    let layer: Float32Array = new Float32Array(heights.length);
    for (let cell = 0; cell < layer.length; cell++) {
      if (heights[cell] !== Infinity) layer[cell] = Math.exp(-heights[cell] / falloff);
    }
    for (const stride of [1, COLUMN_COUNT, 1, COLUMN_COUNT]) layer = blurAxis(layer, stride, blurRadius);
    for (let cell = 0; cell < layer.length; cell++) opacities[cell] += opacity * layer[cell];
  }
  return opacities;
}

/** Returns the point of the floor that is seen at the normalised device coordinates, in cells of the height map. */
function findFloorCell(x: number, y: number, shot: Shot, camera: PerspectiveCamera): Vector3 | undefined {
  const direction = new Vector3(x, y, 0).unproject(camera).sub(camera.position);
  if (direction.y >= 0) return undefined;
  const point = direction.multiplyScalar(-camera.position.y / direction.y).add(camera.position);
  return point
    .sub(new Vector3(...shot.matCenter))
    .divideScalar(CELL_SIZE)
    .add(new Vector3(COLUMN_COUNT / 2, 0, ROW_COUNT / 2));
}

/** Darkens the RGBA `pixels` of the stage under the skinned `positions`. */
export function paintContactShadow(
  pixels: Uint8ClampedArray,
  width: number,
  positions: Float32Array,
  shot: Shot,
  camera: PerspectiveCamera,
): void {
  const opacities = computeOpacityMap(computeHeightMap(positions, shot));
  const height = pixels.length / 4 / width;
  for (let y = 0; y < height; y++) {
    // The camera has no roll, so floor coordinates are linear along a row of pixels.
    const [start, end] = [-1, 1].map((x) => findFloorCell(x, 1 - (2 * y + 1) / height, shot, camera));
    if (!start || !end) continue;
    const step = end.sub(start).divideScalar(width);
    for (let x = 0; x < width; x++) {
      const u = start.x + step.x * (x + 0.5);
      const v = start.z + step.z * (x + 0.5);
      if (u < 0 || u >= COLUMN_COUNT - 1 || v < 0 || v >= ROW_COUNT - 1) continue;
      const column = Math.floor(u);
      const row = Math.floor(v);
      const cell = row * COLUMN_COUNT + column;
      if (opacities[cell] < MIN_OPACITY) continue;
      const opacity = lerp(
        lerp(opacities[cell], opacities[cell + 1], u - column),
        lerp(opacities[cell + COLUMN_COUNT], opacities[cell + COLUMN_COUNT + 1], u - column),
        v - row,
      );
      const offset = (y * width + x) * 4;
      pixels[offset] = lerp(pixels[offset], COLORS.shadow.x, opacity);
      pixels[offset + 1] = lerp(pixels[offset + 1], COLORS.shadow.y, opacity);
      pixels[offset + 2] = lerp(pixels[offset + 2], COLORS.shadow.z, opacity);
    }
  }
}
