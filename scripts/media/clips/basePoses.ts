/** Starting positions. Angles are approximate; the solver adjusts them until the contacts hold. */
import { extendPose } from '../rig/channels';
import type { Pose } from '../rig/format';

export const standing: Pose = { arms: { abduct: 9, elbow: 8, fingers: 12 }, legs: { rotate: 4 }, contacts: ['soles'] };

export const standingHandsOnHips = extendPose(standing, {
  arms: { flex: -36, abduct: 30, rotate: -31, elbow: 96, pronate: -25, wrist: 31, deviate: 2, fingers: 14 },
  selfContacts: [
    ['leftPalm', 'leftOuterHip'],
    ['rightPalm', 'rightOuterHip'],
  ],
});

export const supine: Pose = {
  pelvis: { pitch: -90 },
  arms: { flex: -6, abduct: 11, pronate: 90, protract: -8 },
  legs: { flex: -4, abduct: -2, ankle: -30 },
  contacts: ['head', 'upperBack', 'pelvis', 'heels', 'palms'],
};

export const supineKneesBent = extendPose(supine, {
  legs: { flex: 52, abduct: 0, knee: 114, ankle: -28 },
  contacts: ['head', 'upperBack', 'pelvis', 'soles', 'palms'],
});

export const prone: Pose = {
  pelvis: { pitch: 88 },
  arms: { flex: 8, abduct: 12, pronate: -80 },
  legs: { flex: 2, knee: 3, ankle: -60 },
  contacts: ['chest', 'pelvis', 'knees', 'insteps'],
};

export const quadruped: Pose = {
  pelvis: { pitch: 80 },
  arms: { flex: 82, pronate: 90, wrist: 84 },
  legs: { flex: 80, knee: 90, ankle: -60 },
  contacts: ['palms', 'knees', 'insteps'],
};

/** Lying on the right side, with the head on the extended lower arm and the knees bent. */
export const sideLying: Pose = {
  pelvis: { pitch: 86, turn: 90 },
  thoracic: { bend: -3 },
  neck: { bend: -18, twist: 8 },
  rightArm: { flex: 174, abduct: 0, pronate: 5, fingers: 14, shrug: 8 },
  leftArm: { flex: -32, abduct: 20, rotate: -30, elbow: 86, pronate: 10, wrist: 28, fingers: 14 },
  legs: { flex: 52, knee: 98, ankle: -22 },
  leftLeg: { flex: 46, abduct: -9, rotate: 0, knee: 92 },
  contacts: ['rightHip', 'rightShoulder', 'rightKnee', 'rightFootEdge', 'rightHand'],
  selfContacts: [
    ['rightEar', 'rightUpperArm'],
    ['leftPalm', 'leftOuterHip'],
    ['leftInnerHeel', 'rightInnerHeel'],
  ],
};

export const seated: Pose = {
  arms: { flex: 15, abduct: 8, elbow: 40, pronate: 80 },
  legs: { flex: 87, abduct: -2 },
  contacts: ['pelvis', 'heels'],
};

export const kneeling = extendPose(standing, {
  legs: { rotate: 0, knee: 90, ankle: -60 },
  contacts: ['knees', 'insteps'],
});
