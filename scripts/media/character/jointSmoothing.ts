/** Laplacian smoothing around the shoulders, hips, knees and Achilles tendons, which removes skinning creases. */
import { computeFalloff } from './falloff';
import { Vector3, type Vector3Tuple } from '../math';
import { computeRowStarts } from './sparseRows';
import { BIND_SKELETON, transformPoint } from '../rig/skeleton';

/** One row per smoothed vertex. Its neighbors run from `neighborStarts[row]` to `neighborStarts[row + 1]`. */
export interface SmoothingTable {
  vertices: Uint32Array;
  strengths: Float32Array;
  neighborStarts: Uint32Array;
  neighbors: Uint32Array;
}

const ITERATION_COUNT = 13;
const REGIONS = [
  { center: BIND_SKELETON.left.upperArm.position, radius: 0.13, weight: 0.7 },
  { center: BIND_SKELETON.left.thigh.position, radius: 0.2, weight: 1 },
  { center: transformPoint(BIND_SKELETON.left.knee, [0, -0.02, -0.045]), radius: 0.065, weight: 0.5 },
  { center: transformPoint(BIND_SKELETON.left.foot, [0, 0.005, -0.05]), radius: 0.062, weight: 1 },
];

function computeStrength([x, y, z]: Vector3Tuple): number {
  const point = new Vector3(Math.abs(x), y, z);
  return Math.max(
    ...REGIONS.map(({ center, radius, weight }) => weight * computeFalloff(point, center, radius / 2, radius)),
  );
}

export function buildSmoothingTable(positions: Vector3Tuple[], indices: number[]): SmoothingTable {
  const adjacency = positions.map(() => new Set<number>());
  for (let offset = 0; offset < indices.length; offset += 3) {
    const triangle = indices.slice(offset, offset + 3);
    for (const first of triangle) for (const second of triangle) adjacency[first].add(second);
  }
  const strengths = positions.map(computeStrength);
  const vertices = [...positions.keys()].filter((vertex) => strengths[vertex] > 0);
  const neighbors = vertices.map((vertex) => [...adjacency[vertex]]);
  return {
    vertices: Uint32Array.from(vertices),
    strengths: Float32Array.from(vertices, (vertex) => strengths[vertex]),
    neighborStarts: computeRowStarts(neighbors),
    neighbors: Uint32Array.from(neighbors.flat()),
  };
}

/** Smooths a three-component vertex attribute in place and returns it. */
export function smoothJoints(table: SmoothingTable, values: Float32Array): Float32Array {
  const { vertices, strengths, neighborStarts, neighbors } = table;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let row = 0; row < vertices.length; row++) {
      const start = neighborStarts[row];
      const end = neighborStarts[row + 1];
      let x = 0;
      let y = 0;
      let z = 0;
      for (let entry = start; entry < end; entry++) {
        const neighborOffset = neighbors[entry] * 3;
        x += values[neighborOffset];
        y += values[neighborOffset + 1];
        z += values[neighborOffset + 2];
      }
      const offset = vertices[row] * 3;
      const ownWeight = 1 - strengths[row];
      const neighborWeight = strengths[row] / (end - start);
      values[offset] = ownWeight * values[offset] + neighborWeight * x;
      values[offset + 1] = ownWeight * values[offset + 1] + neighborWeight * y;
      values[offset + 2] = ownWeight * values[offset + 2] + neighborWeight * z;
    }
  }
  return values;
}
