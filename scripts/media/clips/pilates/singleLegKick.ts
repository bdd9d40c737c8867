import { proneLegsTogether } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const onForearms = extendPose(proneLegsTogether, {
  pelvis: { pitch: 77 },
  lumbar: { flex: -17 },
  thoracic: { flex: -16 },
  neck: { flex: -8 },
  arms: { flex: 48, abduct: 2, rotate: -4, elbow: 83, pronate: 84, fingers: 3 },
  legs: { flex: -8 },
  contacts: ['pelvis', 'knees', 'insteps', 'forearms'],
});
const leftKick: Pose = {
  leftLeg: { flex: -11, knee: 128, ankle: -50 },
  rightLeg: { flex: -10, ankle: -60 },
  contacts: ['pelvis', 'rightKnee', 'rightInstep', 'forearms'],
};
const leftRebound = extendPose(leftKick, { leftLeg: { knee: 108, ankle: -25 } });
const leftFlexedKick = extendPose(leftKick, { leftLeg: { ankle: 10 } });
const rightKick = mirrorPose(onForearms, leftKick);
const rightRebound = mirrorPose(onForearms, leftRebound);
const rightFlexedKick = mirrorPose(onForearms, leftFlexedKick);

export const singleLegKick: Clip = {
  id: 'single-leg-kick',
  base: onForearms,
  camera: { azimuth: 76, elevation: 12 },
  posterSec: 1,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.1, transitionSec: 0.9 },
    { ...leftKick, transitionSec: 0.3 },
    { ...leftRebound, transitionSec: 0.3 },
    { ...leftFlexedKick, breath: 'exhaled', transitionSec: 1.2 },
    { breath: 'inhaled', holdSec: 0.1, transitionSec: 0.9 },
    { ...rightKick, transitionSec: 0.3 },
    { ...rightRebound, transitionSec: 0.3 },
    { ...rightFlexedKick, breath: 'exhaled', transitionSec: 1.2 },
  ],
};
