import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { hookSit } from '../pilates/poses';

const armsOverhead = extendPose(hookSit, { arms: { flex: 164, abduct: 10, rotate: -20, pronate: 65, fingers: 60 } });
const leaningLeft: Pose = { lumbar: { bend: 14 }, thoracic: { bend: 12 } };
const leaningRight = mirrorPose(armsOverhead, leaningLeft);

export const shortBoxSideReach: Clip = {
  id: 'short-box-side-reach',
  base: armsOverhead,
  camera: { azimuth: 24, elevation: 11 },
  keyframes: [
    { ...leaningLeft, breath: 'inhaled', holdSec: 0.6, transitionSec: 1.3 },
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 1.3 },
    { ...leaningRight, breath: 'inhaled', holdSec: 0.6, transitionSec: 1.3 },
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 1.3 },
  ],
};
