import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { seated } from '../basePoses';

const sideSit = extendPose(seated, {
  pelvis: { pitch: 13, turn: 90 },
  lumbar: { flex: 2, bend: 10 },
  thoracic: { bend: 3 },
  arms: { flex: 0, rotate: 60 },
  leftArm: { abduct: 28, elbow: 12, pronate: -70, fingers: 10 },
  rightArm: { abduct: 22, elbow: 14, pronate: 70, wrist: 30, fingers: 6 },
  leftLeg: { flex: 75, abduct: 19, rotate: -48, knee: 158, ankle: -56, invert: -6 },
  rightLeg: { flex: 99, abduct: 49, rotate: 68, knee: 138, ankle: -57, invert: -7 },
  contacts: ['rightHip', 'knees', 'rightFootEdge', 'leftAnkle', 'rightFingertips'],
});
const armRaised: Pose = {
  lumbar: { bend: 4 },
  thoracic: { bend: -4 },
  leftArm: { abduct: 150, rotate: 80, pronate: -75 },
  rightArm: { abduct: 33, elbow: 20, wrist: 41 },
  rightLeg: { invert: -11 },
};
const arched: Pose = {
  pelvis: { pitch: 14 },
  lumbar: { bend: -8 },
  thoracic: { bend: -24 },
  neck: { bend: -10 },
  leftArm: { abduct: 172, rotate: 85, elbow: 28, pronate: -80 },
  rightArm: { flex: 5, abduct: 55, rotate: 76, elbow: 57, pronate: 80, wrist: 23 },
  rightLeg: { invert: -12 },
  contacts: ['rightHip', 'knees', 'rightFootEdge', 'leftAnkle', 'rightFingertips', 'rightHand'],
};

export const mermaid: Clip = {
  id: 'mermaid',
  base: sideSit,
  camera: { azimuth: 86, elevation: 13 },
  posterSec: 3.65,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.4 },
    { ...armRaised, breath: 'inhaled', transitionSec: 1.3 },
    { ...arched, breath: 'exhaled', holdSec: 1.3, transitionSec: 1.3 },
    { ...armRaised, breath: 'inhaled', transitionSec: 1.4 },
  ],
};
