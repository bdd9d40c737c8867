export const LIMITS = {
  penetrationMm: 20,
  floatingMm: 5,
  contactGapMm: 5,
  driftMm: 2,
  jointExcessDegrees: 1,
  correctionDegrees: 20,
  /** Second difference of bone positions, per frame squared. */
  accelerationMm: 15,
  seamMm: 6,
  /** Depth to which two body parts intersect. */
  overlapMm: 20,
  /** Distance of the centre of mass outside the base of support during a hold. */
  imbalanceMm: 10,
  /** Largest absolute normalised device coordinate; 1 is the image edge. */
  frameExtent: 0.95,
};
export type CheckName = keyof typeof LIMITS;

export interface Measurement {
  name: CheckName;
  value: number;
  location: string;
}

export function formatTime(time: number): string {
  return `${time.toFixed(2)} s`;
}

/** Returns the largest measurement of each check. */
export function findWorstMeasurements(measurements: Iterable<Measurement>): Measurement[] {
  const worst = new Map<CheckName, Measurement>();
  for (const measurement of measurements) {
    const previous = worst.get(measurement.name);
    if (!previous || measurement.value > previous.value) worst.set(measurement.name, measurement);
  }
  return [...worst.values()];
}

/** The negated comparison also reports NaN. */
export function findFailures(measurements: Iterable<Measurement>): Measurement[] {
  return findWorstMeasurements(measurements).filter(({ name, value }) => !(value <= LIMITS[name]));
}
