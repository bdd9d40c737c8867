import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const hipsDown = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  arms: { wrist: -1 },
  leftLeg: { flex: 49, knee: 115, ankle: -27 },
  rightLeg: { knee: 2, ankle: 0 },
  contacts: ['head', 'upperBack', 'pelvis', 'palms', 'leftSole'],
});
const hipsLifted: Pose = {
  pelvis: { pitch: -119 },
  thoracic: { flex: 9 },
  neck: { flex: 47 },
  arms: { flex: -23, wrist: -3 },
  leftLeg: { flex: -5, knee: 95, ankle: -19 },
  rightLeg: { flex: -5 },
  contacts: ['head', 'upperBack', 'palms', 'leftSole'],
};

export const singleLegBridge: Clip = {
  id: 'single-leg-bridge',
  base: hipsDown,
  camera: { azimuth: 78, elevation: 14 },
  posterSec: 1.9,
  keyframes: [
    { holdSec: 0.3, transitionSec: 1.6, breath: 'inhaled' },
    { ...hipsLifted, holdSec: 0.7, transitionSec: 1.8, breath: 'exhaled' },
  ],
};
