import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const legsApart = extendPose(longSit, { legs: { abduct: 14 } });
const nodding: Pose = { lumbar: { flex: 8 }, thoracic: { flex: 20 }, neck: { flex: 26 }, arms: { flex: 110 } };
const curved: Pose = {
  pelvis: { pitch: 0 },
  lumbar: { flex: 28 },
  thoracic: { flex: 42 },
  neck: { flex: 22 },
  arms: { flex: 150 },
  legs: { flex: 87 },
};

export const spineStretchForward: Clip = {
  id: 'spine-stretch-forward',
  base: legsApart,
  camera: { azimuth: 62, elevation: 14 },
  posterSec: 3.35,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.5, transitionSec: 1.1 },
    { ...nodding, transitionSec: 1.3 },
    { ...curved, breath: 'exhaled', holdSec: 0.9, transitionSec: 1.3 },
    { ...nodding, transitionSec: 1.1 },
  ],
};
