import type { Clip } from '../../rig/format';

export const sidePlank: Clip = {
  id: 'side-plank',
  base: {
    pelvis: { pitch: 63, turn: 90 },
    neck: { twist: 12 },
    rightArm: { abduct: 65, rotate: 70, pronate: 85, wrist: 82 },
    leftArm: { abduct: 116, pronate: -80, fingers: 4 },
    legs: { abduct: -3.5 },
    contacts: ['rightPalm', 'rightFootEdge'],
    selfContacts: [['leftInnerHeel', 'rightInnerHeel']],
  },
  camera: { azimuth: 86, elevation: 11 },
  keyframes: [{ holdSec: 5 }],
};
