import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { seated } from '../basePoses';

const table = extendPose(seated, {
  pelvis: { pitch: -84 },
  lumbar: { flex: 6 },
  thoracic: { flex: 12 },
  neck: { flex: 4 },
  arms: { flex: -62, abduct: 6, rotate: 2, elbow: 0, wrist: 80, deviate: 4, protract: -16 },
  legs: { flex: 4, abduct: 0, knee: 88, ankle: 1 },
  contacts: ['palms', 'soles'],
});
const hipsDown: Pose = {
  pelvis: { pitch: -27 },
  lumbar: { flex: 7 },
  thoracic: { flex: 0 },
  neck: { flex: 14 },
  arms: { flex: -49, abduct: 5, elbow: 40, pronate: 78, wrist: 73, protract: -8 },
  legs: { flex: 110, knee: 101, ankle: -35 },
  contacts: ['pelvis', 'palms', 'soles'],
};

export const reverseTabletop: Clip = {
  id: 'reverse-tabletop',
  base: table,
  camera: { azimuth: 82, elevation: 11 },
  posterSec: 2.4,
  keyframes: [
    { ...hipsDown, holdSec: 0.4, transitionSec: 2, breath: 'inhaled' },
    { holdSec: 1.4, transitionSec: 2, breath: 'exhaled' },
  ],
};
