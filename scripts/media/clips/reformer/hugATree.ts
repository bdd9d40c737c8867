import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { diamondSit } from '../pilates/poses';

const armsOpen = extendPose(diamondSit, {
  arms: { flex: 57, abduct: 73, rotate: -52, elbow: 26, pronate: -76, wrist: -8, fingers: 10 },
  legs: { ankle: -17, invert: 14 },
});
const armsClosed: Pose = {
  arms: { flex: 83, abduct: 20, rotate: -83, elbow: 48, pronate: -79, wrist: -14 },
  legs: { ankle: -15 },
};

export const hugATree: Clip = {
  id: 'hug-a-tree',
  base: armsOpen,
  camera: { azimuth: 22, elevation: 14 },
  posterSec: 1.39,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 1.8 },
    { ...armsClosed, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.8 },
  ],
};
