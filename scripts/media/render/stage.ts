/** Backdrop and mat, painted once per shot. */
import { createCanvas, Path2D } from '@napi-rs/canvas';

import { Vector3, type PerspectiveCamera } from '../math';
import { MAT_WIDTH, type Shot } from './framing';
import { STAGE_COLORS } from './palette';

const MAT_THICKNESS = 0.012;
const MAT_CORNER_RADIUS = 0.06;
/** In metres: the horizon is this far behind the mat's centre, and appears at least this high above its outline. */
const HORIZON_DISTANCE = 0.95;
const HORIZON_CLEARANCE = 0.02;
/** As fractions of the image height. */
const SUN = { centerY: 0.45, radius: 0.35 };
const CORNER_SEGMENT_COUNT = 12;
const CORNER_SIGNS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];
/** The mat surface lies below y = 0 so that it does not clip the contour of palms and soles. */
export const MAT_SURFACE_Y = -0.004;

function computeMatOutline({ matCenter, matLength }: Shot, y: number): Vector3[] {
  return CORNER_SIGNS.flatMap(([signX, signZ], cornerIndex) => {
    const center = new Vector3(
      signX * (MAT_WIDTH / 2 - MAT_CORNER_RADIUS),
      y,
      signZ * (matLength / 2 - MAT_CORNER_RADIUS),
    );
    center.add(new Vector3(...matCenter));
    return Array.from({ length: CORNER_SEGMENT_COUNT + 1 }, (_, segment) => {
      const angle = ((cornerIndex + segment / CORNER_SEGMENT_COUNT) * Math.PI) / 2;
      return new Vector3().setFromCylindricalCoords(MAT_CORNER_RADIUS, angle, 0).add(center);
    });
  });
}

/** Returns RGBA pixels of the wall, the sun disc, the floor and the mat, with the horizon behind the mat. */
export function paintStage(shot: Shot, camera: PerspectiveCamera, width: number, height: number): Uint8ClampedArray {
  const context = createCanvas(width, height).getContext('2d');
  const projectToPixel = (point: Vector3): [number, number] => {
    const { x, y } = point.project(camera);
    return [((1 + x) / 2) * width, ((1 - y) / 2) * height];
  };
  const fillMat = (color: string, y: number) => {
    context.fillStyle = color;
    context.fill(new Path2D(`M${computeMatOutline(shot, y).map(projectToPixel).join(' ')}Z`));
  };
  const horizonPoint = camera
    .getWorldDirection(new Vector3())
    .setY(0)
    .setLength(HORIZON_DISTANCE)
    .add(new Vector3(...shot.matCenter));
  const matTop = Math.min(...computeMatOutline(shot, HORIZON_CLEARANCE).map((point) => projectToPixel(point)[1]));

  context.fillStyle = STAGE_COLORS.wall;
  context.fillRect(0, 0, width, height);
  context.fillStyle = STAGE_COLORS.sun;
  context.arc(width / 2, SUN.centerY * height, SUN.radius * height, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = STAGE_COLORS.floor;
  context.fillRect(0, Math.min(projectToPixel(horizonPoint)[1], matTop), width, height);
  fillMat(STAGE_COLORS.matEdge, MAT_SURFACE_Y - MAT_THICKNESS);
  fillMat(STAGE_COLORS.mat, MAT_SURFACE_Y);
  return context.getImageData(0, 0, width, height).data;
}
