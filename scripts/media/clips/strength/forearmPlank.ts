import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { quadruped } from '../basePoses';

const plank = extendPose(quadruped, {
  pelvis: { pitch: 84 },
  neck: { flex: -4 },
  arms: { flex: 84, elbow: 88, wrist: -3, protract: 4 },
  legs: { flex: 4, knee: 0, ankle: 6, toes: 74 },
  contacts: ['elbows', 'palms', 'toes'],
});

export const forearmPlank: Clip = {
  id: 'forearm-plank',
  base: plank,
  camera: { azimuth: 78, elevation: 10 },
  keyframes: [{ holdSec: 4.5 }],
};
