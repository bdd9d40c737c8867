import type { Clip, Pose } from '../../rig/format';
import { plank } from '../pilates/poses';

const pike: Pose = {
  pelvis: { pitch: 111 },
  lumbar: { flex: 14 },
  thoracic: { flex: 12 },
  neck: { flex: 10 },
  arms: { flex: 172, wrist: 50, deviate: 4 },
  legs: { flex: 68, ankle: -1, toes: 44 },
};
const rounded: Pose = {
  pelvis: { pitch: 64 },
  lumbar: { flex: 26 },
  thoracic: { flex: 28 },
  neck: { flex: 28 },
  arms: { flex: 128, wrist: 74, deviate: 3, protract: 10 },
  legs: { flex: 5, ankle: 2, toes: 60 },
};

export const upStretch: Clip = {
  id: 'up-stretch',
  base: plank,
  camera: { azimuth: 84, elevation: 10 },
  posterSec: 1.37,
  keyframes: [
    { ...pike, breath: 'exhaled', holdSec: 0.6, transitionSec: 1.4 },
    { ...rounded, transitionSec: 1.1 },
    { breath: 'inhaled', holdSec: 0.7, transitionSec: 1 },
    { ...rounded, transitionSec: 1.3 },
  ],
};
