import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const crescentLunge: Clip = {
  id: 'crescent-lunge',
  base: {
    pelvis: { pitch: 20 },
    lumbar: { flex: -15 },
    thoracic: { flex: -8 },
    neck: { flex: 2 },
    arms: { flex: 176, abduct: 8, rotate: -45, elbow: 3, pronate: -45, fingers: 3 },
    leftLeg: { flex: 94, knee: 74 },
    rightLeg: { flex: -33, knee: 9, ankle: 2, toes: 60 },
    contacts: ['leftSole', 'rightToes'],
  },
  camera: { azimuth: 60, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      leftLeg: { flex: 89, knee: 64, ankle: -5 },
      rightLeg: { flex: -30, ankle: -1 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
