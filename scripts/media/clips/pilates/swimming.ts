import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { prone } from '../basePoses';

const hovering = extendPose(prone, {
  lumbar: { flex: -12 },
  thoracic: { flex: -14 },
  neck: { flex: -4 },
  arms: { flex: 164, rotate: -20, elbow: 2, pronate: 70, fingers: 3 },
  legs: { flex: -9, abduct: 1, rotate: 4, knee: 0, ankle: -52, toes: -12 },
  contacts: ['pelvis'],
});
const leftArmHigh: Pose = {
  leftArm: { flex: 174 },
  rightArm: { flex: 148 },
  leftLeg: { flex: -3 },
  rightLeg: { flex: -19 },
};
const rightArmHigh = mirrorPose(hovering, leftArmHigh);

export const swimming: Clip = {
  id: 'swimming',
  base: hovering,
  camera: { azimuth: 80, elevation: 8 },
  keyframes: [
    { ...leftArmHigh, breath: 'exhaled', transitionSec: 0.6 },
    { ...rightArmHigh, transitionSec: 0.6 },
    { ...leftArmHigh, transitionSec: 0.6 },
    { ...rightArmHigh, transitionSec: 0.6 },
    { ...leftArmHigh, breath: 'inhaled', transitionSec: 0.6 },
    { ...rightArmHigh, transitionSec: 0.6 },
    { ...leftArmHigh, transitionSec: 0.6 },
    { ...rightArmHigh, transitionSec: 0.6 },
  ],
};
