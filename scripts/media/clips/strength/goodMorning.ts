import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const upright = extendPose(standing, {
  arms: {
    flex: 146,
    abduct: 58,
    rotate: -40,
    elbow: 143,
    pronate: 26,
    wrist: -3,
    deviate: 2,
    fingers: 14,
    shrug: 1,
    protract: -1,
  },
  legs: { flex: -1, knee: 5, ankle: 6 },
  selfContacts: [
    ['leftFingers', 'leftBackOfHead'],
    ['rightFingers', 'rightBackOfHead'],
  ],
});
const hinged: Pose = {
  pelvis: { pitch: 72 },
  lumbar: { flex: -3 },
  legs: { flex: 96, knee: 22, ankle: -2, invert: -1 },
};

export const goodMorning: Clip = {
  id: 'good-morning',
  base: upright,
  camera: { azimuth: 62, elevation: 7 },
  posterSec: 2.6,
  keyframes: [
    { holdSec: 0.5, transitionSec: 2.1, breath: 'exhaled' },
    { ...hinged, holdSec: 0.4, transitionSec: 1.9, breath: 'inhaled' },
  ],
};
