import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

type Tap = Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'>;

// Shared by all controls, because the first tap can replace the screen and put another control under the second.
let lastAcceptedTap: Tap | null = null;

/** Returns false for the second tap of a double tap. A press by keyboard or screen reader has no `timestamp`. */
export function acceptTap({ timestamp, pageX = 0, pageY = 0 }: Partial<Tap> = {}): boolean {
  if (timestamp === undefined) return true;
  const tap = { timestamp, pageX, pageY };
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const intervalMs = Math.abs(secondTap.timestamp - firstTap.timestamp);
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY);
  return intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}
