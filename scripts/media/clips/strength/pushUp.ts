import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const top = extendPose(quadruped, {
  pelvis: { pitch: 73 },
  arms: { flex: 67, abduct: 11, rotate: -20, elbow: 4, pronate: 65, wrist: 86, deviate: 8, protract: 4 },
  legs: { flex: 2, knee: 0, ankle: 6, toes: 64 },
  contacts: ['palms', 'toes'],
});
const bottom: Pose = {
  pelvis: { pitch: 89 },
  neck: { flex: -6 },
  arms: { flex: -3, abduct: 26, rotate: 7, elbow: 120, pronate: 60, wrist: 58, deviate: -7, protract: -10 },
  legs: { ankle: 3, toes: 84 },
};

export const pushUp: Clip = {
  id: 'push-up',
  base: top,
  camera: { azimuth: 66, elevation: 13 },
  posterSec: 1.5,
  keyframes: [
    { holdSec: 0.4, transitionSec: 1.7, breath: 'exhaled' },
    { ...bottom, holdSec: 0.2, transitionSec: 1.4, breath: 'inhaled' },
  ],
};
