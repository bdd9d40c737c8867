import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

const legBack = extendPose(standingHandsOnHips, {
  pelvis: { pitch: 8, tilt: -2 },
  lumbar: { flex: -1 },
  thoracic: { flex: -1 },
  arms: { flex: -37, pronate: -29, wrist: 31 },
  leftLeg: { flex: -22, abduct: 6, knee: 16, ankle: -22 },
  rightLeg: { flex: 5, abduct: -4, knee: 4, ankle: 7, invert: -5 },
  contacts: ['rightSole'],
});
const legPassing: Pose = {
  pelvis: { pitch: 2 },
  arms: { pronate: -29 },
  leftLeg: { flex: 18, knee: 34, ankle: 8 },
  rightLeg: { flex: 1, ankle: 5 },
};
const legForward: Pose = {
  pelvis: { pitch: -5 },
  lumbar: { flex: 0 },
  thoracic: { flex: 0 },
  leftLeg: { flex: 50, knee: 6, ankle: -8 },
  rightLeg: { flex: -4, ankle: 4, invert: -6 },
};

export const legSwings: Clip = {
  id: 'leg-swings',
  base: legBack,
  camera: { azimuth: 76, elevation: 7 },
  posterSec: 1.4,
  keyframes: [
    { transitionSec: 0.7, breath: 'inhaled' },
    { ...legPassing, transitionSec: 0.7 },
    { ...legForward, transitionSec: 0.7, breath: 'exhaled' },
    { ...legPassing, transitionSec: 0.7 },
    { transitionSec: 0.7, breath: 'inhaled' },
    { ...legPassing, transitionSec: 0.7 },
    { ...legForward, transitionSec: 0.7, breath: 'exhaled' },
    { ...legPassing, transitionSec: 0.7 },
  ],
};
