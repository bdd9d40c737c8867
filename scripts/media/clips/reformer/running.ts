import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { legsVertical } from '../pilates/poses';

/** The bent leg adds about half of its knee angle to its hip flexion, which keeps both ankles on one diagonal. */
const leftHeelPress = extendPose(legsVertical, {
  legs: { abduct: -1, rotate: 0 },
  leftLeg: { flex: 66, knee: 0, ankle: 28, toes: 16 },
  rightLeg: { flex: 83, knee: 40, ankle: -62, toes: -18 },
});
const rightHeelPress = mirrorPose(legsVertical, leftHeelPress);

export const running: Clip = {
  id: 'running',
  base: legsVertical,
  camera: { azimuth: 82, elevation: 10 },
  keyframes: [
    { ...leftHeelPress, breath: 'exhaled', holdSec: 0.1, transitionSec: 1.1 },
    { ...rightHeelPress, holdSec: 0.1, transitionSec: 1.1 },
    { ...leftHeelPress, breath: 'inhaled', holdSec: 0.1, transitionSec: 1.1 },
    { ...rightHeelPress, holdSec: 0.1, transitionSec: 1.1 },
  ],
};
