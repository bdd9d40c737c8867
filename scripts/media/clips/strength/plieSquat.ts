import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

const upright = extendPose(standingHandsOnHips, {
  pelvis: { turn: 90 },
  arms: { pronate: -29, wrist: 30 },
  legs: { flex: -2, abduct: 19, rotate: 44, knee: 2, ankle: -10, invert: 15 },
});
const lowered: Pose = {
  pelvis: { tilt: 10 },
  lumbar: { flex: -4 },
  legs: { flex: 58, abduct: 45, rotate: 15, knee: 85, ankle: 24, invert: 13 },
};

export const plieSquat: Clip = {
  id: 'plie-squat',
  base: upright,
  camera: { azimuth: 82, elevation: 8 },
  posterSec: 2.3,
  keyframes: [
    { holdSec: 0.4, transitionSec: 1.9, breath: 'exhaled' },
    { ...lowered, holdSec: 0.4, transitionSec: 1.7, breath: 'inhaled' },
  ],
};
