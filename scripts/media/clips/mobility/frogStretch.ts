import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const kneesWide = extendPose(quadruped, {
  pelvis: { pitch: 91 },
  neck: { flex: -6 },
  arms: { flex: 92, rotate: -4, elbow: 87, wrist: -3 },
  legs: { flex: 91, abduct: 48, rotate: -2, knee: 96, ankle: -24, invert: -20 },
  contacts: ['elbows', 'palms', 'knees', 'toeTips'],
});
const hipsBack: Pose = {
  arms: { flex: 101, elbow: 78 },
  legs: { flex: 102, rotate: -7, knee: 102, ankle: -36, toes: -6 },
};

export const frogStretch: Clip = {
  id: 'frog-stretch',
  base: kneesWide,
  camera: { azimuth: 17, elevation: 31 },
  posterSec: 2.7,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.4, breath: 'inhaled' },
    { ...hipsBack, holdSec: 1.4, transitionSec: 2.2, breath: 'exhaled' },
  ],
};
