import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

export const standingSideLegLift: Clip = {
  id: 'standing-side-leg-lift',
  base: extendPose(standingHandsOnHips, {
    pelvis: { pitch: 3, turn: 90 },
    lumbar: { bend: 2 },
    leftLeg: { abduct: 7, rotate: 0, knee: 2, ankle: 6 },
    rightLeg: { flex: -2, abduct: -4, rotate: 2, knee: 5, ankle: 7, invert: -7 },
    contacts: ['rightSole'],
  }),
  camera: { azimuth: 86, elevation: 8 },
  posterSec: 2,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.3, transitionSec: 1.5 },
    {
      pelvis: { pitch: 8 },
      lumbar: { bend: 6 },
      neck: { bend: 2 },
      leftLeg: { abduct: 31 },
      rightLeg: { abduct: 0 },
      breath: 'exhaled',
      holdSec: 0.6,
      transitionSec: 1.8,
    },
  ],
};
