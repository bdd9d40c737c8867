import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const kneeHovering = extendPose(quadruped, {
  pelvis: { pitch: 79 },
  leftArm: { flex: 80, abduct: 1, deviate: 1 },
  rightArm: { wrist: 82 },
  leftLeg: { flex: 62, knee: 96, ankle: -5 },
  rightLeg: { flex: 79, ankle: -59, toes: -6 },
  contacts: ['palms', 'rightKnee', 'rightInstep'],
});
const footLifted: Pose = {
  pelvis: { pitch: 82 },
  lumbar: { flex: -4 },
  arms: { flex: 79 },
  leftLeg: { flex: -12, knee: 88, ankle: 0 },
  rightLeg: { flex: 81 },
};

export const donkeyKick: Clip = {
  id: 'donkey-kick',
  base: kneeHovering,
  camera: { azimuth: 82, elevation: 11 },
  posterSec: 1.7,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.5, breath: 'inhaled' },
    { ...footLifted, holdSec: 0.5, transitionSec: 1.6, breath: 'exhaled' },
  ],
};
