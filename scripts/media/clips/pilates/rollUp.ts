import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supine } from '../basePoses';

const headLifted: Pose = {
  pelvis: { pitch: -97 },
  lumbar: { flex: 8 },
  thoracic: { flex: 30 },
  neck: { flex: 28 },
  arms: { flex: 85 },
  legs: { flex: 3 },
  contacts: ['pelvis', 'heels'],
};
const halfRolled: Pose = {
  pelvis: { pitch: -62 },
  lumbar: { flex: 30 },
  thoracic: { flex: 34 },
  neck: { flex: 18 },
  arms: { flex: 92 },
  legs: { flex: 25, ankle: -10 },
  contacts: ['pelvis', 'heels'],
};

export const rollUp: Clip = {
  id: 'roll-up',
  base: extendPose(supine, {
    arms: { flex: 160, abduct: 4, rotate: -10, pronate: 20, protract: 0, fingers: 6 },
    contacts: ['head', 'upperBack', 'pelvis', 'heels'],
  }),
  camera: { azimuth: 80, elevation: 13 },
  posterSec: 2.75,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.5 },
    { ...headLifted, transitionSec: 0.9 },
    { ...halfRolled, transitionSec: 1.3 },
    {
      pelvis: { pitch: -8 },
      lumbar: { flex: 36 },
      thoracic: { flex: 36 },
      neck: { flex: 12 },
      arms: { flex: 150 },
      legs: { flex: 80, ankle: 8 },
      contacts: ['pelvis', 'heels'],
      holdSec: 0.4,
      transitionSec: 1.3,
    },
    { ...halfRolled, transitionSec: 0.9 },
    { ...headLifted, transitionSec: 1.5 },
  ],
};
