import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const anklesHeld = extendPose(longSit, {
  pelvis: { pitch: -61 },
  lumbar: { flex: 48 },
  thoracic: { flex: 12 },
  neck: { flex: 30 },
  arms: {
    flex: 43,
    abduct: -5,
    rotate: 11,
    elbow: 71,
    pronate: -90,
    wrist: 51,
    deviate: 8,
    fingers: 35,
    shrug: 3,
    protract: -12,
  },
  legs: { flex: 97, abduct: 30, rotate: 36, knee: 100, ankle: -20, invert: 25 },
  contacts: ['pelvis'],
  selfContacts: [
    ['leftPalm', 'leftCalf'],
    ['rightPalm', 'rightCalf'],
  ],
});
const feetApart: Pose = { arms: { rotate: 22, elbow: 68, pronate: -93, wrist: 54 }, legs: { abduct: 37, rotate: 32 } };
const onLowerBack: Pose = {
  pelvis: { pitch: -109 },
  arms: { abduct: -8, wrist: 54 },
  legs: { abduct: 31 },
  contacts: ['pelvis', 'lowerBack'],
};
const onMidBack = extendPose(onLowerBack, {
  pelvis: { pitch: -123 },
  arms: { rotate: 14 },
  contacts: ['lowerBack', 'midBack'],
});
const onShoulderBlades = extendPose(onLowerBack, {
  pelvis: { pitch: -142 },
  arms: { rotate: 14 },
  contacts: ['midBack', 'upperBack'],
});

export const seal: Clip = {
  id: 'seal',
  base: anklesHeld,
  camera: { azimuth: 66, elevation: 22 },
  keyframes: [
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 0.22 },
    { ...feetApart, transitionSec: 0.22 },
    { transitionSec: 0.22 },
    { ...feetApart, transitionSec: 0.22 },
    { transitionSec: 0.22 },
    { ...feetApart, transitionSec: 0.22 },
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 0.9 },
    { ...onLowerBack, transitionSec: 0.16 },
    { ...onMidBack, transitionSec: 0.45 },
    { ...onShoulderBlades, breath: 'inhaled', transitionSec: 0.45 },
    { ...onMidBack, transitionSec: 0.16 },
    { ...onLowerBack, transitionSec: 0.9 },
  ],
};
