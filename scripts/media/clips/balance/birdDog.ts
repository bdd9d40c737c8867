import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const halfway: Pose = {
  rightArm: { flex: 125, rotate: -17, pronate: 30, wrist: 25 },
  leftLeg: { flex: 36, knee: 58, ankle: -55 },
  contacts: ['leftPalm', 'rightKnee', 'rightInstep'],
};

/** The left leg reaches, with the right arm. */
export const birdDog: Clip = {
  id: 'bird-dog',
  base: extendPose(quadruped, { pelvis: { pitch: 79 }, legs: { invert: -2, toes: -5 } }),
  camera: { azimuth: 78, elevation: 12 },
  posterSec: 2.6,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.3, transitionSec: 0.85 },
    { ...halfway, transitionSec: 0.85 },
    {
      rightArm: { flex: 171, abduct: 3, rotate: -35, pronate: -25, wrist: 0 },
      leftLeg: { flex: -11, knee: 0, ankle: -50 },
      contacts: ['leftPalm', 'rightKnee', 'rightInstep'],
      breath: 'exhaled',
      holdSec: 1.5,
      transitionSec: 0.85,
    },
    { ...halfway, transitionSec: 0.85 },
  ],
};
