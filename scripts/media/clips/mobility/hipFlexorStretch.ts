import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

const halfKneeling = extendPose(standingHandsOnHips, {
  pelvis: { pitch: -4 },
  lumbar: { flex: 4 },
  arms: { pronate: -29, wrist: 30 },
  leftLeg: { flex: -23, rotate: 0, knee: 72, ankle: -59, toes: -6 },
  rightLeg: { flex: 89, rotate: 0, knee: 81, ankle: -12 },
  contacts: ['leftKnee', 'leftInstep', 'rightSole'],
});
const shiftedForward: Pose = {
  pelvis: { pitch: -8 },
  lumbar: { flex: 7 },
  arms: { flex: -35, elbow: 97 },
  leftLeg: { flex: -33, knee: 65 },
  rightLeg: { knee: 92, ankle: -5 },
};

export const hipFlexorStretch: Clip = {
  id: 'hip-flexor-stretch',
  base: halfKneeling,
  camera: { azimuth: 76, elevation: 9 },
  posterSec: 2.5,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.2, breath: 'inhaled' },
    { ...shiftedForward, holdSec: 2, transitionSec: 2, breath: 'exhaled' },
  ],
};
