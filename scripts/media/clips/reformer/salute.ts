import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { diamondSit } from '../pilates/poses';

const handsAtBrow = extendPose(diamondSit, {
  pelvis: { pitch: 7 },
  arms: { flex: 139, abduct: 62, rotate: -69, elbow: 122, pronate: 18, fingers: 3 },
  legs: { flex: 114, ankle: -17, invert: 14 },
});
const pressed: Pose = { arms: { flex: 148, abduct: 4, rotate: -25, elbow: 3, pronate: 70 }, legs: { ankle: -16 } };

export const salute: Clip = {
  id: 'salute',
  base: handsAtBrow,
  camera: { azimuth: 26, elevation: 12 },
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 1.6 },
    { ...pressed, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.7 },
  ],
};
