import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supine } from '../basePoses';

const legRaised = extendPose(supine, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  leftLeg: { flex: 88, abduct: 0, rotate: 10, ankle: -52, toes: -12 },
  rightLeg: { flex: -6, ankle: 8 },
  contacts: ['head', 'upperBack', 'pelvis', 'palms', 'rightHeel'],
});
const across: Pose = { neck: { flex: 10 }, leftLeg: { flex: 72, abduct: -22 } };
const low: Pose = { neck: { flex: 10 }, leftLeg: { flex: 48, abduct: 2 } };
const outside: Pose = { neck: { flex: 10 }, leftLeg: { flex: 70, abduct: 27 } };

export const singleLegCircles: Clip = {
  id: 'single-leg-circles',
  base: legRaised,
  camera: { azimuth: 52, elevation: 18 },
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.05 },
    { ...across, transitionSec: 0.8 },
    { ...low, breath: 'inhaled', transitionSec: 0.8 },
    { ...outside, transitionSec: 1.05 },
  ],
};
