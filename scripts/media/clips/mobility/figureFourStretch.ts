import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supine } from '../basePoses';

const crossed = extendPose(supine, {
  pelvis: { pitch: -97 },
  lumbar: { flex: 7 },
  thoracic: { flex: 1 },
  neck: { flex: 4 },
  leftArm: { flex: 22, abduct: -9, rotate: -24, elbow: 18, pronate: -38, wrist: -5, fingers: 30, protract: 10 },
  rightArm: {
    flex: 19,
    abduct: 4,
    rotate: -17,
    elbow: 26,
    pronate: -31,
    wrist: -17,
    deviate: -1,
    fingers: 30,
    shrug: -1,
    protract: 8,
  },
  leftLeg: { flex: 116, abduct: 28, rotate: 68, knee: 128, ankle: 10 },
  rightLeg: { flex: 83, abduct: -5, knee: 96, ankle: -15 },
  contacts: ['head', 'upperBack', 'pelvis'],
  selfContacts: [
    ['leftOuterAnkle', 'rightLowerThigh'],
    ['leftPalm', 'rightInnerHamstring'],
    ['rightPalm', 'rightOuterHamstring'],
  ],
});
const drawnIn: Pose = {
  pelvis: { pitch: -96 },
  lumbar: { flex: 6 },
  neck: { flex: 6 },
  leftArm: { flex: 16, abduct: -8, elbow: 30, pronate: -40, shrug: 1, protract: 9 },
  rightArm: { flex: 15, abduct: 5, elbow: 35, pronate: -34, wrist: -21 },
  leftLeg: { flex: 122 },
  rightLeg: { flex: 89, knee: 100 },
};

export const figureFourStretch: Clip = {
  id: 'figure-four-stretch',
  base: crossed,
  camera: { azimuth: 50, elevation: 32 },
  posterSec: 2.8,
  keyframes: [
    { holdSec: 0.4, transitionSec: 2.4, breath: 'inhaled' },
    { ...drawnIn, holdSec: 1, transitionSec: 2.2, breath: 'exhaled' },
  ],
};
