import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const headCradled = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 20 },
  arms: { flex: 146, abduct: 44, rotate: -59, elbow: 135, pronate: 8, wrist: 19, fingers: 14 },
  legs: { flex: 50, ankle: -27 },
  contacts: ['upperBack', 'pelvis', 'soles'],
  selfContacts: [
    ['leftPalm', 'leftBackOfHead'],
    ['rightPalm', 'rightBackOfHead'],
  ],
});
const curled: Pose = {
  pelvis: { pitch: -96 },
  lumbar: { flex: 5 },
  thoracic: { flex: 38 },
  legs: { flex: 45, knee: 116 },
  contacts: ['midBack', 'pelvis', 'soles'],
};

export const chestLift: Clip = {
  id: 'chest-lift',
  base: headCradled,
  camera: { azimuth: 72, elevation: 15 },
  posterSec: 2.7,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 1.8 },
    { ...curled, breath: 'exhaled', holdSec: 1, transitionSec: 1.8 },
  ],
};
