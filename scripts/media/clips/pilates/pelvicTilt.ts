import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const handsOnRibs = extendPose(supineKneesBent, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  arms: { flex: -10, abduct: 51, rotate: -55, elbow: 136, pronate: -18, wrist: 14, fingers: 8 },
  legs: { flex: 50, ankle: -27 },
  contacts: ['head', 'upperBack', 'pelvis', 'soles'],
  selfContacts: [
    ['leftPalm', 'leftRibs'],
    ['rightPalm', 'rightRibs'],
  ],
});
const arched: Pose = {
  pelvis: { pitch: -74 },
  lumbar: { flex: -29 },
  thoracic: { flex: 6 },
  neck: { flex: 20 },
  legs: { flex: 68 },
};
const tucked: Pose = {
  pelvis: { pitch: -107 },
  lumbar: { flex: 24 },
  thoracic: { flex: -3 },
  neck: { flex: 1 },
  arms: { flex: -6, rotate: -61, wrist: 20 },
  legs: { flex: 34 },
};

/** The hands rest on the ribs so that the near arm does not hide the lumbar arch. */
export const pelvicTilt: Clip = {
  id: 'pelvic-tilt',
  base: handsOnRibs,
  camera: { azimuth: 82, elevation: 6 },
  posterSec: 2.75,
  keyframes: [
    { ...tucked, breath: 'exhaled', holdSec: 0.6, transitionSec: 1.9 },
    { ...arched, breath: 'inhaled', holdSec: 0.5, transitionSec: 1.9 },
  ],
};
