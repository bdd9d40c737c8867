import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { supineKneesBent } from '../basePoses';

const centered = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  arms: { abduct: 26, pronate: 88, wrist: -1 },
  legs: { flex: 50, abduct: -1, knee: 115, ankle: -27 },
});
const kneesLeft: Pose = {
  pelvis: { pitch: -94, tilt: -2, turn: 26 },
  lumbar: { flex: -1, twist: -11 },
  thoracic: { twist: -15 },
  neck: { flex: 15 },
  leftArm: { flex: -8, abduct: 21, deviate: -2 },
  rightArm: { flex: -9, abduct: 31, deviate: 2 },
  leftLeg: { flex: 45, abduct: 22, rotate: 18, ankle: -18, invert: -24 },
  rightLeg: { flex: 35, abduct: -29, rotate: -19, ankle: 1, invert: 24 },
  contacts: ['head', 'upperBack', 'leftHip', 'heels', 'palms'],
};

export const kneeSways: Clip = {
  id: 'knee-sways',
  base: centered,
  camera: { azimuth: 14, elevation: 36 },
  posterSec: 5.4,
  keyframes: [
    { transitionSec: 1.6, breath: 'exhaled' },
    { ...kneesLeft, holdSec: 0.6, transitionSec: 1.6, breath: 'inhaled' },
    { transitionSec: 1.6, breath: 'exhaled' },
    { ...mirrorPose(centered, kneesLeft), holdSec: 0.6, transitionSec: 1.6, breath: 'inhaled' },
  ],
};
