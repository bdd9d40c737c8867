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
  pelvis: { pitch: -109 },
  lumbar: { flex: 46 },
  thoracic: { flex: 12 },
  neck: { flex: 36 },
  arms: { flex: 81 },
  legs: { flex: 71 },
  contacts: ['pelvis', 'lowerBack'],
};
const onMidBack = extendPose(onLowerBack, { pelvis: { pitch: -123 }, contacts: ['lowerBack', 'midBack'] });
const onShoulderBlades = extendPose(onLowerBack, { pelvis: { pitch: -140 }, contacts: ['midBack', 'upperBack'] });

export const openLegRocker: Clip = {
  id: 'open-leg-rocker',
  base: balanced,
  camera: { azimuth: 60, elevation: 12 },
  posterSec: 1.74,
  keyframes: [
    { breath: 'exhaled', holdSec: 1.2, transitionSec: 1.2 },
    { ...onLowerBack, transitionSec: 0.16 },
    { ...onMidBack, transitionSec: 0.5 },
    { ...onShoulderBlades, breath: 'inhaled', transitionSec: 0.5 },
    { ...onMidBack, transitionSec: 0.16 },
    { ...onLowerBack, transitionSec: 1.2 },
  ],
};
