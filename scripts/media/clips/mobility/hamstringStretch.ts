import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const kneeSoft = extendPose(supineKneesBent, {
  pelvis: { pitch: -93 },
  lumbar: { flex: 1 },
  neck: { flex: 10 },
  leftArm: { flex: 8, abduct: 8, rotate: -17, elbow: 55, pronate: -32, wrist: -15, fingers: 30, shrug: 1, protract: 2 },
  rightArm: {
    flex: 9,
    abduct: -4,
    rotate: -27,
    elbow: 51,
    pronate: -35,
    deviate: 2,
    fingers: 30,
    shrug: 2,
    protract: 5,
  },
  leftLeg: { flex: 104, abduct: -5, knee: 48, ankle: -10 },
  rightLeg: { flex: 49, knee: 115, ankle: -26 },
  contacts: ['head', 'upperBack', 'pelvis', 'rightSole'],
  selfContacts: [
    ['leftPalm', 'leftOuterHamstring'],
    ['rightPalm', 'leftInnerHamstring'],
  ],
});
const legLong: Pose = {
  neck: { flex: 9 },
  leftArm: { flex: 9, elbow: 51, pronate: -34 },
  rightArm: { flex: 10, rotate: -28, elbow: 48, pronate: -39, wrist: 3 },
  leftLeg: { flex: 101, knee: 6, ankle: 12 },
};

export const hamstringStretch: Clip = {
  id: 'hamstring-stretch',
  base: kneeSoft,
  camera: { azimuth: 80, elevation: 13 },
  posterSec: 2.4,
  keyframes: [
    { holdSec: 0.2, transitionSec: 2.2, breath: 'inhaled' },
    { ...legLong, holdSec: 2.6, transitionSec: 2, breath: 'exhaled' },
  ],
};
