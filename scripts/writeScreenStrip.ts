/** Writes the README's picture from the output of `npm run screenshots`. */
import { writeFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const OUTPUT_PATH = 'docs/images/screens.webp';
const SCREENSHOT_NAMES = [
  'phone-light/today',
  'phone-dark/player',
  'phone-light/explore',
  'phone-light/programs-active',
  'phone-dark/progress-premium',
];
const MARGIN = 10;
const CORNER_RADIUS = 24;
const EDGE_COLOR = '#CFC4BB';
const WEBP_QUALITY = 90;

async function writeScreenStrip(): Promise<void> {
  const images = await Promise.all(SCREENSHOT_NAMES.map((name) => loadImage(`screenshots/${name}.png`)));
  const { width, height } = images[0];
  const cellWidth = width + 2 * MARGIN;
  const canvas = createCanvas(images.length * cellWidth, height + 2 * MARGIN);
  const context = canvas.getContext('2d');
  context.strokeStyle = EDGE_COLOR;
  context.lineWidth = 2;

  images.forEach((image, index) => {
    const left = index * cellWidth + MARGIN;
    context.save();
    context.beginPath();
    context.roundRect(left, MARGIN, width, height, CORNER_RADIUS);
    context.stroke();
    context.clip();
    context.drawImage(image, left, MARGIN);
    context.restore();
  });
  await writeFile(OUTPUT_PATH, await canvas.encode('webp', WEBP_QUALITY));
}

writeScreenStrip();
