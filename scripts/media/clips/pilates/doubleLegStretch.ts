import { supineCurl } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const tucked = extendPose(supineCurl, {
  arms: { flex: 44, abduct: 10, rotate: -18, elbow: 71, pronate: -14, wrist: 11, fingers: 25 },
  legs: { flex: 110, abduct: -1, knee: 125, ankle: -52, toes: -12 },
  selfContacts: [
    ['leftPalm', 'leftOuterCalf'],
    ['rightPalm', 'rightOuterCalf'],
  ],
});
const reaching: Pose = {
  arms: { flex: 168, abduct: 8, rotate: -15, elbow: 3, pronate: 10, wrist: 0, fingers: 4 },
  legs: { flex: 30, abduct: -3, rotate: 6, knee: 0 },
  selfContacts: [],
};
const circling = extendPose(reaching, {
  arms: { flex: 95, abduct: 68, rotate: -20, elbow: 8 },
  legs: { flex: 42, knee: 25 },
});

export const doubleLegStretch: Clip = {
  id: 'double-leg-stretch',
  base: tucked,
  camera: { azimuth: 72, elevation: 15 },
  posterSec: 2.35,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.5, transitionSec: 1.5 },
    { ...reaching, breath: 'inhaled', holdSec: 0.7, transitionSec: 1 },
    { ...circling, transitionSec: 1.1 },
  ],
};
