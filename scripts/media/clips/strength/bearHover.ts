import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { quadruped } from '../basePoses';

const hovering = extendPose(quadruped, {
  pelvis: { pitch: 87 },
  arms: { flex: 88, abduct: 1, deviate: 1, protract: 5 },
  legs: { flex: 86, knee: 96, ankle: 18, toes: 77 },
  contacts: ['palms', 'toes'],
});

export const bearHover: Clip = {
  id: 'bear-hover',
  base: hovering,
  camera: { azimuth: 88, elevation: 3 },
  keyframes: [{ holdSec: 4.5 }],
};
