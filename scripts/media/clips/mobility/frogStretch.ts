import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

/** More than 31° of abduction puts the knees off the mat. */
const kneesWide = extendPose(quadruped, {
  pelvis: { pitch: 100 },
  neck: { flex: -10 },
  arms: { flex: 101, rotate: -4, elbow: 87, wrist: -3 },
  legs: { flex: 100, abduct: 31, rotate: 0, knee: 96, ankle: -24, invert: -20 },
  contacts: ['elbows', 'palms', 'knees', 'toeTips'],
});
const hipsBack: Pose = {
  arms: { flex: 110, elbow: 78 },
  legs: { flex: 111, rotate: -5, knee: 102, ankle: -36, toes: -6 },
};

export const frogStretch: Clip = {
  id: 'frog-stretch',
  base: kneesWide,
  camera: { azimuth: 130, elevation: 31 },
  posterSec: 2.7,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.4, breath: 'inhaled' },
    { ...hipsBack, holdSec: 1.4, transitionSec: 2.2, breath: 'exhaled' },
  ],
};
