import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { legsVertical } from '../pilates/poses';

const legsRaised = extendPose(legsVertical, {
  legs: { flex: 74, abduct: -1, rotate: 0, knee: 3, ankle: -35, toes: 0 },
});
const leftHeelPress: Pose = {
  leftLeg: { flex: 73, knee: 0, ankle: 22 },
  rightLeg: { flex: 104, knee: 68, ankle: -48, toes: -10 },
};
const rightHeelPress = mirrorPose(legsRaised, leftHeelPress);

export const running: Clip = {
  id: 'running',
  base: legsRaised,
  camera: { azimuth: 70, elevation: 12 },
  posterSec: 1.3,
  keyframes: [
    { ...leftHeelPress, breath: 'exhaled', holdSec: 0.1, transitionSec: 0.55 },
    { transitionSec: 0.6 },
    { ...rightHeelPress, holdSec: 0.1, transitionSec: 0.55 },
    { transitionSec: 0.6 },
    { ...leftHeelPress, breath: 'inhaled', holdSec: 0.1, transitionSec: 0.55 },
    { transitionSec: 0.6 },
    { ...rightHeelPress, holdSec: 0.1, transitionSec: 0.55 },
    { transitionSec: 0.6 },
  ],
};
