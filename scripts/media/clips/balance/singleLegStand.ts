import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

/** The left leg is the standing leg. */
export const singleLegStand: Clip = {
  id: 'single-leg-stand',
  base: extendPose(standingHandsOnHips, {
    leftLeg: { flex: 2, abduct: -6, rotate: 2, knee: 5, ankle: 4, invert: -6 },
    rightLeg: { flex: 82, rotate: 0, knee: 86, ankle: -12 },
    contacts: ['leftSole'],
  }),
  camera: { azimuth: 56, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { rightLeg: { flex: 77, knee: 81 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
