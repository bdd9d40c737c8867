import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { seated } from '../basePoses';

const seatedArmsWide = extendPose(seated, { arms: { flex: 0, abduct: 86, elbow: 3, pronate: 0, fingers: 4 } });
const twistLeft: Pose = { lumbar: { twist: 10 }, thoracic: { twist: 40 }, neck: { twist: 22 } };

export const spineTwist: Clip = {
  id: 'spine-twist',
  base: seatedArmsWide,
  camera: { azimuth: 14, elevation: 13 },
  keyframes: [
    { ...twistLeft, holdSec: 0.6, transitionSec: 2.6 },
    { ...mirrorPose(seatedArmsWide, twistLeft), holdSec: 0.6, transitionSec: 2.6 },
  ],
};
