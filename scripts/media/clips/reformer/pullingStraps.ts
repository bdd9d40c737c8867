import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { proneLegsTogether } from '../pilates/poses';

const armsWide = extendPose(proneLegsTogether, { arms: { flex: 0, abduct: 86, elbow: 2, pronate: -85, protract: -8 } });
const pulled: Pose = {
  pelvis: { pitch: 83 },
  lumbar: { flex: -12 },
  thoracic: { flex: -22 },
  neck: { flex: -4 },
  arms: { flex: -30, abduct: 16, rotate: 10, shrug: -3, protract: -12 },
  legs: { flex: -1 },
  contacts: ['pelvis', 'knees', 'insteps'],
};

export const pullingStraps: Clip = {
  id: 'pulling-straps',
  base: armsWide,
  camera: { azimuth: 52, elevation: 26 },
  posterSec: 1.6,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.5, transitionSec: 1.9 },
    { ...pulled, breath: 'inhaled', holdSec: 0.9, transitionSec: 1.9 },
  ],
};
