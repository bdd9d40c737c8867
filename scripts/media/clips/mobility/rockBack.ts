import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const allFours = extendPose(quadruped, {
  arms: { flex: 88, abduct: 3, pronate: 86, wrist: 76, deviate: 2 },
  legs: { abduct: 5, ankle: -58, toes: -8 },
});
const hipsBack: Pose = {
  pelvis: { pitch: 78 },
  lumbar: { flex: 4 },
  arms: { flex: 124, wrist: 43, deviate: 0 },
  legs: { flex: 125, abduct: 6, knee: 138 },
};

export const rockBack: Clip = {
  id: 'rock-back',
  base: allFours,
  camera: { azimuth: 80, elevation: 12 },
  posterSec: 2.4,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.1, breath: 'inhaled' },
    { ...hipsBack, holdSec: 0.5, transitionSec: 2.1, breath: 'exhaled' },
  ],
};
