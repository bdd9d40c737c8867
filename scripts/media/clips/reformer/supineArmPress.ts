import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const armsVertical = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  arms: { flex: 90, abduct: 3, elbow: 2, pronate: 88, fingers: 3, protract: -6 },
  legs: { flex: 50, ankle: -27 },
  contacts: ['head', 'upperBack', 'pelvis', 'soles'],
});
const pressed: Pose = { neck: { flex: 10 }, arms: { flex: 4, abduct: 11 } };

export const supineArmPress: Clip = {
  id: 'supine-arm-press',
  base: armsVertical,
  camera: { azimuth: 78, elevation: 15 },
  posterSec: 1.06,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 1.9 },
    { ...pressed, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.9 },
  ],
};
