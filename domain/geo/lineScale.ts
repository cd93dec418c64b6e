import { clampNumber } from "../numbers";
import type { Span } from "../schemas/leg";
import type { LegLine } from "./legLine";
import { findIntervalIndex, type TripLine } from "./tripLine";

/** Maps a km on a line to a quantity, such as minutes, accumulated from the line's start. */
export type LineScale = (km: number) => number;

/** `measureSpans` returns the quantity of each span of one leg, which accrues evenly along it. */
export function createLineScale(
  line: TripLine,
  measureSpans: (spans: readonly Span[], legIndex: number) => number[],
): LineScale {
  const amounts = line.legs.flatMap((leg, legIndex) => measureSpans(leg.path.spans, legIndex));
  const boundaries = [0];
  const totals = [0];
  line.spans.forEach(({ endKm }, index) => {
    boundaries.push(endKm);
    totals.push(totals[index] + amounts[index]);
  });
  return (km) => {
    if (amounts.length === 0) return 0;
    const index = findIntervalIndex(boundaries, km);
    const spanKm = boundaries[index + 1] - boundaries[index];
    const fraction = spanKm > 0 ? clampNumber((km - boundaries[index]) / spanKm, 0, 1) : 1;
    return totals[index] + amounts[index] * fraction;
  };
}

/** True for a straight line that stands in for a road. */
export function isEstimatedLeg(leg: LegLine): boolean {
  return leg.path.spans[0]?.kind === "estimate";
}

/** The indexes of the legs that the range overlaps by more than `marginKm`. */
export function listLegIndexes(line: TripLine, startKm: number, endKm: number, marginKm = 0) {
  const firstIndex = findIntervalIndex(line.stopKms, startKm + marginKm);
  const legIndexes = [firstIndex];
  for (let index = firstIndex + 1; index < line.legs.length; index++) {
    if (line.stopKms[index] >= endKm - marginKm) break;
    legIndexes.push(index);
  }
  return legIndexes;
}
