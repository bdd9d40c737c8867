/** Dual quaternion skinning, shared by the renderer and the checks. */
import { Quaternion, Vector3, Vector4 } from '../math';
import { CORRECTIVES } from './correctives';
import { smoothJoints } from './jointSmoothing';
import type { Character } from './rigCharacter';
import { BIND_SKELETON, computeSkeleton, listBones, SIDES, type Skeleton } from '../rig/skeleton';
import type { Frame } from '../rig/timeline';

export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
}

const BIND_BONES = listBones(BIND_SKELETON);

function computeDualQuaternions(skeleton: Skeleton) {
  return listBones(skeleton).map((bone, index) => {
    const rotation = bone.rotation.clone().multiply(BIND_BONES[index].rotation.clone().invert());
    const offset = bone.position.clone().sub(BIND_BONES[index].position.clone().applyQuaternion(rotation));
    const dual = new Quaternion(offset.x, offset.y, offset.z, 0).multiply(rotation);
    return { real: new Vector4(...rotation.toArray()), dual: new Vector4(...dual.toArray()) };
  });
}

function blendBones(character: Character, frame: Frame): Surface {
  const { influenceStarts, influenceBones, influenceWeights, correctiveOffsets } = character;
  const skeleton = computeSkeleton(frame.pose);
  const bones = computeDualQuaternions(skeleton);
  const [leftStrengths, rightStrengths] = SIDES.map((side) =>
    Float64Array.from(CORRECTIVES, ({ computeStrength }) => computeStrength(skeleton, side, frame.breath)),
  );
  const positions = new Float32Array(character.positions.length);
  const normals = new Float32Array(character.normals.length);
  const real = new Vector4();
  const dual = new Vector4();
  const rotation = new Quaternion();
  const translation = new Quaternion();
  const position = new Vector3();
  const normal = new Vector3();
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    real.set(0, 0, 0, 0);
    dual.set(0, 0, 0, 0);
    const reference = bones[influenceBones[influenceStarts[vertex]]].real;
    for (let entry = influenceStarts[vertex]; entry < influenceStarts[vertex + 1]; entry++) {
      const bone = bones[influenceBones[entry]];
      const weight = bone.real.dot(reference) < 0 ? -influenceWeights[entry] : influenceWeights[entry];
      real.addScaledVector(bone.real, weight);
      dual.addScaledVector(bone.dual, weight);
    }
    const scale = 1 / real.length();
    rotation.set(real.x * scale, real.y * scale, real.z * scale, real.w * scale);
    normal.fromArray(character.normals, vertex * 3);
    position.fromArray(character.positions, vertex * 3);
    const strengths = position.x > 0 ? leftStrengths : rightStrengths;
    let expansion = 0;
    for (let index = 0; index < strengths.length; index++) {
      expansion += strengths[index] * correctiveOffsets[vertex * strengths.length + index];
    }
    position.addScaledVector(normal, expansion).applyQuaternion(rotation);
    normal.applyQuaternion(rotation);
    translation.set(dual.x * scale, dual.y * scale, dual.z * scale, dual.w * scale).multiply(rotation.conjugate());
    positions[vertex * 3] = position.x + translation.x;
    positions[vertex * 3 + 1] = position.y + translation.y;
    positions[vertex * 3 + 2] = position.z + translation.z;
    normals[vertex * 3] = normal.x;
    normals[vertex * 3 + 1] = normal.y;
    normals[vertex * 3 + 2] = normal.z;
  }
  return { positions, normals };
}

export function skinSurface(character: Character, frame: Frame): Surface {
  const { positions, normals } = blendBones(character, frame);
  return {
    positions: smoothJoints(character.smoothing, positions),
    normals: smoothJoints(character.smoothing, normals),
  };
}

/** Returns the positions of `skinSurface` without the cost of smoothing the normals. */
export function skinPositions(character: Character, frame: Frame): Float32Array {
  return smoothJoints(character.smoothing, blendBones(character, frame).positions);
}
