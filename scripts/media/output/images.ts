/** Still images and labelled grids. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { createCanvas, GlobalFonts, ImageData, type Canvas } from '@napi-rs/canvas';

import type { RgbaImage } from '../render/renderer';

export interface Tile {
  image: RgbaImage;
  label: string;
}

const WEBP_QUALITY = 92;
const TILE_GAP = 4;
const LABEL_HEIGHT = 26;
const LABEL_FONT_PATH = 'node_modules/@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf';

export function convertToCanvas({ width, height, pixels }: RgbaImage): Canvas {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(pixels, width, height), 0, 0);
  return canvas;
}

/** All `tiles` have the same size. */
export function composeGrid(tiles: Tile[], maxColumnCount: number): Canvas {
  GlobalFonts.registerFromPath(LABEL_FONT_PATH, 'Label');
  const columnCount = Math.min(maxColumnCount, tiles.length);
  const columnWidth = tiles[0].image.width + TILE_GAP;
  const rowHeight = tiles[0].image.height + LABEL_HEIGHT;
  const canvas = createCanvas(columnCount * columnWidth - TILE_GAP, Math.ceil(tiles.length / columnCount) * rowHeight);
  const context = canvas.getContext('2d');
  context.fillStyle = '#FDFCFA';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#4A3048';
  context.font = '15px Label';
  tiles.forEach(({ image, label }, index) => {
    const x = (index % columnCount) * columnWidth;
    const y = Math.floor(index / columnCount) * rowHeight;
    context.drawImage(convertToCanvas(image), x, y + LABEL_HEIGHT);
    context.fillText(label, x + TILE_GAP, y + LABEL_HEIGHT - 5);
  });
  return canvas;
}

/** Writes PNG or WebP, by the extension of `outputPath`. */
export function writeImage(canvas: Canvas, outputPath: string, webpQuality = WEBP_QUALITY): void {
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(
    outputPath,
    outputPath.endsWith('.png') ? canvas.encodeSync('png') : canvas.encodeSync('webp', webpQuality),
  );
}
