import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. */
export const dancer: Clip = {
  id: 'dancer',
  base: {
    pelvis: { pitch: -64, tilt: -2, turn: 178 },
    lumbar: { flex: -26, twist: 3 },
    thoracic: { flex: -16, twist: -5 },
    neck: { flex: -16, bend: -3, twist: 2 },
    leftArm: { flex: 134, rotate: -38, elbow: 2, pronate: 56, fingers: 3 },
    rightArm: { flex: -64, abduct: 3, elbow: 2, wrist: 2, fingers: 40, protract: -17 },
    leftLeg: { flex: 68, abduct: -3, rotate: 2, knee: 3, invert: -6 },
    rightLeg: { flex: -20, abduct: 2, knee: 107, ankle: -40 },
    contacts: ['leftSole'],
    selfContacts: [['rightPalm', 'rightOuterAnkle']],
  },
  camera: { azimuth: 100, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -62, tilt: -1, turn: 179 },
      rightArm: { flex: -62 },
      leftLeg: { flex: 66 },
      rightLeg: { flex: -18, knee: 110 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
