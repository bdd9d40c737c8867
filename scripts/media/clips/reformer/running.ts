import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { legsVertical } from '../pilates/poses';

/** One knee is always bent, which distinguishes the clip from `ankle-pumps`. */
const leftHeelPress = extendPose(legsVertical, {
  legs: { abduct: 0, rotate: 0 },
  leftLeg: { flex: 62, knee: 2, ankle: 22, toes: 0 },
  rightLeg: { flex: 114, knee: 92, ankle: -48, toes: -10 },
});
const rightHeelPress = mirrorPose(legsVertical, leftHeelPress);

export const running: Clip = {
  id: 'running',
  base: legsVertical,
  camera: { azimuth: 80, elevation: 12 },
  posterSec: 1.2,
  keyframes: [
    { ...leftHeelPress, breath: 'exhaled', holdSec: 0.1, transitionSec: 1.1 },
    { ...rightHeelPress, holdSec: 0.1, transitionSec: 1.1 },
    { ...leftHeelPress, breath: 'inhaled', holdSec: 0.1, transitionSec: 1.1 },
    { ...rightHeelPress, holdSec: 0.1, transitionSec: 1.1 },
  ],
};
