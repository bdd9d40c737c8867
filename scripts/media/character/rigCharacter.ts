/** Joins the body and hair meshes and adds the attributes that skinning and shading need. */
import { computeFalloff } from './falloff';
import { Vector3, type Vector3Tuple } from '../math';
import type { Mesh } from './buildMesh';
import { CORRECTIVES } from './correctives';
import { buildSmoothingTable, smoothJoints, type SmoothingTable } from './jointSmoothing';
import { computeBodyWeights, computeHairWeights } from './skinWeights';
import { computeRowStarts } from './sparseRows';

export interface Character {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
  firstHairTriangle: number;
  /** The influences of a vertex run from `influenceStarts[vertex]` to `influenceStarts[vertex + 1]`, largest first. */
  influenceStarts: Uint32Array;
  influenceBones: Uint8Array;
  influenceWeights: Float32Array;
  /** For each vertex, its offset for each of `CORRECTIVES`. */
  correctiveOffsets: Float32Array;
  smoothing: SmoothingTable;
  /** Bind positions with the same smoothing as the skinned positions; without it, clothing edges are uneven. */
  paintPositions: Float32Array;
  /** Distance in metres by which each contour vertex moves away from the camera. */
  contourDepthOffsets: Float32Array;
}

const MIN_INFLUENCE = 0.001;

function computeCorrectiveOffsets([x, y, z]: Vector3Tuple): number[] {
  return CORRECTIVES.map(({ computeOffset }) => computeOffset(new Vector3(Math.abs(x), y, z)));
}

/** The offset hides the contour at the shoulders, hips and nose but keeps the silhouette. */
function computeContourDepthOffset([x, y, z]: Vector3Tuple): number {
  const point = new Vector3(Math.abs(x), y, z);
  const shoulder = computeFalloff(point, new Vector3(0.15, 1.35, -0.015), 0.06, 0.12);
  const hip = computeFalloff(point, new Vector3(0.07, 0.9, 0), 0.1, 0.16);
  const nose = computeFalloff(point, new Vector3(0, 1.555, 0.095), 0.02, 0.04);
  const isHand = point.x > 0.6;
  return (isHand ? 0.008 : 0.004) + 0.03 * (shoulder + hip + nose);
}

export function rigCharacter(body: Mesh, hair: Mesh): Character {
  const positions = [...body.positions, ...hair.positions];
  const indices = [...body.indices, ...hair.indices.map((index) => index + body.positions.length)];
  const weights = [
    ...body.positions.map((position) => computeBodyWeights(...position)),
    ...hair.positions.map(computeHairWeights),
  ];
  const influences = weights.map((boneWeights) =>
    boneWeights
      .map((weight, bone) => ({ bone, weight }))
      .filter(({ weight }) => weight > MIN_INFLUENCE)
      .sort((first, second) => second.weight - first.weight),
  );
  const smoothing = buildSmoothingTable(positions, indices);
  return {
    positions: Float32Array.from(positions.flat()),
    normals: Float32Array.from([...body.normals, ...hair.normals].flat()),
    indices: Uint32Array.from(indices),
    firstHairTriangle: body.indices.length / 3,
    influenceStarts: computeRowStarts(influences),
    influenceBones: Uint8Array.from(influences.flat(), ({ bone }) => bone),
    influenceWeights: Float32Array.from(influences.flat(), ({ weight }) => weight),
    correctiveOffsets: Float32Array.from(positions.flatMap(computeCorrectiveOffsets)),
    smoothing,
    paintPositions: smoothJoints(smoothing, Float32Array.from(positions.flat())),
    contourDepthOffsets: Float32Array.from(positions, computeContourDepthOffset),
  };
}
