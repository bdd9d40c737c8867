import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { prone } from '../basePoses';

const forearmsDown = extendPose(prone, {
  pelvis: { pitch: 86 },
  neck: { flex: -4 },
  arms: { flex: 25, abduct: 48, rotate: 46, elbow: 132, pronate: 28, fingers: 2, shrug: 6, protract: 3 },
  legs: { ankle: -62, toes: -5 },
  contacts: ['chest', 'pelvis', 'knees', 'insteps', 'elbows', 'palms'],
});
const lifted: Pose = {
  pelvis: { pitch: 87 },
  lumbar: { flex: -7 },
  thoracic: { flex: -23 },
  neck: { flex: -10 },
  arms: { flex: 15, rotate: 27, elbow: 119, pronate: 37, shrug: -11, protract: 10 },
  legs: { flex: 1, ankle: -61 },
  contacts: ['pelvis', 'knees', 'insteps', 'elbows', 'palms'],
};

export const swanPrep: Clip = {
  id: 'swan-prep',
  base: forearmsDown,
  camera: { azimuth: 66, elevation: 15 },
  posterSec: 2.9,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.5, transitionSec: 1.9 },
    { ...lifted, breath: 'inhaled', holdSec: 1, transitionSec: 1.9 },
  ],
};
