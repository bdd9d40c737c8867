import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const kneesIn = extendPose(quadruped, {
  pelvis: { pitch: 62 },
  lumbar: { flex: 32 },
  thoracic: { flex: 28 },
  neck: { flex: 8 },
  arms: { flex: 158, wrist: 51, protract: 8 },
  legs: { flex: 96, knee: 120, ankle: 22, toes: 64 },
  contacts: ['palms', 'toes'],
});
const kneesOut: Pose = {
  pelvis: { pitch: 59 },
  lumbar: { flex: 30 },
  arms: { flex: 118, wrist: 86 },
  legs: { flex: 40, knee: 65, ankle: 27, toes: 58 },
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
