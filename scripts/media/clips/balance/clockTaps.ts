import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

/** The left foot taps the front, the side and the back, and passes the standing ankle on its return. */
export const clockTaps: Clip = {
  id: 'clock-taps',
  base: extendPose(standingHandsOnHips, {
    pelvis: { pitch: 3 },
    leftLeg: { flex: 33, abduct: 4, rotate: 0, knee: 5, ankle: -42 },
    rightLeg: { flex: 20, abduct: -6, knee: 36, ankle: 19, invert: -7 },
    contacts: ['rightSole', 'leftToeTip'],
  }),
  camera: { azimuth: 50, elevation: 18 },
  posterSec: 2.4,
  keyframes: [
    { holdSec: 0.5, transitionSec: 0.85 },
    {
      pelvis: { pitch: 5 },
      neck: { flex: -1 },
      leftLeg: { flex: 40, abduct: 25, rotate: 7, knee: 18, ankle: -38 },
      rightLeg: { abduct: -8, knee: 30, ankle: 16, invert: -9 },
      contacts: ['rightSole'],
      transitionSec: 0.85,
    },
    {
      pelvis: { pitch: 7 },
      neck: { flex: -3 },
      leftLeg: { flex: 11, abduct: 32, rotate: 15 },
      rightLeg: { flex: 23, abduct: -8, ankle: 21, invert: -9 },
      holdSec: 0.5,
      transitionSec: 0.85,
    },
    {
      pelvis: { pitch: 7, tilt: -1 },
      lumbar: { flex: 1 },
      thoracic: { flex: 2 },
      neck: { flex: -7 },
      leftLeg: { flex: 6, abduct: 28, rotate: 5, knee: 53, ankle: -26 },
      rightLeg: { abduct: -8, knee: 30, invert: -9 },
      contacts: ['rightSole'],
      transitionSec: 0.85,
    },
    {
      pelvis: { pitch: 14 },
      neck: { flex: -11 },
      leftLeg: { flex: -12, knee: 18, ankle: -14 },
      rightLeg: { flex: 29, ankle: 22 },
      holdSec: 0.5,
      transitionSec: 0.7,
    },
    {
      pelvis: { pitch: 10 },
      neck: { flex: -6 },
      leftLeg: { flex: 10, knee: 57, ankle: -6 },
      rightLeg: { knee: 26, ankle: 16 },
      contacts: ['rightSole'],
      transitionSec: 0.45,
    },
    {
      pelvis: { pitch: 6 },
      neck: { flex: -2 },
      leftLeg: { flex: 45, abduct: 6, knee: 74, ankle: -8 },
      rightLeg: { flex: 16, knee: 22, ankle: 13 },
      contacts: ['rightSole'],
      transitionSec: 0.45,
    },
    {
      pelvis: { pitch: 4 },
      leftLeg: { flex: 52, knee: 45, ankle: -26 },
      rightLeg: { flex: 17, knee: 26, ankle: 14 },
      contacts: ['rightSole'],
      transitionSec: 0.7,
    },
  ],
};
