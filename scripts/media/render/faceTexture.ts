/** The painted face as a texture, projected onto the head along the Z axis of the bind pose. */
import { createCanvas } from '@napi-rs/canvas';

import { HEAD_CENTER_Y, HEAD_SCALE } from '../character/headShape';
import { MathUtils, MM_PER_METER, type Vector3 } from '../math';
import { paintFace, type Expression } from './facePainting';

export interface FaceTexture {
  resolution: number;
  texels: Uint8ClampedArray;
}

const FACE_SIZE = 0.2 * HEAD_SCALE;
const FACE_CENTER_Y = HEAD_CENTER_Y - 0.026 * HEAD_SCALE;
/** Texels per output pixel along each axis. A lookup averages a box of this size. */
const FILTER_SIZE = 6;

/** `pixelSize` is the width in metres of one output pixel. */
export function createFaceTexture(expression: Expression, pixelSize: number): FaceTexture {
  const resolution = Math.round((FILTER_SIZE * FACE_SIZE) / pixelSize);
  const context = createCanvas(resolution, resolution).getContext('2d');
  const scale = resolution / (FACE_SIZE * MM_PER_METER);
  context.setTransform(scale, 0, 0, scale, resolution / 2, resolution / 2);
  paintFace(context, expression);
  return { resolution, texels: context.getImageData(0, 0, resolution, resolution).data };
}

/** Composites the face at the bind-pose position `point` over `color`. */
export function blendFace(color: Vector3, point: Vector3, { resolution, texels }: FaceTexture): void {
  if (point.y < FACE_CENTER_Y - FACE_SIZE / 2) return;
  const left = Math.round((0.5 + point.x / FACE_SIZE) * resolution - FILTER_SIZE / 2);
  const top = Math.round((0.5 - (point.y - FACE_CENTER_Y) / FACE_SIZE) * resolution - FILTER_SIZE / 2);
  if (Math.min(left, top) < 0 || Math.max(left, top) + FILTER_SIZE > resolution) return;
  const weight = MathUtils.smoothstep(point.z, 0.02, 0.04) / (255 * FILTER_SIZE ** 2);
  const { x: red, y: green, z: blue } = color;
  for (let row = top; row < top + FILTER_SIZE; row++) {
    for (let column = left; column < left + FILTER_SIZE; column++) {
      const offset = (row * resolution + column) * 4;
      const opacity = weight * texels[offset + 3];
      color.x += opacity * (texels[offset] - red);
      color.y += opacity * (texels[offset + 1] - green);
      color.z += opacity * (texels[offset + 2] - blue);
    }
  }
}
