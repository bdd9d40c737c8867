import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supine } from '../basePoses';

const headCradled = extendPose(supine, {
  pelvis: { pitch: -92 },
  neck: { flex: 20 },
  arms: { flex: 146, abduct: 44, rotate: -59, elbow: 135, pronate: 8, wrist: 19, fingers: 14 },
  legs: { flex: -6, abduct: 1, ankle: 10 },
  contacts: ['upperBack', 'pelvis', 'heels'],
  selfContacts: [
    ['leftPalm', 'leftBackOfHead'],
    ['rightPalm', 'rightBackOfHead'],
  ],
});
const curled: Pose = {
  pelvis: { pitch: -96 },
  lumbar: { flex: 10 },
  thoracic: { flex: 36 },
  neck: { flex: 24 },
  arms: { flex: 143 },
  legs: { flex: -10 },
  contacts: ['pelvis', 'heels'],
};
const halfRolled = extendPose(curled, {
  pelvis: { pitch: -60 },
  lumbar: { flex: 30 },
  thoracic: { flex: 34 },
  neck: { flex: 22 },
  legs: { flex: 27 },
});
const folded = extendPose(curled, {
  pelvis: { pitch: 0 },
  lumbar: { flex: 38 },
  thoracic: { flex: 40 },
  neck: { flex: 22 },
  legs: { flex: 87 },
});
const upright: Pose = {
  pelvis: { pitch: -2 },
  lumbar: { flex: 2 },
  neck: { flex: 6 },
  arms: { flex: 151, pronate: 12, wrist: 26 },
  legs: { flex: 85 },
  contacts: ['pelvis', 'heels'],
};
const hinged = extendPose(upright, { pelvis: { pitch: -26 }, neck: { flex: 7 }, legs: { flex: 61 } });

export const neckPull: Clip = {
  id: 'neck-pull',
  base: headCradled,
  camera: { azimuth: 66, elevation: 13 },
  posterSec: 2,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.2, transitionSec: 1 },
    { ...curled, transitionSec: 0.8 },
    { ...halfRolled, transitionSec: 1.2 },
    { ...folded, breath: 'exhaled', holdSec: 0.2, transitionSec: 1.4 },
    { ...upright, breath: 'inhaled', holdSec: 0.2, transitionSec: 0.9 },
    { ...hinged, transitionSec: 0.8 },
    { ...halfRolled, breath: 'exhaled', transitionSec: 0.8 },
    { ...curled, transitionSec: 1 },
  ],
};
