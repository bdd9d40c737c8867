import type { Clip } from '../../rig/format';

export const locust: Clip = {
  id: 'locust',
  base: {
    pelvis: { pitch: 91 },
    lumbar: { flex: -20 },
    thoracic: { flex: -24 },
    neck: { flex: -8 },
    arms: { flex: -40, abduct: 10, elbow: 2, fingers: 3, protract: -12 },
    legs: { flex: -13, knee: 2, ankle: -52 },
    contacts: ['pelvis'],
  },
  camera: { azimuth: 80, elevation: 10 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { thoracic: { flex: -29 }, arms: { flex: -46 }, legs: { flex: -16 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
