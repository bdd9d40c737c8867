/** Entry point of `npm run icons`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { drawSorrelLeaf, type LeafColors } from './sorrelLeaf';

interface Icon {
  size: number;
  /** Radius of the leaf as a fraction of `size`. */
  radius: number;
  colors: LeafColors;
  background?: string;
}

const OUTPUT_DIRECTORY = 'assets/icons';
const BACKGROUND = '#4A3048';
const PLUM: LeafColors = ['#4A3048', '#6B4A66'];
const LIGHT_PLUM: LeafColors = ['#E3C2D3', '#C39DB2'];
const CREAM: LeafColors = ['#F7F3ED', '#E8D3CB'];
const WHITE: LeafColors = ['#FFFFFF', '#FFFFFF'];
/** The leaf reaches farther up than down, so it moves down by this fraction of its radius to look centred. */
const OPTICAL_OFFSET = 0.06;

const ICONS: Record<string, Icon> = {
  icon: { size: 1024, radius: 0.35, colors: CREAM, background: BACKGROUND },
  // Android guarantees only a circle of 66 dp in the 108 dp layer, which is a radius of 0.305.
  'adaptive-foreground': { size: 1024, radius: 0.23, colors: CREAM },
  'adaptive-monochrome': { size: 1024, radius: 0.23, colors: WHITE },
  splash: { size: 1024, radius: 0.46, colors: PLUM },
  'splash-dark': { size: 1024, radius: 0.46, colors: LIGHT_PLUM },
  notification: { size: 96, radius: 0.46, colors: WHITE },
  favicon: { size: 64, radius: 0.42, colors: CREAM, background: BACKGROUND },
};

function renderIcon({ size, radius, colors, background }: Icon): Buffer {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (background) {
    context.fillStyle = background;
    context.fillRect(0, 0, size, size);
  }
  context.translate(size / 2, size / 2 + OPTICAL_OFFSET * radius * size);
  drawSorrelLeaf(context, radius * size, colors);
  return canvas.encodeSync('png');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, icon] of Object.entries(ICONS))
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), renderIcon(icon));
