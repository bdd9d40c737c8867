import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const tucked = extendPose(longSit, {
  pelvis: { pitch: -48 },
  lumbar: { flex: 32 },
  thoracic: { flex: 36 },
  neck: { flex: 32 },
  arms: { flex: 29, abduct: 12, rotate: -8, elbow: 111, pronate: -10, wrist: 12, fingers: 28 },
  legs: { flex: 119, abduct: 3, knee: 138, ankle: -45, toes: -10 },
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
  neck: { flex: 42 },
  arms: { flex: 19, elbow: 94, pronate: -13 },
  contacts: ['pelvis', 'midBack'],
};
const onShoulderBlades = extendPose(onLowerBack, {
  pelvis: { pitch: -136 },
  lumbar: { flex: 28 },
  thoracic: { flex: 30 },
  arms: { flex: 25, elbow: 104 },
  contacts: ['midBack'],
});

export const rollingLikeABall: Clip = {
  id: 'rolling-like-a-ball',
  base: tucked,
  camera: { azimuth: 82, elevation: 11 },
  keyframes: [
    { breath: 'exhaled', holdSec: 1.2, transitionSec: 0.9 },
    { ...onLowerBack, transitionSec: 0.6 },
    { ...onShoulderBlades, breath: 'inhaled', transitionSec: 0.6 },
    { ...onLowerBack, transitionSec: 0.9 },
  ],
};
