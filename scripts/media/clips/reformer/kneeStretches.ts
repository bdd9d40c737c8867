import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const kneesIn = extendPose(quadruped, {
  pelvis: { pitch: 49 },
  lumbar: { flex: 40 },
  thoracic: { flex: 26 },
  neck: { flex: -8 },
  arms: { flex: 142, wrist: 62, protract: 8 },
  legs: { flex: 73, knee: 116, ankle: 25, toes: 66 },
  contacts: ['palms', 'toes'],
});
const kneesOut: Pose = {
  pelvis: { pitch: 51 },
  arms: { flex: 117, wrist: 86 },
  legs: { flex: 39, knee: 77, ankle: 29, toes: 58 },
};

/** A mat has no carriage, so the feet are pinned and the trunk travels as the hips and knees extend. */
export const kneeStretches: Clip = {
  id: 'knee-stretches',
  base: kneesIn,
  camera: { azimuth: 84, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', holdSec: 0.5, transitionSec: 1.9 },
    { ...kneesOut, breath: 'inhaled', holdSec: 0.2, transitionSec: 1.4 },
  ],
};
