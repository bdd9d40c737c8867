import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const kneeHovering = extendPose(quadruped, {
  pelvis: { pitch: 79 },
  leftArm: { flex: 80, abduct: 1, deviate: 1 },
  rightArm: { wrist: 82 },
  leftLeg: { flex: 78, abduct: 15, knee: 98, ankle: -35 },
  rightLeg: { flex: 79, ankle: -59, toes: -6 },
  contacts: ['palms', 'rightKnee', 'rightInstep'],
});
const kneeOut: Pose = { leftLeg: { flex: 84, abduct: 70, rotate: -4, knee: 92 } };

export const fireHydrant: Clip = {
  id: 'fire-hydrant',
  base: kneeHovering,
  camera: { azimuth: 12, elevation: 22 },
  posterSec: 1.7,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.5, breath: 'inhaled' },
    { ...kneeOut, holdSec: 0.5, transitionSec: 1.6, breath: 'exhaled' },
  ],
};
