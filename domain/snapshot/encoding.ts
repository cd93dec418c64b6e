/** A snapshot stores coordinates as integers of this many units per degree (about 1 m each). */
export const UNITS_PER_DEGREE = 100_000;

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** Once concatenated, `lists[index]` runs from `offsets[index]` to `offsets[index + 1]`. */
export function computeOffsets(lists: readonly ArrayLike<unknown>[]): Uint32Array {
  const offsets = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => (offsets[index + 1] = offsets[index] + list.length));
  return offsets;
}
