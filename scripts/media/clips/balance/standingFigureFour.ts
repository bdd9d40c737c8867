import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. The right foot projects past the thigh, which distinguishes the clip from `tree`. */
export const standingFigureFour: Clip = {
  id: 'standing-figure-four',
  base: {
    pelvis: { pitch: 38 },
    lumbar: { flex: 2 },
    thoracic: { flex: -6 },
    neck: { flex: -20 },
    arms: { flex: 42, abduct: 17, rotate: -60, elbow: 120, pronate: 35, wrist: 58, deviate: 9 },
    leftLeg: { flex: 92, abduct: -11, knee: 88, ankle: 31, invert: -6 },
    rightLeg: { flex: 126, abduct: 25, rotate: 68, knee: 137, ankle: 24 },
    contacts: ['leftSole'],
    selfContacts: [
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
      [
        { bone: ['right', 'shin'], offset: [-0.031, -0.28, 0] },
        { bone: ['left', 'thigh'], offset: [0, -0.285, 0.066] },
      ],
    ],
  },
  camera: { azimuth: 38, elevation: 11 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 35 },
      neck: { flex: -18 },
      leftLeg: { flex: 87, knee: 81, ankle: 29 },
      rightLeg: { flex: 120 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
