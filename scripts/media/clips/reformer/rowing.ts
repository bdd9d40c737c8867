import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { longSit } from '../pilates/poses';

const fistsAtChest = extendPose(longSit, {
  arms: { flex: 50, abduct: 55, rotate: -65, elbow: 132, pronate: 7, fingers: 80 },
  legs: { ankle: -35 },
});
const rolledBack: Pose = {
  pelvis: { pitch: -68 },
  lumbar: { flex: 30 },
  thoracic: { flex: 26 },
  neck: { flex: 20 },
  legs: { flex: 19 },
};
const armsOpen = extendPose(rolledBack, {
  arms: { flex: 58, abduct: 72, rotate: -80, elbow: 4, pronate: 50, fingers: 4 },
});
const folded: Pose = {
  pelvis: { pitch: 0 },
  lumbar: { flex: 34 },
  thoracic: { flex: 36 },
  neck: { flex: 16 },
  arms: { flex: -32, abduct: 12, rotate: -50, elbow: 3, pronate: 40, fingers: 4 },
  legs: { flex: 88 },
};
const circling = extendPose(folded, { arms: { flex: 70, abduct: 86, rotate: -65, pronate: 60 } });
const reachingForward = extendPose(folded, { arms: { flex: 146, abduct: 8, rotate: -20, pronate: 65 } });

export const rowing: Clip = {
  id: 'rowing',
  base: fistsAtChest,
  camera: { azimuth: 58, elevation: 15 },
  posterSec: 1.75,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.3, transitionSec: 1.4 },
    { ...rolledBack, breath: 'exhaled', holdSec: 0.1, transitionSec: 1 },
    { ...armsOpen, breath: 'inhaled', holdSec: 0.1, transitionSec: 1.7 },
    { ...folded, breath: 'exhaled', holdSec: 0.2, transitionSec: 1 },
    { ...circling, breath: 'inhaled', transitionSec: 1 },
    { ...reachingForward, breath: 'exhaled', holdSec: 0.1, transitionSec: 1.5 },
  ],
};
