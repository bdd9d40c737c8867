import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineCurl } from '../pilates/poses';

const folded = extendPose(supineCurl, {
  arms: { flex: 115, abduct: 50, rotate: -67, elbow: 122, pronate: 80, fingers: 20 },
  legs: { flex: 96, knee: 112, ankle: -52, toes: -12 },
});
const reachingUp: Pose = {
  arms: { flex: 130, abduct: 4, rotate: -10, elbow: 3, fingers: 4 },
  legs: { flex: 78, abduct: -3, rotate: 6, knee: 0 },
};
const open = extendPose(reachingUp, { arms: { flex: 112, abduct: 52 }, legs: { flex: 72, abduct: 22, rotate: 16 } });
const reachingForward: Pose = {
  thoracic: { flex: 44 },
  arms: { flex: 66, abduct: 12, rotate: 0, elbow: 2, pronate: 20, fingers: 4 },
  legs: { flex: 34, abduct: -3, rotate: 6, knee: 0 },
};

export const backstroke: Clip = {
  id: 'backstroke',
  base: folded,
  camera: { azimuth: 52, elevation: 18 },
  posterSec: 2.3,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.1 },
    { ...reachingUp, holdSec: 0.1, transitionSec: 0.8 },
    { ...open, breath: 'inhaled', transitionSec: 1.2 },
    { ...reachingForward, breath: 'exhaled', holdSec: 0.9, transitionSec: 1.3 },
  ],
};
