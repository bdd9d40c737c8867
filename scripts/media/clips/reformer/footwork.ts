import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { tabletop } from '../pilates/poses';

const kneesIn = extendPose(tabletop, { legs: { flex: 108, abduct: -3, knee: 112, ankle: 16, toes: 0 } });
const pressed: Pose = { legs: { flex: 48, knee: 0 } };

export const footwork: Clip = {
  id: 'footwork',
  base: kneesIn,
  camera: { azimuth: 80, elevation: 13 },
  posterSec: 1.02,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.3, transitionSec: 1.6 },
    { ...pressed, breath: 'exhaled', holdSec: 0.5, transitionSec: 1.7 },
  ],
};
