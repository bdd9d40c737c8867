import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supine } from '../basePoses';

const kneesHeld = extendPose(supine, {
  pelvis: { pitch: -94 },
  lumbar: { flex: 3 },
  thoracic: { flex: -1 },
  neck: { flex: 9 },
  arms: { flex: 40, abduct: 6, rotate: -31, elbow: 36, pronate: 50, wrist: -27, fingers: 28, shrug: 1, protract: 3 },
  legs: { flex: 102, abduct: 3, knee: 128, ankle: -28 },
  contacts: ['head', 'upperBack', 'pelvis'],
  selfContacts: [
    ['leftPalm', 'leftKneecap'],
    ['rightPalm', 'rightKneecap'],
  ],
});
const hugged: Pose = {
  pelvis: { pitch: -103 },
  lumbar: { flex: 17 },
  neck: { flex: 1 },
  arms: { flex: 36, abduct: 37, rotate: -37, elbow: 105, pronate: 19, wrist: -30 },
  legs: { flex: 122, abduct: 5, knee: 140 },
  contacts: ['head', 'upperBack', 'midBack'],
};

export const kneesToChest: Clip = {
  id: 'knees-to-chest',
  base: kneesHeld,
  camera: { azimuth: 74, elevation: 16 },
  posterSec: 2.8,
  keyframes: [
    { holdSec: 0.4, transitionSec: 2.4, breath: 'inhaled' },
    { ...hugged, holdSec: 1.2, transitionSec: 2, breath: 'exhaled' },
  ],
};
