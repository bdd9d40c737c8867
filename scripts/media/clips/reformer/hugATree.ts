import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { diamondSit } from '../pilates/poses';

const armsOpen = extendPose(diamondSit, {
  arms: { flex: 72, abduct: 72, rotate: -59, elbow: 28, pronate: -73, wrist: -8, fingers: 10 },
  legs: { ankle: -17, invert: 14 },
});
const armsClosed: Pose = {
  arms: { flex: 85, abduct: 21, rotate: -80, elbow: 48, pronate: -79, wrist: -14 },
  legs: { ankle: -15 },
};

export const hugATree: Clip = {
  id: 'hug-a-tree',
  base: armsOpen,
  camera: { azimuth: 36, elevation: 18 },
  posterSec: 1.73,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 1.8 },
    { ...armsClosed, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.8 },
  ],
};
