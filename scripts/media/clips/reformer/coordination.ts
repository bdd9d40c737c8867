import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineCurl } from '../pilates/poses';

const folded = extendPose(supineCurl, {
  arms: { flex: 26, elbow: 102 },
  legs: { flex: 98, knee: 112, ankle: -52, toes: -12 },
});
const reaching: Pose = { arms: { flex: 40, abduct: 14, elbow: 0 }, legs: { flex: 32, abduct: -3, knee: 0 } };
const legsOpen = extendPose(reaching, { legs: { abduct: 15 } });
const kneesIn: Pose = { arms: { flex: 40, abduct: 14, elbow: 0 } };

export const coordination: Clip = {
  id: 'coordination',
  base: folded,
  camera: { azimuth: 52, elevation: 20 },
  posterSec: 2.35,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.4, transitionSec: 1.2 },
    { ...reaching, holdSec: 0.2, transitionSec: 0.5 },
    { ...legsOpen, holdSec: 0.1, transitionSec: 0.5 },
    { ...reaching, breath: 'inhaled', holdSec: 0.2, transitionSec: 1.1 },
    { ...kneesIn, holdSec: 0.15, transitionSec: 0.9 },
  ],
};
