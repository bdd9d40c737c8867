/** Polygonises the distance fields and simplifies the result. */
import isosurface from 'isosurface';
import { MeshoptSimplifier } from 'meshoptimizer';

import { MathUtils, Vector3, type Vector3Tuple } from '../math';
import { bodyField } from './bodyShape';
import { hairField } from './headShape';
import type { Field } from './sdf';

export interface Mesh {
  positions: Vector3Tuple[];
  normals: Vector3Tuple[];
  indices: number[];
}

interface MeshOptions {
  minCorner: Vector3Tuple;
  maxCorner: Vector3Tuple;
  cellSize: number;
  triangleCount: number;
}

const BODY_MESH: MeshOptions = {
  minCorner: [-0.85, -0.03, -0.15],
  maxCorner: [0.85, 1.71, 0.21],
  cellSize: 0.0028,
  triangleCount: 54_000,
};
const HAIR_MESH: MeshOptions = {
  minCorner: [-0.11, 1.48, -0.13],
  maxCorner: [0.11, 1.78, 0.12],
  cellSize: 0.002,
  triangleCount: 5000,
};
const COARSE_CELL_SIZE = 0.016;

/** Evaluates `field` exactly only near the surface, and from a cached coarse grid elsewhere. */
function createNarrowBand(field: Field): Field {
  const cache = new Float32Array(256 ** 3);
  return (x, y, z) => {
    const i = Math.round(x / COARSE_CELL_SIZE);
    const j = Math.round(y / COARSE_CELL_SIZE);
    const k = Math.round(z / COARSE_CELL_SIZE);
    // One byte for each axis. A negative coordinate wraps around.
    const cell = (i & 255) | ((j & 255) << 8) | ((k & 255) << 16);
    const coarse = (cache[cell] ||= field(i * COARSE_CELL_SIZE, j * COARSE_CELL_SIZE, k * COARSE_CELL_SIZE));
    return Math.abs(coarse) > 1.3 * COARSE_CELL_SIZE ? coarse : field(x, y, z);
  };
}

function computeNormal(field: Field, [x, y, z]: Vector3Tuple): Vector3Tuple {
  const step = 0.003;
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  )
    .normalize()
    .toArray();
}

/** Enlarges the head and hands for the simplifier, so they keep more triangles for the portrait. */
function magnifyDetail([x, y, z]: Vector3Tuple): Vector3Tuple {
  const isArm = Math.abs(x) > 0.5;
  const center = isArm ? new Vector3(Math.sign(x) * 0.5, 1.15, 0) : new Vector3(0, 1.42, 0);
  const scale = isArm
    ? 1 + 0.9 * MathUtils.smoothstep(Math.abs(x), 0.5, 0.68)
    : 1 + 0.7 * MathUtils.smoothstep(y, 1.42, 1.49);
  return center.lerp(new Vector3(x, y, z), scale).toArray();
}

function buildMesh(field: Field, { minCorner, maxCorner, cellSize, triangleCount }: MeshOptions): Mesh {
  const dimensions = minCorner.map((minimum, axis) => Math.ceil((maxCorner[axis] - minimum) / cellSize));
  const { positions, cells } = isosurface.surfaceNets(dimensions, createNarrowBand(field), [minCorner, maxCorner]);
  const normals = positions.map((position) => computeNormal(field, position));
  // 'Regularize' prevents long triangles, which fold visibly at the joints.
  const [simplified] = MeshoptSimplifier.simplifyWithAttributes(
    new Uint32Array(cells.flat()),
    new Float32Array(positions.flatMap(magnifyDetail)),
    3,
    new Float32Array(normals.flat()),
    3,
    [0.02, 0.02, 0.02],
    null,
    triangleCount * 3,
    1,
    ['Regularize'],
  );
  const retained = [...new Set(simplified)];
  const newIndices = new Uint32Array(positions.length);
  retained.forEach((oldIndex, newIndex) => (newIndices[oldIndex] = newIndex));
  return {
    // One Newton step moves each vertex onto the exact surface.
    positions: retained.map((index) =>
      new Vector3(...positions[index])
        .addScaledVector(new Vector3(...normals[index]), -field(...positions[index]))
        .toArray(),
    ),
    normals: retained.map((index) => normals[index]),
    indices: Array.from(simplified, (index) => newIndices[index]),
  };
}

export async function buildMeshes(): Promise<{ body: Mesh; hair: Mesh }> {
  await MeshoptSimplifier.ready;
  return { body: buildMesh(bodyField, BODY_MESH), hair: buildMesh(hairField, HAIR_MESH) };
}
