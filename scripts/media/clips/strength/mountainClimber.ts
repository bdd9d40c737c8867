import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { quadruped } from '../basePoses';

const plank = extendPose(quadruped, {
  pelvis: { pitch: 77 },
  arms: { flex: 79, abduct: 1, deviate: 1, protract: 4 },
  legs: { flex: 10, knee: 0, ankle: 6, toes: 62 },
  contacts: ['palms', 'toes'],
});
const kneePassing: Pose = {
  pelvis: { pitch: 79 },
  lumbar: { flex: 4 },
  arms: { flex: 84 },
  leftLeg: { flex: 58, knee: 92, ankle: -15, toes: 20 },
  rightLeg: { flex: 13, ankle: 0, toes: 65 },
  contacts: ['palms', 'rightToes'],
};
const kneeIn: Pose = {
  pelvis: { pitch: 72 },
  lumbar: { flex: 12 },
  thoracic: { flex: 6 },
  arms: { flex: 90 },
  leftLeg: { flex: 118, knee: 136, ankle: -40, toes: 0 },
  rightLeg: { flex: 6, ankle: -1, toes: 67 },
  contacts: ['palms', 'rightToes'],
};

export const mountainClimber: Clip = {
  id: 'mountain-climber',
  base: plank,
  camera: { azimuth: 82, elevation: 9 },
  posterSec: 1.15,
  keyframes: [
    { holdSec: 0.1, transitionSec: 0.6, breath: 'inhaled' },
    { ...kneePassing, transitionSec: 0.45 },
    { ...kneeIn, holdSec: 0.1, transitionSec: 0.45, breath: 'exhaled' },
    { ...kneePassing, transitionSec: 0.6 },
    { holdSec: 0.1, transitionSec: 0.6, breath: 'inhaled' },
    { ...mirrorPose(plank, kneePassing), transitionSec: 0.45 },
    { ...mirrorPose(plank, kneeIn), holdSec: 0.1, transitionSec: 0.45, breath: 'exhaled' },
    { ...mirrorPose(plank, kneePassing), transitionSec: 0.6 },
  ],
};
