import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. The right foot is high enough for its toes to clear the knee. */
export const tree: Clip = {
  id: 'tree',
  base: {
    pelvis: { pitch: -3, turn: 90 },
    lumbar: { bend: -3 },
    arms: { flex: -8, abduct: 174, rotate: 89, elbow: 48, pronate: -90, wrist: 38 },
    leftLeg: { flex: -2, abduct: -5, rotate: 2, ankle: 4, invert: -8 },
    rightLeg: { flex: 40, abduct: 66, rotate: 49, knee: 167, invert: 19 },
    contacts: ['leftSole'],
    selfContacts: [
      ['rightArch', { bone: ['left', 'thigh'], offset: [-0.072, -0.155, 0.012], normal: [-1, 0, 0] }],
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
    ],
  },
  camera: { azimuth: 88, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { arms: { abduct: 178, elbow: 38, wrist: 32 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
