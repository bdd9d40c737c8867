/** The coach's portraits: a pose and a face for each expression, and a camera for each crop. */
import { standing } from './basePoses';
import type { Expression } from '../render/facePainting';
import type { Viewpoint } from '../render/framing';
import { extendPose } from '../rig/channels';
import type { Pose } from '../rig/format';

interface Portrait {
  face: Expression;
  posture: Pose;
  /** Only the bust shows the gesture; the head crop would cut through the hands. */
  gesture: Pose;
}

export const PORTRAIT_BASE = extendPose(standing, { arms: { shrug: 3.5, abduct: 4 } });

export const PORTRAITS: Record<string, Portrait> = {
  welcoming: {
    face: { eyes: 'open', mouth: 'smile', browLifts: [1, 1] },
    posture: { thoracic: { bend: 2, twist: -6 }, neck: { bend: -8, twist: 2 } },
    gesture: {
      rightArm: { flex: 38, abduct: 4, rotate: 6, elbow: 138, pronate: 80, wrist: 8, deviate: -12, fingers: 5 },
    },
  },
  suggesting: {
    face: { eyes: 'open', mouth: 'halfSmile', browLifts: [2, 5], gaze: -1.5 },
    posture: { thoracic: { bend: -2, twist: 4 }, neck: { bend: 9, twist: 6 } },
    gesture: { leftArm: { flex: 24, abduct: -14, rotate: -12, elbow: 134, pronate: -12, wrist: 58, fingers: 10 } },
  },
  celebrating: {
    face: { eyes: 'smiling', mouth: 'laugh', browLifts: [3.5, 3.5] },
    posture: { thoracic: { flex: -4, bend: -3 }, neck: { flex: -5, bend: 9 } },
    gesture: {
      arms: { flex: 60, abduct: -4, rotate: 2, elbow: 130, pronate: 48, wrist: 30, deviate: -14, fingers: 2 },
    },
  },
  resting: {
    face: { eyes: 'closed', mouth: 'calm' },
    posture: { neck: { flex: 6, bend: -4 } },
    gesture: {
      arms: { flex: 24, abduct: 10, rotate: -48, elbow: 134, pronate: 10, wrist: 48, fingers: 0 },
      selfContacts: [
        ['leftPalm', 'rightPalm'],
        ['leftFingertips', 'rightFingertips'],
      ],
    },
  },
};

/** `size` is three pixels per point at the largest size at which the app shows the crop. */
export const PORTRAIT_CROPS: Record<'bust' | 'head', { size: number; viewpoint: Viewpoint }> = {
  bust: { size: 660, viewpoint: { position: [-0.08, 1.66, 2.3], target: [0, 1.485, 0] } },
  head: { size: 216, viewpoint: { position: [-0.06, 1.66, 1.3], target: [0, 1.59, 0] } },
};
