import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const lowLunge: Clip = {
  id: 'low-lunge',
  base: {
    pelvis: { pitch: 12 },
    lumbar: { flex: -11 },
    thoracic: { flex: -8 },
    neck: { flex: 2 },
    arms: { flex: 176, abduct: 8, rotate: -45, elbow: 3, pronate: -45, fingers: 3 },
    leftLeg: { flex: 116, knee: 108, ankle: 4 },
    rightLeg: { flex: -24, knee: 54, ankle: -60, invert: -2, toes: -5 },
    contacts: ['leftSole', 'rightKnee', 'rightInstep'],
  },
  camera: { azimuth: 57, elevation: 10 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      leftLeg: { flex: 111, knee: 96, ankle: -3 },
      rightLeg: { flex: -15, knee: 63 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
