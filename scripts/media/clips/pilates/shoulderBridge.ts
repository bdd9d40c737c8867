import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

const bridgeLegRaised = extendPose(supineKneesBent, {
  pelvis: { pitch: -118 },
  thoracic: { flex: 8 },
  neck: { flex: 48 },
  arms: { flex: -23, wrist: -3 },
  leftLeg: { flex: 60, abduct: -1, knee: 0, ankle: -52, toes: -12 },
  rightLeg: { flex: 0, abduct: -3, knee: 108, ankle: -9 },
  contacts: ['head', 'upperBack', 'palms', 'rightSole'],
});
const flexedHigh: Pose = { leftLeg: { ankle: 12, toes: 0 } };
const flexedLow: Pose = { leftLeg: { flex: 2, ankle: 12, toes: 0 } };
const pointedLow: Pose = { leftLeg: { flex: 2 } };

export const shoulderBridge: Clip = {
  id: 'shoulder-bridge',
  base: bridgeLegRaised,
  camera: { azimuth: 78, elevation: 13 },
  keyframes: [
    { breath: 'inhaled', holdSec: 0.2, transitionSec: 0.4 },
    { ...flexedHigh, transitionSec: 1.7 },
    { ...flexedLow, breath: 'exhaled', transitionSec: 0.4 },
    { ...pointedLow, transitionSec: 1.3 },
  ],
};
