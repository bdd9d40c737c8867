import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const armsWide = extendPose(longSit, {
  arms: { flex: 73, abduct: 82, rotate: -60, pronate: 13 },
  legs: { abduct: 16 },
});
const turnedLeft: Pose = { lumbar: { twist: 10 }, thoracic: { twist: 42 }, neck: { twist: 16 } };
const reachingLeft: Pose = {
  pelvis: { pitch: 14 },
  lumbar: { flex: 28, bend: 6, twist: 12 },
  thoracic: { flex: 26, bend: 14, twist: 44 },
  neck: { flex: 14, twist: 22 },
  leftArm: { flex: -5, abduct: 52 },
  rightArm: { flex: 146, abduct: 18, rotate: -58, pronate: 60 },
  legs: { flex: 101 },
};
const turnedRight = mirrorPose(armsWide, turnedLeft);
const reachingRight = mirrorPose(armsWide, reachingLeft);

export const saw: Clip = {
  id: 'saw',
  base: armsWide,
  camera: { azimuth: 38, elevation: 18 },
  posterSec: 6.45,
  keyframes: [
    { transitionSec: 0.7 },
    { ...turnedLeft, breath: 'inhaled', transitionSec: 1.2 },
    { ...reachingLeft, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.2 },
    { ...turnedLeft, transitionSec: 0.7 },
    { transitionSec: 0.7 },
    { ...turnedRight, breath: 'inhaled', transitionSec: 1.2 },
    { ...reachingRight, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.2 },
    { ...turnedRight, transitionSec: 0.7 },
  ],
};
