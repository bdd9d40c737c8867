import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { seated } from '../basePoses';

const leftFootPointed = extendPose(seated, {
  leftArm: { flex: -5, rotate: -23, elbow: 75, pronate: 83, wrist: 23, fingers: 10 },
  rightArm: { flex: -4, rotate: -23, elbow: 72, pronate: 83, wrist: 22, fingers: 10 },
  leftLeg: { flex: 89, abduct: 1, ankle: -52, toes: -16 },
  rightLeg: { flex: 86, abduct: 1, ankle: 20, toes: 16 },
  selfContacts: [
    ['leftPalm', 'leftThigh'],
    ['rightPalm', 'rightThigh'],
  ],
});

export const anklePumps: Clip = {
  id: 'ankle-pumps',
  base: leftFootPointed,
  camera: { azimuth: 66, elevation: 13 },
  keyframes: [
    { holdSec: 0.6, transitionSec: 1.4, breath: 'inhaled', slidingLimbs: ['leftLeg', 'rightLeg'] },
    {
      ...mirrorPose(leftFootPointed, {}),
      holdSec: 0.6,
      transitionSec: 1.4,
      breath: 'exhaled',
      slidingLimbs: ['leftLeg', 'rightLeg'],
    },
  ],
};
