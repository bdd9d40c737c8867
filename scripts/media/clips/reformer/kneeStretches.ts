import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { quadruped } from '../basePoses';

const roundBack = extendPose(quadruped, {
  pelvis: { pitch: 46 },
  lumbar: { flex: 30 },
  thoracic: { flex: 28 },
  neck: { flex: 18 },
  arms: { flex: 107, wrist: 81, protract: 8 },
  legs: { flex: 46, toes: -5 },
});
const leftKneeBack: Pose = {
  pelvis: { pitch: 49 },
  lumbar: { flex: 26 },
  leftLeg: { flex: 14, knee: 72, ankle: -50 },
  rightLeg: { flex: 50, ankle: -59 },
  contacts: ['palms', 'rightKnee', 'rightInstep'],
};
const leftKneeIn: Pose = {
  neck: { flex: 26 },
  leftLeg: { flex: 112, knee: 146, ankle: -62 },
  rightLeg: { ankle: -59 },
  contacts: ['palms', 'rightKnee', 'rightInstep'],
};
const rightKneeBack = mirrorPose(roundBack, leftKneeBack);
const rightKneeIn = mirrorPose(roundBack, leftKneeIn);

export const kneeStretches: Clip = {
  id: 'knee-stretches',
  base: roundBack,
  camera: { azimuth: 80, elevation: 11 },
  posterSec: 2.27,
  keyframes: [
    { holdSec: 0.1, transitionSec: 0.9 },
    { ...leftKneeBack, breath: 'inhaled', holdSec: 0.1, transitionSec: 1 },
    { ...leftKneeIn, breath: 'exhaled', holdSec: 0.35, transitionSec: 0.85 },
    { holdSec: 0.1, transitionSec: 0.9 },
    { ...rightKneeBack, breath: 'inhaled', holdSec: 0.1, transitionSec: 1 },
    { ...rightKneeIn, breath: 'exhaled', holdSec: 0.35, transitionSec: 0.85 },
  ],
};
