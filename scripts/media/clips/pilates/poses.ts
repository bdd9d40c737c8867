/** Start positions that several Pilates and reformer-inspired clips share. */
import { extendPose } from '../../rig/channels';
import { prone, quadruped, seated, supine } from '../basePoses';

/** Supine, with the knees over the hips and the shins level. */
export const tabletop = extendPose(supine, {
  pelvis: { pitch: -93 },
  lumbar: { flex: 3 },
  neck: { flex: 8 },
  legs: { flex: 87, knee: 90, ankle: -42, toes: -8 },
  contacts: ['head', 'upperBack', 'pelvis', 'palms'],
});

export const legsVertical = extendPose(tabletop, {
  legs: { flex: 85, abduct: -3, rotate: 8, knee: 0, ankle: -52, toes: -12 },
});

/** Tabletop, with the head and shoulder blades lifted and the arms hovering. */
export const supineCurl = extendPose(tabletop, {
  pelvis: { pitch: -100 },
  lumbar: { flex: 12 },
  thoracic: { flex: 40 },
  neck: { flex: 24 },
  arms: { flex: 42, abduct: 12, fingers: 4, protract: 0 },
  legs: { flex: 82 },
  contacts: ['pelvis', 'midBack'],
});

/** Upright, with straight legs and the arms forward at shoulder height. */
export const longSit = extendPose(seated, {
  pelvis: { pitch: -2 },
  lumbar: { flex: 2 },
  arms: { flex: 88, abduct: 2, elbow: 3, fingers: 4 },
  legs: { flex: 85, ankle: 10 },
});

/** Upright, with bent knees and flat feet. */
export const hookSit = extendPose(longSit, {
  pelvis: { pitch: -8 },
  lumbar: { flex: 6 },
  thoracic: { flex: 2 },
  legs: { flex: 120, abduct: 0, knee: 82, ankle: -46 },
  contacts: ['pelvis', 'soles'],
});

/** Upright, with open knees and the soles together. */
export const diamondSit = extendPose(longSit, {
  pelvis: { pitch: -3 },
  legs: { flex: 104, abduct: 44, rotate: 60, knee: 102, ankle: -22, invert: 19 },
  contacts: ['pelvis', 'footEdges'],
});

export const proneLegsTogether = extendPose(prone, {
  pelvis: { pitch: 86 },
  arms: { fingers: 4 },
  legs: { abduct: -2, ankle: -62, toes: -5 },
});

export const plank = extendPose(quadruped, {
  pelvis: { pitch: 73 },
  thoracic: { flex: 2 },
  neck: { flex: -4 },
  arms: { flex: 76, abduct: 3, rotate: -15, pronate: 80 },
  legs: { flex: 2, abduct: -1, knee: 0, ankle: 4, toes: 66 },
  contacts: ['palms', 'toes'],
});
