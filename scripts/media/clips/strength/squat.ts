import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const upright = extendPose(standing, {
  pelvis: { pitch: 2 },
  arms: { abduct: 12 },
  legs: { abduct: 3, rotate: 14, knee: 2, ankle: 3, invert: 3 },
});
const lowered: Pose = {
  pelvis: { pitch: 40 },
  lumbar: { flex: -2 },
  thoracic: { flex: -4 },
  neck: { flex: -16 },
  arms: { flex: 123, abduct: 0, elbow: 4, pronate: 20, fingers: 6 },
  legs: { flex: 113, abduct: 13, rotate: 5, knee: 104, ankle: 31, invert: 0 },
};

export const squat: Clip = {
  id: 'squat',
  base: upright,
  camera: { azimuth: 58, elevation: 8 },
  posterSec: 2.4,
  keyframes: [
    { holdSec: 0.5, transitionSec: 1.9, breath: 'exhaled' },
    { ...lowered, holdSec: 0.3, transitionSec: 1.6, breath: 'inhaled' },
  ],
};
