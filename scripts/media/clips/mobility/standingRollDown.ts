import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const upright = extendPose(standing, { legs: { flex: -4, ankle: 4 } });
const upperBackCurled: Pose = {
  pelvis: { pitch: -3 },
  lumbar: { flex: 8 },
  thoracic: { flex: 34 },
  neck: { flex: 36 },
  arms: { flex: 42, abduct: 4, pronate: 40, protract: 10 },
  legs: { flex: 0, knee: 8 },
};
const lowerBackCurled: Pose = {
  pelvis: { pitch: 16 },
  lumbar: { flex: 36 },
  thoracic: { flex: 42 },
  neck: { flex: 30 },
  arms: { flex: 97, abduct: 4, pronate: 55, protract: 14 },
  legs: { flex: 30, knee: 16, ankle: 1 },
};
const hanging: Pose = {
  pelvis: { pitch: 58 },
  lumbar: { flex: 44 },
  thoracic: { flex: 36 },
  neck: { flex: 20 },
  arms: { flex: 141, abduct: 4, pronate: 60, protract: 14 },
  legs: { flex: 81, abduct: 1, knee: 26, ankle: 3 },
};

export const standingRollDown: Clip = {
  id: 'standing-roll-down',
  base: upright,
  camera: { azimuth: 80, elevation: 7 },
  posterSec: 3.3,
  keyframes: [
    { holdSec: 0.6, transitionSec: 1.5, breath: 'inhaled' },
    { ...upperBackCurled, transitionSec: 1.2 },
    { ...lowerBackCurled, transitionSec: 1.5, breath: 'exhaled' },
    { ...hanging, holdSec: 1, transitionSec: 1.5, breath: 'inhaled' },
    { ...lowerBackCurled, transitionSec: 1.2 },
    { ...upperBackCurled, transitionSec: 1.5, breath: 'exhaled' },
  ],
};
