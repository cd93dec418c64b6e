import { findFuelGaps, type FuelGap } from "../fuel/fuelGaps";
import type { FuelStop } from "../fuel/fuelStops";
import { getOutletName } from "../fuel/outlets";
import { getPointAtKm, type TripLine } from "../geo/tripLine";
import type { LatLng } from "../schemas/common";
import type { ItineraryStop } from "../schemas/itinerary";
import type { FordPass } from "../search/alongLine";

/** A pump followed by at least this distance without one is a last-fuel point. */
const LAST_FUEL_GAP_KM = 150;
/** The road can be this many times as long as its estimate. */
const ESTIMATE_ERROR_FACTOR = 2;
/** A pump this close to the start of a flagged segment is that segment's last fuel. */
const SAME_TOWN_KM = 5;
/** Fords this close to the previous one share its warning. */
const FORD_GROUP_KM = 2;

interface WarningRange {
  /** The position of the hazard on the line. `endKm` exceeds `km` for a stretch of road. */
  km: number;
  endKm: number;
  point: LatLng;
}

export interface FuelWarning extends WarningRange {
  kind: "last_fuel";
  /** Null when the trip starts with no fuel nearby. */
  name: string | null;
  /** Null when the fuel stops are unknown, or the gap includes an estimated leg. */
  gap: {
    distanceKm: number;
    /** Null when the trip ends before any fuel. */
    nextFuelName: string | null;
  } | null;
}

export interface CrossingWarning extends WarningRange {
  kind: "river_crossing";
  /** Set for a curated segment, which does not record where its crossings are. */
  segmentEndLabel: string | null;
  fordCount: number;
}

export type RouteWarning = FuelWarning | CrossingWarning;

function createFuelWarning(
  line: TripLine,
  km: number,
  name: string | null,
  gap: FuelGap | null,
): FuelWarning {
  const warning = {
    kind: "last_fuel",
    km,
    endKm: km,
    point: getPointAtKm(line, km),
    name,
  } as const;
  if (!gap || gap.isEstimate) return { ...warning, gap: null };
  const distanceKm = gap.distanceKm - (km - gap.startKm);
  return { ...warning, gap: { distanceKm, nextFuelName: gap.to && getOutletName(gap.to.place) } };
}

function isLongGap({ distanceKm, isEstimate }: FuelGap): boolean {
  return distanceKm * (isEstimate ? ESTIMATE_ERROR_FACTOR : 1) >= LAST_FUEL_GAP_KM;
}

/** `fuelStops` is null when the place data is not on the device. */
export function listFuelWarnings(
  stops: readonly ItineraryStop[],
  line: TripLine,
  fuelStops: readonly FuelStop[] | null,
): FuelWarning[] {
  const gaps = fuelStops ? findFuelGaps(line, fuelStops) : [];
  const warnings = gaps
    .filter(isLongGap)
    .map((gap) =>
      createFuelWarning(line, gap.startKm, gap.from && getOutletName(gap.from.place), gap),
    );

  line.legs.forEach((_, legIndex) => {
    const km = line.stopKms[legIndex];
    if (!stops[legIndex + 1].guide?.lastFuel) return;
    const nearby = warnings.find((warning) => Math.abs(warning.km - km) <= SAME_TOWN_KM);
    if (nearby) {
      nearby.name ??= stops[legIndex].label;
    } else {
      const gap = gaps.find(({ endKm }) => endKm > km + SAME_TOWN_KM) ?? null;
      warnings.push(createFuelWarning(line, km, stops[legIndex].label, gap));
    }
  });
  return warnings;
}

export function listCrossingWarnings(
  stops: readonly ItineraryStop[],
  line: TripLine,
  fords: readonly FordPass[],
): CrossingWarning[] {
  const warnings: CrossingWarning[] = [];
  for (const { km, point } of fords) {
    const group: CrossingWarning | undefined = warnings[warnings.length - 1];
    if (group && km - group.endKm <= FORD_GROUP_KM) {
      group.endKm = km;
      group.fordCount++;
    } else {
      warnings.push({
        kind: "river_crossing",
        km,
        endKm: km,
        point,
        segmentEndLabel: null,
        fordCount: 1,
      });
    }
  }

  line.legs.forEach((_, legIndex) => {
    const { guide, label } = stops[legIndex + 1];
    if (!guide?.riverCrossing) return;
    const km = line.stopKms[legIndex];
    warnings.push({
      kind: "river_crossing",
      km,
      endKm: line.stopKms[legIndex + 1],
      point: getPointAtKm(line, km),
      segmentEndLabel: label,
      fordCount: 0,
    });
  });
  return warnings;
}
