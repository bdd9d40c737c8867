import type { Clip } from '../../rig/format';

export const savasana: Clip = {
  id: 'savasana',
  base: {
    pelvis: { pitch: -93 },
    thoracic: { flex: 3 },
    neck: { flex: 5 },
    arms: { flex: -8, abduct: 18, rotate: 53, elbow: 5, pronate: -40, fingers: 20, protract: 4 },
    legs: { flex: -5, abduct: 7, rotate: 30, knee: 2, ankle: -28 },
    contacts: ['head', 'upperBack', 'pelvis', 'heels', 'leftHand', 'rightHand'],
  },
  camera: { azimuth: 62, elevation: 35 },
  hasClosedEyes: true,
  keyframes: [{ holdSec: 5 }],
};
