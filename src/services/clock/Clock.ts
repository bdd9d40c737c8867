export interface Clock {
  /** Returns the wall-clock time in epoch milliseconds. */
  getNow(): number;
  /** Returns milliseconds from an arbitrary origin. A change of the device's time does not affect it. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
