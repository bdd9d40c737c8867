import type { Clip } from '../../rig/format';
import { supine } from '../basePoses';

export const theHundred: Clip = {
  id: 'the-hundred',
  base: supine,
  camera: { azimuth: 78, elevation: 13 },
  keyframes: [
    {
      pelvis: { pitch: -100 },
      lumbar: { flex: 12 },
      thoracic: { flex: 40 },
      neck: { flex: 30 },
      arms: { flex: 40, abduct: 10, protract: 0 },
      legs: { flex: 34, abduct: -3, rotate: 8, ankle: -52, toes: -12 },
      contacts: ['pelvis', 'midBack'],
      holdSec: 5,
    },
  ],
  oscillation: { count: 10, amplitude: { arms: { flex: 6 } } },
};
