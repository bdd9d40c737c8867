import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { quadruped } from '../basePoses';

const roundPike = extendPose(quadruped, {
  pelvis: { pitch: 104 },
  lumbar: { flex: 28 },
  thoracic: { flex: 28 },
  neck: { flex: 16 },
  arms: { flex: 179, abduct: 3, rotate: -15, pronate: 76, wrist: 66 },
  legs: { flex: 85, knee: 3, ankle: 22 },
  contacts: ['palms', 'soles'],
});
const feetIn: Pose = { pelvis: { pitch: 106 }, arms: { flex: 174, wrist: 74 }, legs: { flex: 96, ankle: 14 } };
const leftFootIn: Pose = { arms: { flex: 176 }, leftLeg: { flex: 116, knee: 41, ankle: 28 }, rightLeg: { flex: 83 } };
const rightFootIn = mirrorPose(roundPike, leftFootIn);

export const elephant: Clip = {
  id: 'elephant',
  base: roundPike,
  camera: { azimuth: 84, elevation: 10 },
  posterSec: 3.35,
  keyframes: [
    { breath: 'inhaled', steppingLimbs: ['leftLeg'], holdSec: 0.4, transitionSec: 1.25 },
    { ...leftFootIn, steppingLimbs: ['rightLeg'], holdSec: 0.1, transitionSec: 1.25 },
    { ...feetIn, breath: 'exhaled', steppingLimbs: ['leftLeg'], holdSec: 0.7, transitionSec: 1.25 },
    { ...rightFootIn, steppingLimbs: ['rightLeg'], holdSec: 0.1, transitionSec: 1.25 },
  ],
};
