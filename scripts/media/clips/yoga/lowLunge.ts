import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { kneeling } from '../basePoses';

export const lowLunge: Clip = {
  id: 'low-lunge',
  base: extendPose(kneeling, {
    rightLeg: { flex: 86, knee: 68, ankle: -18 },
    leftLeg: { flex: -4, knee: 86 },
    contacts: ['rightSole', 'leftKnee', 'leftInstep'],
  }),
  camera: { azimuth: 66, elevation: 10 },
  posterSec: 3.5,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.5 },
    {
      pelvis: { pitch: 14 },
      lumbar: { flex: -14 },
      thoracic: { flex: -10 },
      neck: { flex: 4 },
      arms: { flex: 178, abduct: 12, rotate: -15, elbow: 4, fingers: 4 },
      rightLeg: { flex: 110, knee: 102, ankle: 6 },
      leftLeg: { flex: -18, knee: 58 },
      holdSec: 1.7,
      transitionSec: 2.5,
    },
  ],
};
