import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { prone } from '../basePoses';

const handsByShoulders = extendPose(prone, {
  pelvis: { pitch: 86 },
  neck: { flex: -6 },
  arms: { flex: -6, abduct: 33, rotate: 39, elbow: 142, pronate: 44, wrist: 26 },
  legs: { abduct: 3, ankle: -61, toes: -5 },
  contacts: ['chest', 'pelvis', 'knees', 'insteps', 'palms'],
});
const chestLifted: Pose = {
  pelvis: { pitch: 82 },
  lumbar: { flex: -12 },
  thoracic: { flex: -20 },
  neck: { flex: -10 },
  arms: { rotate: 10, elbow: 115, pronate: 59, wrist: 24 },
  legs: { flex: -4 },
  contacts: ['pelvis', 'knees', 'insteps', 'palms'],
};
const pressedUp = extendPose(chestLifted, {
  pelvis: { pitch: 63 },
  lumbar: { flex: -21 },
  thoracic: { flex: -21 },
  arms: { flex: 9, abduct: 31, rotate: -20, elbow: 66, pronate: 58, wrist: 37 },
  legs: { flex: -23 },
  contacts: ['thighs', 'knees', 'insteps', 'palms'],
});

export const swan: Clip = {
  id: 'swan',
  base: handsByShoulders,
  camera: { azimuth: 74, elevation: 13 },
  posterSec: 3.35,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.4, transitionSec: 1.2 },
    { ...chestLifted, transitionSec: 1.3 },
    { ...pressedUp, breath: 'inhaled', holdSec: 0.9, transitionSec: 1.3 },
    { ...chestLifted, transitionSec: 1.2 },
  ],
};
