import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const legOut = extendPose(quadruped, {
  pelvis: { tilt: 2 },
  arms: { flex: 87, abduct: 0, pronate: 89, wrist: 77, deviate: 0 },
  leftLeg: { flex: 91, abduct: 61, rotate: 19, knee: 2, ankle: -43, invert: 44, toes: 1 },
  rightLeg: { abduct: 3, knee: 91, ankle: -59, toes: -7 },
  contacts: ['palms', 'rightKnee', 'rightInstep', 'leftSole'],
});
const hipsBack: Pose = {
  pelvis: { pitch: 81, tilt: 0, turn: 1 },
  leftArm: { flex: 122, pronate: 87, wrist: 44 },
  rightArm: { flex: 123, pronate: 91, wrist: 43 },
  leftLeg: { flex: 138, abduct: 58, rotate: -5, ankle: -69, invert: 28, toes: -1 },
  rightLeg: { flex: 128, abduct: 6, knee: 144, ankle: -58, toes: -8 },
};

export const adductorRockBack: Clip = {
  id: 'adductor-rock-back',
  base: legOut,
  camera: { azimuth: 44, elevation: 22 },
  posterSec: 2.4,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.1, breath: 'inhaled' },
    { ...hipsBack, holdSec: 0.7, transitionSec: 2, breath: 'exhaled' },
  ],
};
