import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { kneeling } from '../basePoses';

const armsForward = extendPose(kneeling, {
  arms: { flex: 88, abduct: 3, elbow: 2, pronate: 85, fingers: 6 },
  legs: { toes: -5 },
});
const leaningBack: Pose = {
  pelvis: { pitch: -29 },
  lumbar: { flex: 2 },
  neck: { flex: 18 },
  arms: { flex: 66 },
  legs: { knee: 119, ankle: -58 },
};

export const thighStretch: Clip = {
  id: 'thigh-stretch',
  base: armsForward,
  camera: { azimuth: 80, elevation: 9 },
  posterSec: 2.9,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.5, transitionSec: 2 },
    { ...leaningBack, breath: 'inhaled', holdSec: 0.8, transitionSec: 1.9 },
  ],
};
