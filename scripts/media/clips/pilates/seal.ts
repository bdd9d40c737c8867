import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const anklesHeld = extendPose(longSit, {
  pelvis: { pitch: -49 },
  lumbar: { flex: 32 },
  thoracic: { flex: 32 },
  neck: { flex: 22 },
  arms: {
    flex: 39,
    abduct: -8,
    rotate: 5,
    elbow: 107,
    pronate: -76,
    wrist: 60,
    deviate: 12,
    fingers: 35,
    shrug: 3,
    protract: -9,
  },
  legs: { flex: 121, abduct: 33, rotate: 35, knee: 107, ankle: -20, invert: 25 },
  contacts: ['pelvis'],
  selfContacts: [
    ['leftPalm', 'leftCalf'],
    ['rightPalm', 'rightCalf'],
  ],
});
const feetApart: Pose = { arms: { rotate: 18, elbow: 103, pronate: -83, wrist: 66 }, legs: { abduct: 38, rotate: 28 } };
const onLowerBack: Pose = {
  pelvis: { pitch: -105 },
  lumbar: { flex: 24 },
  thoracic: { flex: 19 },
  neck: { flex: 42 },
  arms: { flex: 34, rotate: 11, elbow: 85, pronate: -84 },
  legs: { flex: 119, knee: 105 },
  contacts: ['pelvis', 'midBack'],
};
const onShoulderBlades = extendPose(onLowerBack, {
  pelvis: { pitch: -136 },
  lumbar: { flex: 28 },
  thoracic: { flex: 30 },
  arms: { flex: 42, elbow: 96, wrist: 63 },
  legs: { flex: 118 },
  contacts: ['midBack'],
});

export const seal: Clip = {
  id: 'seal',
  base: anklesHeld,
  camera: { azimuth: 56, elevation: 18 },
  keyframes: [
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 0.22 },
    { ...feetApart, transitionSec: 0.22 },
    { transitionSec: 0.22 },
    { ...feetApart, transitionSec: 0.22 },
    { transitionSec: 0.22 },
    { ...feetApart, transitionSec: 0.22 },
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 0.9 },
    { ...onLowerBack, transitionSec: 0.6 },
    { ...onShoulderBlades, breath: 'inhaled', transitionSec: 0.6 },
    { ...onLowerBack, transitionSec: 0.9 },
  ],
};
