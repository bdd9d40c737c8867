/** Composes the stage, the shadow and the character into RGBA frames. */
import type { Character } from '../character/rigCharacter';
import { skinSurface } from '../character/skinning';
import { MathUtils, Vector3 } from '../math';
import { CharacterPainter, type View } from './CharacterPainter';
import { paintContactShadow } from './contactShadow';
import type { Expression } from './facePainting';
import { createFaceTexture } from './faceTexture';
import { createCamera, VIDEO_SIZE, type Shot, type Viewpoint } from './framing';
import { paintStage } from './stage';
import { FRAME_RATE, type Frame, type SolvedFrame, type Timeline } from '../rig/timeline';

export interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}

const VIDEO_CONTOUR_PIXELS = 1.3;
const PORTRAIT_CONTOUR_FRACTION = 0.003;
/** The eyes in consecutive frames of a blink, which starts at `BLINK_PHASE` of the loop. */
const BLINK_FRAMES = ['halfClosed', 'closed', 'closed', 'closed', 'halfClosed', 'halfClosed'] as const;
const BLINK_PHASE = 0.71;

function createView(viewpoint: Viewpoint, width: number, height: number, contourPixels: number): View {
  const camera = createCamera(viewpoint, width / height);
  const distance = camera.position.distanceTo(new Vector3(...viewpoint.target));
  const pixelSize = (2 * distance * Math.tan(MathUtils.degToRad(camera.fov / 2))) / height;
  return { camera, width, height, pixelSize, contourPixels };
}

export function createClipRenderer(character: Character, timeline: Timeline, shot: Shot, width = VIDEO_SIZE.width) {
  const scale = width / VIDEO_SIZE.width;
  const height = Math.round(VIDEO_SIZE.height * scale);
  const view = createView(shot, width, height, VIDEO_CONTOUR_PIXELS * scale ** 0.6);
  const painter = new CharacterPainter(character, view);
  const stage = paintStage(shot, view.camera, width, height);
  const createFace = (eyes: Expression['eyes']) =>
    createFaceTexture({ eyes: timeline.clip.hasClosedEyes ? 'closed' : eyes, mouth: 'calm' }, view.pixelSize);
  const restingFace = createFace('open');

  function renderStill(frame: Frame, face = restingFace): RgbaImage {
    const surface = skinSurface(character, frame);
    const pixels = stage.slice();
    paintContactShadow(pixels, width, surface.positions, shot, view.camera);
    painter.paintSurface(pixels, surface, face);
    return { width, height, pixels };
  }

  function renderVideoFrame(frame: SolvedFrame): RgbaImage {
    const blinkIndex = Math.round((frame.time - BLINK_PHASE * timeline.duration) * FRAME_RATE);
    return renderStill(frame, blinkIndex in BLINK_FRAMES ? createFace(BLINK_FRAMES[blinkIndex]) : restingFace);
  }
  return { renderStill, renderVideoFrame };
}

/** Renders the character alone on a transparent square of `size` pixels. */
export function renderPortrait(
  character: Character,
  frame: Frame,
  expression: Expression,
  viewpoint: Viewpoint,
  size: number,
): RgbaImage {
  const view = createView(viewpoint, size, size, PORTRAIT_CONTOUR_FRACTION * size);
  const pixels = new Uint8ClampedArray(size * size * 4);
  new CharacterPainter(character, view).paintSurface(
    pixels,
    skinSurface(character, frame),
    createFaceTexture(expression, view.pixelSize),
  );
  return { width: size, height: size, pixels };
}
