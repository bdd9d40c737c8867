import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { kneeling } from '../basePoses';

const armsForward = extendPose(kneeling, {
  arms: { flex: 42, abduct: 6, elbow: 2, pronate: 88, fingers: 30 },
  legs: { toes: -5 },
});
const pressed: Pose = {
  thoracic: { flex: -5 },
  neck: { flex: 3 },
  arms: { flex: -28, abduct: 9, shrug: -2, protract: -12 },
  legs: { ankle: -59 },
};
const lookingLeft = extendPose(pressed, { neck: { twist: 62 } });
const lookingRight = mirrorPose(armsForward, lookingLeft);

export const chestExpansion: Clip = {
  id: 'chest-expansion',
  base: armsForward,
  camera: { azimuth: 56, elevation: 9 },
  posterSec: 2.75,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.4 },
    { ...pressed, breath: 'inhaled', holdSec: 0.1, transitionSec: 0.8 },
    { ...lookingLeft, holdSec: 0.3, transitionSec: 1.3 },
    { ...lookingRight, holdSec: 0.3, transitionSec: 0.8 },
    { ...pressed, breath: 'inhaled', holdSec: 0.1, transitionSec: 1.4 },
  ],
};
