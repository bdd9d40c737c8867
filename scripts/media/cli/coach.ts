import { join } from 'node:path';

import type { Character } from '../character/rigCharacter';
import { PORTRAIT_BASE, PORTRAIT_CROPS, PORTRAITS } from '../clips/coach';
import { convertToCanvas, writeImage } from '../output/images';
import { COACH_ASSET_DIRECTORY } from '../paths';
import { renderPortrait } from '../render/renderer';
import { extendPose } from '../rig/channels';
import { solveKeyframes } from '../rig/keyframes';

export function writePortraits(character: Character): void {
  for (const [id, { face, posture, gesture }] of Object.entries(PORTRAITS)) {
    for (const [crop, { size, viewpoint }] of Object.entries(PORTRAIT_CROPS)) {
      const [{ pose }] = solveKeyframes({
        id,
        base: extendPose(PORTRAIT_BASE, posture),
        keyframes: [crop === 'bust' ? gesture : {}],
      });
      const image = renderPortrait(character, { pose, breath: 0 }, face, viewpoint, size);
      writeImage(convertToCanvas(image), join(COACH_ASSET_DIRECTORY, `${id}-${crop}.webp`));
    }
  }
}
