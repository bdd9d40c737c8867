/** The wood sorrel mark: three heart-shaped leaflets, each folded along its midrib. */
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

export type LeafColors = [litHalf: string, shadedHalf: string];

const LEAFLET_COUNT = 3;
/** Distance from the centre to the farthest point of a leaflet, in path units. */
const PATH_RADIUS = 104;
const LEFT_HALF = 'M0 -4 C-9 -15 -53 -38 -53 -72 C-53 -88 -42 -99 -27.5 -99 C-15 -99 -5 -93 0 -84';
const RIGHT_HALF = 'C5 -93 15 -99 27.5 -99 C42 -99 53 -88 53 -72 C53 -38 9 -15 0 -4';

/** Draws the leaf around the origin of `context`. */
export function drawSorrelLeaf(context: SKRSContext2D, radius: number, [litColor, shadedColor]: LeafColors): void {
  context.scale(radius / PATH_RADIUS, radius / PATH_RADIUS);
  for (let index = 0; index < LEAFLET_COUNT; index++) {
    context.fillStyle = shadedColor;
    context.fill(new Path2D(`${LEFT_HALF} ${RIGHT_HALF}`));
    context.fillStyle = litColor;
    context.fill(new Path2D(LEFT_HALF));
    context.rotate((2 * Math.PI) / LEAFLET_COUNT);
  }
}
