import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standing } from '../basePoses';

export const warrior2: Clip = {
  id: 'warrior-2',
  base: extendPose(standing, {
    pelvis: { turn: 72 },
    lumbar: { twist: 5 },
    thoracic: { twist: 13 },
    neck: { twist: -66 },
    arms: { abduct: 89, elbow: 0, fingers: 3 },
    rightLeg: { flex: 50, abduct: 66, rotate: 38, knee: 75 },
    leftLeg: { flex: -23, abduct: 48, rotate: 8, ankle: 26, invert: 42 },
  }),
  camera: { azimuth: 86, elevation: 9 },
  keyframes: [
    { holdSec: 3, transitionSec: 1.5 },
    {
      rightLeg: { flex: 32, abduct: 58, rotate: 54, knee: 54, ankle: -10 },
      leftLeg: { flex: -22, abduct: 43 },
      transitionSec: 1.5,
    },
  ],
};
