import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { supineKneesBent } from '../basePoses';

const kneesBent = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 10 },
  arms: { wrist: -1 },
  legs: { flex: 47, knee: 109, ankle: 2 },
  contacts: ['head', 'upperBack', 'pelvis', 'palms', 'heels'],
});
const leftLegLong: Pose = { leftLeg: { flex: -3, knee: 5, ankle: -4 } };

export const heelSlides: Clip = {
  id: 'heel-slides',
  base: kneesBent,
  camera: { azimuth: 74, elevation: 17 },
  posterSec: 2.2,
  keyframes: [
    { holdSec: 0.2, transitionSec: 2, breath: 'inhaled', slidingLimbs: ['leftLeg'] },
    { ...leftLegLong, holdSec: 0.3, transitionSec: 1.9, breath: 'exhaled', slidingLimbs: ['leftLeg'] },
    { holdSec: 0.2, transitionSec: 2, breath: 'inhaled', slidingLimbs: ['rightLeg'] },
    {
      ...mirrorPose(kneesBent, leftLegLong),
      holdSec: 0.3,
      transitionSec: 1.9,
      breath: 'exhaled',
      slidingLimbs: ['rightLeg'],
    },
  ],
};
