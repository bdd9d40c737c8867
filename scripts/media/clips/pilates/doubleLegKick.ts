import { proneLegsTogether } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const handsOnBack = extendPose(proneLegsTogether, {
  arms: { flex: -11, abduct: 41, rotate: -88, elbow: 102, pronate: 5, wrist: -13, fingers: 15 },
  selfContacts: [
    ['leftBackOfHand', 'leftLowerBack'],
    ['rightBackOfHand', 'rightLowerBack'],
  ],
});
const facingLeft: Pose = {
  neck: { flex: 24, bend: -3, twist: 72 },
  arms: { wrist: -18 },
  legs: { flex: -1, ankle: -60 },
  contacts: ['head', 'chest', 'pelvis', 'knees', 'insteps'],
};
const kickFacingLeft = extendPose(facingLeft, {
  pelvis: { pitch: 85 },
  legs: { flex: -2, knee: 122, ankle: -45 },
  contacts: ['head', 'chest', 'pelvis'],
});
const reboundFacingLeft = extendPose(kickFacingLeft, { legs: { knee: 104 } });
const lifted: Pose = {
  pelvis: { pitch: 80 },
  lumbar: { flex: -18 },
  thoracic: { flex: -22 },
  neck: { flex: -8 },
  arms: { flex: -48, abduct: -4, rotate: -60, elbow: 3, pronate: -20, wrist: 0, protract: -14 },
  legs: { flex: -4 },
  contacts: ['pelvis', 'knees', 'insteps'],
  selfContacts: [],
};
const facingRight = mirrorPose(handsOnBack, facingLeft);
const kickFacingRight = mirrorPose(handsOnBack, kickFacingLeft);
const reboundFacingRight = mirrorPose(handsOnBack, reboundFacingLeft);

/** The knees hover during the kicks, because a deeply bent knee in contact sinks into the mat. */
export const doubleLegKick: Clip = {
  id: 'double-leg-kick',
  base: handsOnBack,
  camera: { azimuth: 74, elevation: 19 },
  posterSec: 0.95,
  keyframes: [
    { ...facingLeft, holdSec: 0.15, transitionSec: 0.8 },
    { ...kickFacingLeft, transitionSec: 0.27 },
    { ...reboundFacingLeft, transitionSec: 0.27 },
    { ...kickFacingLeft, transitionSec: 0.27 },
    { ...reboundFacingLeft, transitionSec: 0.27 },
    { ...kickFacingLeft, breath: 'exhaled', transitionSec: 1.2 },
    { ...lifted, breath: 'inhaled', holdSec: 0.4, transitionSec: 1.4 },
    { ...facingRight, holdSec: 0.15, transitionSec: 0.8 },
    { ...kickFacingRight, transitionSec: 0.27 },
    { ...reboundFacingRight, transitionSec: 0.27 },
    { ...kickFacingRight, transitionSec: 0.27 },
    { ...reboundFacingRight, transitionSec: 0.27 },
    { ...kickFacingRight, breath: 'exhaled', transitionSec: 1.2 },
    { ...lifted, breath: 'inhaled', holdSec: 0.4, transitionSec: 1.4 },
  ],
};
