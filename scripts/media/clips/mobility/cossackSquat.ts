import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorTurnedPose } from '../../rig/mirror';
import { standing } from '../basePoses';

const wideStance = extendPose(standing, {
  pelvis: { tilt: 10, turn: 90 },
  arms: { flex: 84, abduct: -4, elbow: 10, pronate: 50, fingers: 6 },
  legs: { flex: 20, abduct: 31, rotate: 15, knee: 16, ankle: -3, invert: 25 },
});
const halfwayLeft: Pose = {
  pelvis: { tilt: 26 },
  neck: { flex: -14 },
  arms: { flex: 108 },
  leftLeg: { flex: 80, abduct: 22, rotate: 6, knee: 87, ankle: 31, invert: 7 },
  rightLeg: { flex: 39, abduct: 47, rotate: 10, knee: 4, ankle: -20, invert: 39 },
};
const lowLeft: Pose = {
  pelvis: { tilt: 30, turn: 88 },
  lumbar: { flex: 15 },
  neck: { flex: -18 },
  arms: { flex: 125 },
  leftLeg: { flex: 130, abduct: 22, rotate: 10, knee: 142, ankle: 41, invert: -13 },
  rightLeg: { flex: 70, abduct: 65, rotate: 38, knee: 3, invert: -2 },
  contacts: ['leftSole', 'rightHeel'],
};

export const cossackSquat: Clip = {
  id: 'cossack-squat',
  base: wideStance,
  camera: { azimuth: 76, elevation: 12 },
  posterSec: 2.1,
  keyframes: [
    { transitionSec: 1, breath: 'exhaled' },
    { ...halfwayLeft, transitionSec: 1.1 },
    { ...lowLeft, holdSec: 0.4, transitionSec: 1.1, breath: 'inhaled' },
    { ...halfwayLeft, transitionSec: 1 },
    { transitionSec: 1, breath: 'exhaled' },
    { ...mirrorTurnedPose(wideStance, halfwayLeft), transitionSec: 1.1 },
    { ...mirrorTurnedPose(wideStance, lowLeft), holdSec: 0.4, transitionSec: 1.1, breath: 'inhaled' },
    { ...mirrorTurnedPose(wideStance, halfwayLeft), transitionSec: 1 },
  ],
};
