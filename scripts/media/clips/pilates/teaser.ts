import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supine } from '../basePoses';

const legsDiagonal = extendPose(supine, {
  pelvis: { pitch: -95 },
  lumbar: { flex: 5 },
  neck: { flex: 6 },
  arms: { flex: 162, abduct: 6, rotate: -10, pronate: 20, fingers: 6, protract: 0 },
  legs: { flex: 42, abduct: -3, rotate: 6, ankle: -52, toes: -12 },
  contacts: ['head', 'upperBack', 'pelvis'],
});
const curled: Pose = {
  pelvis: { pitch: -100 },
  lumbar: { flex: 12 },
  thoracic: { flex: 34 },
  neck: { flex: 26 },
  arms: { flex: 92, pronate: 60 },
  legs: { flex: 39 },
  contacts: ['pelvis', 'midBack'],
};
const halfRolled: Pose = {
  pelvis: { pitch: -76 },
  lumbar: { flex: 26 },
  thoracic: { flex: 24 },
  neck: { flex: 14 },
  arms: { flex: 98, pronate: 70 },
  legs: { flex: 60 },
  contacts: ['pelvis'],
};
const balanced: Pose = {
  pelvis: { pitch: -46 },
  lumbar: { flex: 16 },
  neck: { flex: 10 },
  arms: { flex: 102, pronate: 70 },
  legs: { flex: 93 },
  contacts: ['pelvis'],
};

export const teaser: Clip = {
  id: 'teaser',
  base: legsDiagonal,
  camera: { azimuth: 80, elevation: 11 },
  posterSec: 3.5,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.1 },
    { ...curled, transitionSec: 0.6 },
    { ...halfRolled, transitionSec: 1 },
    { ...balanced, breath: 'inhaled', holdSec: 1, transitionSec: 1.1 },
    { ...halfRolled, transitionSec: 0.7 },
    { ...curled, transitionSec: 1.2 },
  ],
};
