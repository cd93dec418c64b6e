const STEPS_PER_DEGREE = 1_000;

/** Rounds a latitude or longitude to a grid of about 100 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}
