import { hookSit } from './poses';
import type { Clip, Pose } from '../../rig/format';

const rolledBack: Pose = {
  pelvis: { pitch: -70 },
  lumbar: { flex: 30 },
  thoracic: { flex: 28 },
  neck: { flex: 22 },
  arms: { flex: 84, abduct: 8 },
  legs: { flex: 56, knee: 80 },
};
const curledForward: Pose = {
  pelvis: { pitch: -18 },
  lumbar: { flex: 20 },
  thoracic: { flex: 24 },
  neck: { flex: 12 },
  arms: { flex: 114, abduct: 6 },
  legs: { flex: 110 },
};

export const halfRollBack: Clip = {
  id: 'half-roll-back',
  base: hookSit,
  camera: { azimuth: 80, elevation: 12 },
  posterSec: 2.95,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 2.1 },
    { ...rolledBack, breath: 'exhaled', holdSec: 0.9, transitionSec: 1.6 },
    { ...curledForward, transitionSec: 1 },
  ],
};
