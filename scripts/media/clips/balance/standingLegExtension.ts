import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

/** The left leg is the standing leg. */
export const standingLegExtension: Clip = {
  id: 'standing-leg-extension',
  base: extendPose(standingHandsOnHips, {
    pelvis: { pitch: -6 },
    lumbar: { flex: 5 },
    leftLeg: { flex: -5, abduct: -6, rotate: 2, knee: 2, invert: -6 },
    rightLeg: { flex: 83, rotate: 0, ankle: -35 },
    contacts: ['leftSole'],
  }),
  camera: { azimuth: 68, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -4 },
      thoracic: { flex: -2 },
      leftLeg: { flex: -3 },
      rightLeg: { flex: 80 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
