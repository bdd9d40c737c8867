import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const handsJoined = extendPose(standing, {
  thoracic: { flex: -5 },
  arms: { flex: -36, abduct: -6, rotate: -44, elbow: 26, pronate: -38, wrist: 23, fingers: 8, protract: -16 },
  legs: { flex: -5, ankle: 5 },
  selfContacts: [['leftPalm', 'rightPalm']],
});
const chestLifted: Pose = {
  thoracic: { flex: -13 },
  neck: { flex: -2 },
  arms: { flex: -52, abduct: -10, elbow: 9, pronate: -42, wrist: 17, shrug: -4, protract: -22 },
  legs: { flex: -6, ankle: 6 },
};

export const chestOpener: Clip = {
  id: 'chest-opener',
  base: handsJoined,
  camera: { azimuth: 120, elevation: 7 },
  posterSec: 2.5,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.2, breath: 'inhaled' },
    { ...chestLifted, holdSec: 2, transitionSec: 2, breath: 'exhaled' },
  ],
};
