import { proneLegsTogether } from './poses';
import type { Clip, Pose } from '../../rig/format';

const lifted: Pose = {
  pelvis: { pitch: 85 },
  lumbar: { flex: -7 },
  thoracic: { flex: -16 },
  neck: { flex: 2 },
  arms: { flex: -24, abduct: 9, pronate: 0, fingers: 2, shrug: -3, protract: -10 },
  legs: { flex: 0 },
  contacts: ['pelvis', 'knees', 'insteps'],
};

export const dart: Clip = {
  id: 'dart',
  base: proneLegsTogether,
  camera: { azimuth: 78, elevation: 14 },
  posterSec: 2.95,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.5, transitionSec: 1.7 },
    { ...lifted, breath: 'exhaled', holdSec: 1.5, transitionSec: 1.7 },
  ],
};
