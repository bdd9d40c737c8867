import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { tabletop } from '../pilates/poses';

const kneesOpen = extendPose(tabletop, {
  legs: { flex: 104, abduct: 28, rotate: 28, knee: 112, ankle: 12, toes: 0 },
  selfContacts: [['leftInnerHeel', 'rightInnerHeel']],
});
const halfPressed: Pose = { legs: { flex: 82, abduct: 18, rotate: 34, knee: 72, ankle: 10 } };
const pressed: Pose = { legs: { flex: 48, abduct: -4, rotate: 32, knee: 0 } };

export const frogPress: Clip = {
  id: 'frog-press',
  base: kneesOpen,
  camera: { azimuth: 62, elevation: 34 },
  keyframes: [
    { breath: 'inhaled', holdSec: 0.3, transitionSec: 0.8 },
    { ...halfPressed, transitionSec: 0.9 },
    { ...pressed, breath: 'exhaled', holdSec: 0.5, transitionSec: 0.9 },
    { ...halfPressed, transitionSec: 0.9 },
  ],
};
