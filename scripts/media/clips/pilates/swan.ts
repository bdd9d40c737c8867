import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { prone } from '../basePoses';

const handsByShoulders = extendPose(prone, {
  pelvis: { pitch: 85 },
  neck: { flex: -6 },
  arms: { flex: 10, abduct: 44, rotate: 38, elbow: 142, pronate: 40, wrist: 9 },
  legs: { flex: -1, abduct: 5, toes: -6 },
  contacts: ['chest', 'pelvis', 'knees', 'insteps', 'palms'],
});
const chestLifted: Pose = {
  pelvis: { pitch: 83 },
  lumbar: { flex: -12 },
  thoracic: { flex: -20 },
  neck: { flex: -10 },
  arms: { flex: 5, abduct: 42, rotate: 5, elbow: 117, pronate: 55, wrist: 17 },
  legs: { flex: -2 },
  contacts: ['pelvis', 'knees', 'insteps', 'palms'],
};
const pressedUp = extendPose(chestLifted, {
  pelvis: { pitch: 55 },
  lumbar: { flex: -22 },
  arms: { flex: 39, abduct: 26, rotate: -79, elbow: 24, pronate: 23, wrist: 55, deviate: 8 },
  legs: { flex: -31 },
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
