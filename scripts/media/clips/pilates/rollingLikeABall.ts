import { longSit } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';

const tucked = extendPose(longSit, {
  pelvis: { pitch: -55 },
  lumbar: { flex: 48 },
  thoracic: { flex: 12 },
  neck: { flex: 38 },
  arms: { flex: 22, abduct: 13, rotate: -10, elbow: 103, pronate: -12, wrist: 12, fingers: 28 },
  legs: { flex: 111, abduct: 3, knee: 132, ankle: -45, toes: -10 },
  contacts: ['pelvis'],
  selfContacts: [
    ['leftPalm', 'leftOuterCalf'],
    ['rightPalm', 'rightOuterCalf'],
  ],
});
const onLowerBack: Pose = { pelvis: { pitch: -109 }, contacts: ['pelvis', 'lowerBack'] };
const onMidBack = extendPose(onLowerBack, { pelvis: { pitch: -123 }, contacts: ['lowerBack', 'midBack'] });
const onShoulderBlades = extendPose(onLowerBack, { pelvis: { pitch: -142 }, contacts: ['midBack', 'upperBack'] });

/** The curve is mostly lumbar: with more thoracic flexion, the mesh floats while the roll passes `midBack`. */
export const rollingLikeABall: Clip = {
  id: 'rolling-like-a-ball',
  base: tucked,
  camera: { azimuth: 82, elevation: 11 },
  posterSec: 1.6,
  keyframes: [
    { breath: 'exhaled', holdSec: 1.2, transitionSec: 0.9 },
    { ...onLowerBack, transitionSec: 0.16 },
    { ...onMidBack, transitionSec: 0.45 },
    { ...onShoulderBlades, breath: 'inhaled', transitionSec: 0.45 },
    { ...onMidBack, transitionSec: 0.16 },
    { ...onLowerBack, transitionSec: 0.9 },
  ],
};
