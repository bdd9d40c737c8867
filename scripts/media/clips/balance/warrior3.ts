import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. */
export const warrior3: Clip = {
  id: 'warrior-3',
  base: {
    pelvis: { pitch: 87 },
    thoracic: { flex: -4 },
    neck: { flex: -4 },
    arms: { flex: 176, abduct: 3, rotate: -45, elbow: 3, pronate: -45, fingers: 3 },
    leftLeg: { flex: 99, abduct: -6, rotate: 3, knee: 8, ankle: -4, invert: -7 },
    rightLeg: { flex: -3 },
    contacts: ['leftSole'],
  },
  camera: { azimuth: 80, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { pelvis: { pitch: 85 }, thoracic: { flex: -6 }, leftLeg: { flex: 97 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
