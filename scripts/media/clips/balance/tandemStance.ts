import type { Clip } from '../../rig/format';

/** The left foot is in front. */
export const tandemStance: Clip = {
  id: 'tandem-stance',
  base: {
    pelvis: { pitch: 4, tilt: -4 },
    thoracic: { flex: -3, bend: 2 },
    arms: { rotate: 10, elbow: 10, pronate: 10, fingers: 8 },
    leftArm: { abduct: 70 },
    rightArm: { abduct: 72 },
    leftLeg: { flex: 11, abduct: -10, knee: 4, ankle: -3, invert: -7 },
    rightLeg: { flex: -6, abduct: -2, knee: 3, ankle: 13, invert: -5 },
    contacts: ['soles'],
  },
  camera: { azimuth: 50, elevation: 11 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { thoracic: { bend: 4 }, leftArm: { abduct: 76 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
