import type { Clip, Pose } from '../../rig/format';

const palmsOverhead: Pose = {
  pelvis: { tilt: 3 },
  lumbar: { flex: -2 },
  thoracic: { flex: -10 },
  neck: { flex: -22 },
  arms: { flex: -16, abduct: 178, rotate: 89, elbow: 38, pronate: -90, wrist: 32, fingers: 0 },
  selfContacts: [
    ['leftPalm', 'rightPalm'],
    ['leftFingertips', 'rightFingertips'],
  ],
};

/** The joined palms and the hold distinguish the clip from `arm-circles`. */
export const upwardSalute: Clip = {
  id: 'upward-salute',
  base: {
    pelvis: { tilt: 2, turn: 90 },
    arms: { abduct: 11, rotate: 30, elbow: 6, pronate: -30, fingers: 6 },
    legs: { rotate: 4, ankle: 3 },
    contacts: ['soles'],
  },
  camera: { azimuth: 80, elevation: 8 },
  posterSec: 3.6,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 2.4 },
    { ...palmsOverhead, breath: 'inhaled', holdSec: 0.1, transitionSec: 2 },
    { ...palmsOverhead, breath: 'exhaled', holdSec: 0.1, transitionSec: 2 },
    { ...palmsOverhead, breath: 'inhaled', holdSec: 0.1, transitionSec: 2.4 },
  ],
};
