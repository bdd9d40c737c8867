import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { supineKneesBent } from '../basePoses';

const kneesUp = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  arms: { abduct: 15, pronate: 89, wrist: -1 },
  legs: { flex: 50, knee: 115, ankle: -27 },
});
const leftKneeOpen: Pose = {
  leftLeg: { flex: 39, abduct: 43, rotate: 29, knee: 117, ankle: -10, invert: -2 },
  contacts: ['head', 'upperBack', 'pelvis', 'palms', 'rightSole', 'leftHeel'],
};

export const kneeFallouts: Clip = {
  id: 'knee-fallouts',
  base: kneesUp,
  camera: { azimuth: 40, elevation: 21 },
  posterSec: 2.1,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.9, breath: 'exhaled' },
    { ...leftKneeOpen, holdSec: 0.3, transitionSec: 1.8, breath: 'inhaled' },
    { holdSec: 0.2, transitionSec: 1.9, breath: 'exhaled' },
    { ...mirrorPose(kneesUp, leftKneeOpen), holdSec: 0.3, transitionSec: 1.8, breath: 'inhaled' },
  ],
};
