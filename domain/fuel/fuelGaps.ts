import { isEstimatedLeg, listLegIndexes } from "../geo/lineScale";
import type { TripLine } from "../geo/tripLine";
import { createSealedEquivalentScale, SURFACE_FACTORS } from "./consumption";
import type { FuelStop } from "./fuelStops";

export interface FuelGap {
  /** Null at the start of the line, where the tank is taken to be full. */
  from: FuelStop | null;
  /** Null at the end of the line. */
  to: FuelStop | null;
  startKm: number;
  endKm: number;
  /** Includes the detours to both outlets. */
  distanceKm: number;
  /** `distanceKm` weighted by the consumption on each surface. */
  sealedEquivalentKm: number;
  /** True when the gap includes an estimated leg, so neither its length nor its ends are known. */
  isEstimate: boolean;
}

type GapMeasure = (from: FuelStop | null, to: FuelStop | null) => FuelGap;

export function createGapMeasure(line: TripLine): GapMeasure {
  const toSealedEquivalentKm = createSealedEquivalentScale(line);
  const estimatedLegFlags = line.legs.map(isEstimatedLeg);
  const hasEstimatedLeg = estimatedLegFlags.includes(true);
  return (from, to) => {
    const startKm = from?.km ?? 0;
    const endKm = to?.km ?? line.lengthKm;
    // A detour longer than the drive from the start, or on to the end, would be skipped.
    const detourKm =
      Math.min(from?.detourKm ?? 0, startKm) + Math.min(to?.detourKm ?? 0, line.lengthKm - endKm);
    const lineKm = toSealedEquivalentKm(endKm) - toSealedEquivalentKm(startKm);
    return {
      from,
      to,
      startKm,
      endKm,
      distanceKm: endKm - startKm + detourKm,
      sealedEquivalentKm: lineKm + detourKm * SURFACE_FACTORS.unknown,
      isEstimate:
        hasEstimatedLeg &&
        listLegIndexes(line, startKm, endKm).some((legIndex) => estimatedLegFlags[legIndex]),
    };
  };
}

/** The stretches between the start, each of `fuelStops` (from `findFuelStops`) and the end. */
export function findFuelGaps(line: TripLine, fuelStops: readonly FuelStop[]): FuelGap[] {
  if (line.legs.length === 0) return [];
  const measureGap = createGapMeasure(line);
  return [...fuelStops, null].map((to, index) => measureGap(fuelStops[index - 1] ?? null, to));
}

/** Rounded to 0.1 km. Includes gaps that are estimates. */
export function computeLongestFuelGapKm(line: TripLine, fuelStops: readonly FuelStop[]): number {
  const gaps = findFuelGaps(line, fuelStops);
  return Math.round(gaps.reduce((max, gap) => Math.max(max, gap.distanceKm), 0) * 10) / 10;
}
