export type CoachExpression = 'welcoming' | 'suggesting' | 'celebrating' | 'resting';
type CoachCrop = 'bust' | 'head';

const PORTRAITS: Record<CoachExpression, Record<CoachCrop, number>> = {
  welcoming: {
    bust: require('../../../assets/coach/welcoming-bust.webp'),
    head: require('../../../assets/coach/welcoming-head.webp'),
  },
  suggesting: {
    bust: require('../../../assets/coach/suggesting-bust.webp'),
    head: require('../../../assets/coach/suggesting-head.webp'),
  },
  celebrating: {
    bust: require('../../../assets/coach/celebrating-bust.webp'),
    head: require('../../../assets/coach/celebrating-head.webp'),
  },
  resting: {
    bust: require('../../../assets/coach/resting-bust.webp'),
    head: require('../../../assets/coach/resting-head.webp'),
  },
};

/** A square with a transparent background, composed for a circle: `bust` up to 220 points, `head` up to 72. */
export function getCoachPortrait(expression: CoachExpression, crop: CoachCrop): number {
  return PORTRAITS[expression][crop];
}
