import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const top = extendPose(quadruped, {
  pelvis: { pitch: 58 },
  arms: { flex: 58, abduct: 11, rotate: -20, elbow: 4, pronate: 65, wrist: 80, deviate: 8, protract: 4 },
  legs: { flex: 6, abduct: -1, knee: 78, ankle: -40 },
  contacts: ['palms', 'knees'],
});
const bottom: Pose = {
  pelvis: { pitch: 78 },
  neck: { flex: -4 },
  arms: { flex: 6, abduct: 26, rotate: 2, elbow: 109, pronate: 60, wrist: 49, deviate: -8, protract: -10 },
  legs: { knee: 62 },
};

export const kneePushUp: Clip = {
  id: 'knee-push-up',
  base: top,
  camera: { azimuth: 72, elevation: 12 },
  posterSec: 1.45,
  keyframes: [
    { holdSec: 0.4, transitionSec: 1.8, breath: 'exhaled' },
    { ...bottom, holdSec: 0.2, transitionSec: 1.6, breath: 'inhaled' },
  ],
};
