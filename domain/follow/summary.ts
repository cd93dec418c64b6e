import { getOutletName } from "../fuel/outlets";
import { getDrivingKm } from "../geo/legLine";
import type { TripLine } from "../geo/tripLine";
import { computeDurationMin } from "../routing/travelCosts";
import { MS_PER_MINUTE } from "../schedule/calendar";
import { computeSunTimes, type SunTimes } from "../schedule/sun";
import { findTimeZone } from "../schedule/timeZones";
import { getZonedDate } from "../schedule/zonedTime";
import type { LatLng, VehicleClass } from "../schemas/common";
import type { Progress } from "../schemas/followSession";
import type { ItineraryStop } from "../schemas/itinerary";
import type { Span } from "../schemas/leg";
import type { FollowRoute } from "./followRoute";
import { getNextStopIndex } from "./progress";

/** Within this distance the traveller is at a pump, and the next fuel is the one after it. */
const AT_PUMP_KM = 0.1;

export type NextFuel =
  { status: "unknown" | "none" } | { status: "ahead"; name: string; distanceKm: number };

export interface FollowSummary {
  nextStop: ItineraryStop;
  nextStopKm: number;
  arrivalAt: number;
  /** An estimated leg lies between the traveller and the next stop. */
  isEstimate: boolean;
  remainingKm: number;
  isRemainingEstimate: boolean;
  nextFuel: NextFuel;
}

function hasEstimateBetween(line: TripLine, fromKm: number, toKm: number): boolean {
  return line.spans.some(
    ({ kind, startKm, endKm }) => kind === "estimate" && endKm > fromKm && startKm < toKm,
  );
}

/** Only the ratios between the spans of a leg matter, so one road class stands for all. */
function computeSpanWeight(vehicleClass: VehicleClass, { kind, km }: Span): number {
  if (kind === "ferry") return computeDurationMin(vehicleClass, "ferry", "unknown", km);
  if (kind === "off_road") return computeDurationMin(vehicleClass, "track", "unknown", km);
  return computeDurationMin(vehicleClass, "primary", kind === "estimate" ? "unknown" : kind, km);
}

/** The part of the leg's duration that lies beyond `km`, weighted by surface. */
function computeRemainingMin({ trip, line }: FollowRoute, legIndex: number, km: number): number {
  let startKm = line.stopKms[legIndex];
  let totalWeight = 0;
  let remainingWeight = 0;
  for (const span of line.legs[legIndex].path.spans) {
    const weight = computeSpanWeight(trip.vehicleClass, span);
    const endKm = startKm + getDrivingKm(span);
    totalWeight += weight;
    if (km <= startKm) remainingWeight += weight;
    else if (km < endKm) remainingWeight += (weight * (endKm - km)) / span.km;
    startKm = endKm;
  }
  const durationMin = trip.stops[legIndex + 1].leg?.durationMin ?? 0;
  return totalWeight > 0 ? (durationMin * remainingWeight) / totalWeight : 0;
}

function findNextFuel({ fuelStops, line }: FollowRoute, { km, offsetKm }: Progress): NextFuel {
  if (!fuelStops) return { status: "unknown" };
  const fuelStop = fuelStops.find((candidate) => candidate.km > km + AT_PUMP_KM);
  if (hasEstimateBetween(line, km, fuelStop?.km ?? line.lengthKm)) return { status: "unknown" };
  if (!fuelStop) return { status: "none" };
  return {
    status: "ahead",
    name: getOutletName(fuelStop.place),
    distanceKm: fuelStop.km - km + fuelStop.detourKm + offsetKm,
  };
}

/** The arrival time counts from `now`, not from the last fix. The trip must not be complete. */
export function summarizeProgress(
  route: FollowRoute,
  progress: Progress,
  now: number,
): FollowSummary {
  const { trip, line } = route;
  const { km, offsetKm } = progress;
  const nextStopIndex = getNextStopIndex(progress);
  let remainingMin = computeDurationMin(trip.vehicleClass, "primary", "unknown", offsetKm);
  for (let legIndex = progress.legIndex; legIndex < nextStopIndex; legIndex++) {
    remainingMin += computeRemainingMin(route, legIndex, km);
  }
  return {
    nextStop: trip.stops[nextStopIndex],
    nextStopKm: line.stopKms[nextStopIndex] - km + offsetKm,
    arrivalAt: now + Math.round(remainingMin) * MS_PER_MINUTE,
    isEstimate: hasEstimateBetween(line, km, line.stopKms[nextStopIndex]),
    remainingKm: line.lengthKm - km + offsetKm,
    isRemainingEstimate: hasEstimateBetween(line, km, line.lengthKm),
    nextFuel: findNextFuel(route, progress),
  };
}

/** Sunrise and sunset at `point`, on the local date of `now`. */
export function computeSunTimesAt(point: LatLng, now: number): SunTimes | null {
  return computeSunTimes(getZonedDate(now, findTimeZone(point)), point);
}

/** 0 before sunrise and after sunset. */
export function computeDaylightLeftMin(point: LatLng, now: number): number {
  const sun = computeSunTimesAt(point, now);
  return sun && now >= sun.sunriseAt ? Math.max(0, sun.sunsetAt - now) / MS_PER_MINUTE : 0;
}
