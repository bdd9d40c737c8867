import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const balanced = extendPose(longSit, {
  pelvis: { pitch: -49 },
  lumbar: { flex: 18 },
  thoracic: { flex: 10 },
  neck: { flex: 6 },
  arms: { flex: 70, abduct: 15, elbow: 5, pronate: -17, wrist: -9, fingers: 35, protract: 10 },
  legs: { flex: 94, abduct: 15, rotate: 8, ankle: -52, toes: -12 },
  contacts: ['pelvis'],
  selfContacts: [
    ['leftPalm', 'leftOuterCalf'],
    ['rightPalm', 'rightOuterCalf'],
  ],
});
const onLowerBack: Pose = {
  pelvis: { pitch: -105 },
  lumbar: { flex: 24 },
  thoracic: { flex: 19 },
  neck: { flex: 38 },
  arms: { flex: 79 },
  legs: { flex: 86 },
  contacts: ['pelvis', 'midBack'],
};
const onShoulderBlades = extendPose(onLowerBack, {
  pelvis: { pitch: -136 },
  lumbar: { flex: 28 },
  thoracic: { flex: 30 },
  arms: { flex: 89 },
  legs: { flex: 80 },
  contacts: ['midBack'],
});

export const openLegRocker: Clip = {
  id: 'open-leg-rocker',
  base: balanced,
  camera: { azimuth: 58, elevation: 12 },
  keyframes: [
    { breath: 'exhaled', holdSec: 1.2, transitionSec: 1.2 },
    { ...onLowerBack, transitionSec: 0.65 },
    { ...onShoulderBlades, breath: 'inhaled', transitionSec: 0.65 },
    { ...onLowerBack, transitionSec: 1.2 },
  ],
};
