import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const elbowsLow = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 10 },
  arms: { flex: -3, abduct: 62, rotate: 92, elbow: 104, pronate: 12, wrist: -1, fingers: 8, protract: -12 },
  legs: { flex: 50, knee: 115, ankle: -27 },
  contacts: ['head', 'upperBack', 'pelvis', 'soles'],
});
const overhead: Pose = { arms: { flex: -1, abduct: 152, rotate: 93, elbow: 20, pronate: 4, wrist: -2 } };

export const floorAngels: Clip = {
  id: 'floor-angels',
  base: elbowsLow,
  camera: { azimuth: 62, elevation: 42 },
  posterSec: 1.1,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.5, breath: 'exhaled' },
    { ...overhead, holdSec: 0.3, transitionSec: 2.5, breath: 'inhaled' },
  ],
};
