import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { seated } from '../basePoses';

const reversePlank = extendPose(seated, {
  pelvis: { pitch: -64 },
  thoracic: { flex: 4 },
  neck: { flex: 32 },
  arms: { flex: -60, abduct: 0, elbow: 0, pronate: 90, wrist: 86, fingers: 2, protract: -12 },
  legs: { flex: 4, ankle: -48, toes: -6 },
  contacts: ['palms', 'heels'],
});
const leftLegLifted: Pose = { leftLeg: { flex: 78 }, contacts: ['palms', 'rightHeel'] };
const rightLegLifted = mirrorPose(reversePlank, leftLegLifted);

export const legPullBack: Clip = {
  id: 'leg-pull-back',
  base: reversePlank,
  camera: { azimuth: 80, elevation: 11 },
  posterSec: 1.57,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.25, transitionSec: 1.2 },
    { ...leftLegLifted, breath: 'inhaled', holdSec: 0.25, transitionSec: 1.4 },
    { breath: 'exhaled', holdSec: 0.25, transitionSec: 1.2 },
    { ...rightLegLifted, breath: 'inhaled', holdSec: 0.25, transitionSec: 1.4 },
  ],
};
