import type { LatLng } from "../schemas/common";
import type { LegPath, SpanKind } from "../schemas/leg";
import type { Bounds } from "./bounds";
import { getDrivingKm, getLegLine, type LegLine } from "./legLine";
import { computeBearing } from "./sphere";

export interface TripSpan {
  kind: SpanKind;
  legIndex: number;
  startKm: number;
  endKm: number;
}

/** A trip's legs, measured in driving km from the first stop. */
export interface TripLine {
  legs: LegLine[];
  /** `stopKms[index]` is where stop `index` lies and leg `index` starts. */
  stopKms: number[];
  spans: TripSpan[];
  lengthKm: number;
  /** Null when the trip has no legs. */
  bounds: Bounds | null;
}

export function buildTripLine(geometry: readonly LegPath[]): TripLine {
  const legs = geometry.map(getLegLine);
  const stopKms = [0];
  const spans: TripSpan[] = [];
  legs.forEach((leg, legIndex) => {
    let startKm = stopKms[legIndex];
    for (const span of leg.path.spans) {
      const endKm = startKm + getDrivingKm(span);
      spans.push({ kind: span.kind, legIndex, startKm, endKm });
      startKm = endKm;
    }
    stopKms.push(stopKms[legIndex] + leg.lengthKm);
  });
  return { legs, stopKms, spans, lengthKm: stopKms[legs.length], bounds: mergeLegBounds(legs) };
}

function mergeLegBounds(legs: readonly LegLine[]): Bounds | null {
  if (legs.length === 0) return null;
  return {
    west: Math.min(...legs.map((leg) => leg.bounds.west)),
    south: Math.min(...legs.map((leg) => leg.bounds.south)),
    east: Math.max(...legs.map((leg) => leg.bounds.east)),
    north: Math.max(...legs.map((leg) => leg.bounds.north)),
  };
}

/** The index of the interval of ascending `boundaries` that holds `value`, clamped to the ends. */
export function findIntervalIndex(boundaries: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = boundaries.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (boundaries[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The point at `km` along `line`, clamped to its ends. `line` must have at least one leg. */
export function getPointAtKm(line: TripLine, km: number): LatLng {
  const legIndex = findIntervalIndex(line.stopKms, km);
  const { lats, lngs, kms } = line.legs[legIndex];
  const legKm = km - line.stopKms[legIndex];
  const index = findIntervalIndex(kms, legKm);
  const nextIndex = Math.min(index + 1, kms.length - 1);
  const segmentKm = kms[nextIndex] - kms[index];
  const fraction = segmentKm > 0 ? Math.min(1, Math.max(0, (legKm - kms[index]) / segmentKm)) : 0;
  return {
    lat: lats[index] + (lats[nextIndex] - lats[index]) * fraction,
    lng: lngs[index] + (lngs[nextIndex] - lngs[index]) * fraction,
  };
}

const BEARING_SAMPLE_KM = 0.1;

/** The direction of travel at `km`, in degrees clockwise from north. */
export function getBearingAtKm(line: TripLine, km: number): number {
  return computeBearing(
    getPointAtKm(line, km - BEARING_SAMPLE_KM),
    getPointAtKm(line, km + BEARING_SAMPLE_KM),
  );
}
