import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

const upright = extendPose(standingHandsOnHips, {
  arms: { pronate: -29, wrist: 30 },
  legs: { flex: -3, rotate: 2, knee: 3, ankle: 6 },
});
const steppedBack: Pose = {
  pelvis: { pitch: 12 },
  neck: { flex: -6 },
  leftLeg: { flex: 60, rotate: 3, knee: 53, ankle: 5, invert: -2 },
  rightLeg: { flex: -15, rotate: 0, knee: 28, ankle: -1, toes: 56 },
  contacts: ['leftSole', 'rightToes'],
};
const lowered: Pose = {
  pelvis: { pitch: 8 },
  neck: { flex: -6 },
  leftLeg: { flex: 91, abduct: 2, rotate: 3, knee: 96, ankle: 14, invert: -2 },
  rightLeg: { flex: 4, rotate: 0, knee: 94, ankle: 30, toes: 68 },
  contacts: ['leftSole', 'rightToes'],
};

export const reverseLunge: Clip = {
  id: 'reverse-lunge',
  base: upright,
  camera: { azimuth: 78, elevation: 7 },
  posterSec: 2.9,
  keyframes: [
    { holdSec: 0.5, transitionSec: 1.3, breath: 'exhaled', steppingLimbs: ['rightLeg'] },
    { ...steppedBack, transitionSec: 1.1 },
    { ...lowered, holdSec: 0.3, transitionSec: 1.1, breath: 'inhaled' },
    { ...steppedBack, transitionSec: 1.3, steppingLimbs: ['rightLeg'] },
  ],
};
