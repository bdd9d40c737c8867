/** Paints the face. Path units are millimetres from the midpoint between the eyes, with +y down. */
import { Path2D, type SKRSContext2D as Context } from '@napi-rs/canvas';

export interface Expression {
  eyes: 'open' | 'halfClosed' | 'closed' | 'smiling';
  mouth: keyof typeof MOUTHS;
  /** Millimetres by which the left and the right brow rise. */
  browLifts?: [left: number, right: number];
  /** Millimetres by which the irises move to the character's left. */
  gaze?: number;
}
type Shape = [color: string, path: string];

const LASH_COLOR = '#38241F';
const EYE_OUTLINES = {
  open: 'M16.5 4 C19 -9.5 38 -11 45 0.5 C38 6.4 25 6 16.5 4Z',
  halfClosed: 'M16.5 4 C22 -1.5 38 -2.5 45 0.5 C38 6.4 25 6 16.5 4Z',
};
const LASHES: Record<Expression['eyes'], string> = {
  open: 'M15.8 4.4 C17 -11 36 -13 44.5 -3 Q47.5 -2.2 50 -4.2 Q48.6 1 44.5 1.5 C37 -8.6 21 -8.4 15.8 4.4Z',
  halfClosed: 'M15.8 4.4 C21 -3.5 36 -4.5 44.5 -2 Q47.5 -1.6 50 -3 Q48.6 1 44.5 1.5 C37 -1 22 -0.4 15.8 4.4Z',
  closed: 'M16 2.4 C24 7.4 36 6.6 44.5 0.4 Q47.5 0.4 49.6 -1 Q48.4 3 45.4 3.4 C37 10.8 23 10 16 2.4Z',
  smiling: 'M16.4 4 C19 -9 37 -10.4 44.8 -0.6 Q47.5 0 50 -1.6 Q48.4 3 44.2 3.2 C37 -5.6 22 -4.8 16.4 4Z',
};
const MOUTHS = {
  calm: [
    ['#CB7A75', 'M-19 53 Q-9 53.5 -4 51.8 Q0 53.4 4 51.8 Q9 53.5 19 53 C11 66.5 -11 66.5 -19 53Z'],
    ['#984F4E', 'M-20.5 52 Q0 60.5 20.5 52 Q0 63.4 -20.5 52Z'],
  ],
  halfSmile: [
    ['#CB7A75', 'M-21 48.6 Q-10 52.6 -4.5 51.2 Q-0.5 53 3.5 51.8 Q9 53.5 18.5 52.4 C10 67 -13 66 -21 48.6Z'],
    ['#984F4E', 'M-23 46.6 Q-4 62 20 51.4 Q-5 65.4 -23 46.6Z'],
  ],
  smile: [
    ['#CB7672', 'M-22.5 49.5 Q-11 51.5 -4.5 50 Q0 51.6 4.5 50 Q11 51.5 22.5 49.5 C15 72 -15 72 -22.5 49.5Z'],
    ['#8A4444', 'M-23.5 48.8 Q0 58.5 23.5 48.8 C12 65.4 -12 65.4 -23.5 48.8Z'],
    ['#FFF9F3', 'M-18 51.4 Q0 56.8 18 51.4 C12 62.4 -12 62.4 -18 51.4Z'],
  ],
  laugh: [
    ['#CB7672', 'M-24.5 47.5 Q-11 50 -4.5 48.6 Q0 50.2 4.5 48.6 Q11 50 24.5 47.5 C19 80 -19 80 -24.5 47.5Z'],
    ['#7A383B', 'M-24.5 47.4 Q0 56 24.5 47.4 C16 74.6 -16 74.6 -24.5 47.4Z'],
    ['#C96A6C', 'M-10 65 Q0 58.6 10 65 Q0 70.4 -10 65Z'],
    ['#FFF9F3', 'M-20 49.6 Q0 55 20 49.6 C15 61 -15 61 -20 49.6Z'],
  ],
} satisfies Record<string, Shape[]>;

function fillPath(context: Context, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function fillCircle(context: Context, color: Context['fillStyle'], x: number, y: number, radius: number): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function paintEyeball(context: Context, outline: string, irisX: number, sign: number): void {
  fillPath(context, '#FBF3EC', outline);
  context.save();
  context.clip(new Path2D(outline));
  fillCircle(context, '#64412D', irisX, -1, 8);
  fillCircle(context, '#2B1B18', irisX, -1.6, 5);
  fillCircle(context, '#FFFFFF', irisX - 2.7 * sign, -3, 1.7);
  context.restore();
  fillPath(context, '#C4876F90', 'M18 -6 Q30 -17.5 43 -8 Q30 -15.5 18 -6Z');
}

/** `sign` is 1 for the character's left half and -1 for the right half. */
function paintHalfFace(context: Context, { eyes, browLifts = [0, 0], gaze = 0 }: Expression, sign: number): void {
  context.save();
  context.scale(sign, 1);
  const blush = context.createRadialGradient(41, 27, 0, 41, 27, 21);
  blush.addColorStop(0, '#E2837A66');
  blush.addColorStop(1, '#E2837A00');
  fillCircle(context, blush, 41, 27, 21);
  if (eyes === 'open' || eyes === 'halfClosed') paintEyeball(context, EYE_OUTLINES[eyes], 30 + sign * gaze, sign);
  fillPath(context, LASH_COLOR, LASHES[eyes]);
  context.translate(0, -browLifts[sign > 0 ? 0 : 1]);
  fillPath(context, '#5E4034', 'M15.5 -20.6 Q36 -28.5 50 -16 Q35 -23 16 -17 Q14 -18.6 15.5 -20.6Z');
  context.restore();
}

export function paintFace(context: Context, expression: Expression): void {
  paintHalfFace(context, expression, 1);
  paintHalfFace(context, expression, -1);
  context.translate(0, -2);
  fillPath(context, '#C4876F', 'M-8.5 36 Q0 41 8.5 36 Q0 45.5 -8.5 36Z');
  for (const [color, path] of MOUTHS[expression.mouth]) fillPath(context, color, path);
}
