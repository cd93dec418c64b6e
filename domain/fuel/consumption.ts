import { createLineScale, type LineScale } from "../geo/lineScale";
import type { TripLine } from "../geo/tripLine";
import type { SpanKind } from "../schemas/leg";
import type { Vehicle } from "../schemas/vehicle";

// docs/trip-check.md gives the source of each figure.

/** Consumption relative to a sealed road. An unknown surface counts as gravel. */
export const SURFACE_FACTORS: Record<SpanKind, number> = {
  sealed: 1,
  gravel: 1.25,
  unknown: 1.25,
  estimate: 1.25,
  "4wd_only": 1.67,
  off_road: 1.67,
  ferry: 0,
};
export const TOWING_FACTOR = 1.6;
/** The reserve is this share of the fuel used, and at least `MIN_RESERVE_KM` of sealed road. */
const RESERVE_RATIO = 0.15;
const MIN_RESERVE_KM = 50;

type FuelProfile = Pick<Vehicle, "tankLitres" | "extraLitres" | "litresPer100Km" | "isTowing">;

export function getCapacityLitres(vehicle: FuelProfile): number {
  return vehicle.tankLitres + vehicle.extraLitres;
}

function getLitresPerSealedKm(vehicle: FuelProfile): number {
  return (vehicle.litresPer100Km / 100) * (vehicle.isTowing ? TOWING_FACTOR : 1);
}

/** `sealedEquivalentKm` is a distance weighted by `SURFACE_FACTORS`. Includes the reserve. */
export function computeRequiredLitres(vehicle: FuelProfile, sealedEquivalentKm: number): number {
  const reserveKm = Math.max(MIN_RESERVE_KM, sealedEquivalentKm * RESERVE_RATIO);
  return (sealedEquivalentKm + reserveKm) * getLitresPerSealedKm(vehicle);
}

/** Whole litres to add. 0 when the vehicle covers the distance with its reserve intact. */
export function computeShortfallLitres(vehicle: FuelProfile, sealedEquivalentKm: number): number {
  const requiredLitres = computeRequiredLitres(vehicle, sealedEquivalentKm);
  return Math.max(0, Math.ceil(requiredLitres - getCapacityLitres(vehicle)));
}

/** The inverse of `computeRequiredLitres`, on roads whose mean factor is `surfaceFactor`. */
export function computeSafeRangeKm(vehicle: FuelProfile, surfaceFactor: number): number {
  const rangeKm = getCapacityLitres(vehicle) / getLitresPerSealedKm(vehicle);
  const safeRangeKm = Math.min(rangeKm - MIN_RESERVE_KM, rangeKm / (1 + RESERVE_RATIO));
  return Math.floor(Math.max(0, safeRangeKm) / surfaceFactor);
}

export function createSealedEquivalentScale(line: TripLine): LineScale {
  return createLineScale(line, (spans) => spans.map(({ kind, km }) => km * SURFACE_FACTORS[kind]));
}
