import { findFuelGaps, type FuelGap } from "../fuel/fuelGaps";
import { findFuelStops, findLegFuelStops, type FuelStop } from "../fuel/fuelStops";
import type { LegLine } from "../geo/legLine";
import { buildTripLine, type TripLine } from "../geo/tripLine";
import { buildSchedule } from "../schedule/buildSchedule";
import type { DownloadState } from "../schemas/download";
import type { Itinerary } from "../schemas/itinerary";
import type { Vehicle } from "../schemas/vehicle";
import { findFordsAlongLine } from "../search/alongLine";
import { checkAccess } from "./checkAccess";
import { checkDaylight } from "./checkDaylight";
import { checkFuelOutlets } from "./checkFuelOutlets";
import { checkFuelRange } from "./checkFuelRange";
import { checkOffline } from "./checkOffline";
import { checkRoads } from "./checkRoads";
import { checkWater, findLegTowns } from "./checkWater";
import { findLegOverlaps, findSegmentUses } from "./curatedOverlap";
import { rankGaps } from "./describeFuel";
import { SEVERITIES, type CheckCatalog, type Finding } from "./findings";

export interface TripCheckInput extends CheckCatalog {
  trip: Itinerary;
  vehicle: Vehicle | null;
  downloadState: DownloadState;
  /** A calendar date. */
  today: string;
}

export interface LegTag extends Pick<Finding, "topic" | "severity"> {
  label: string;
}

export interface TripCheck {
  line: TripLine;
  /** Most urgent first. Never empty. */
  findings: Finding[];
  fuelStops: FuelStop[];
  /** The gap on real roads that uses the most fuel. */
  worstGap: FuelGap | null;
  /** Keyed by the id of the stop that the leg arrives at. */
  tagsByStopId: ReadonlyMap<string, LegTag[]>;
}

function collectTags(trip: Itinerary, findings: readonly Finding[]): Map<string, LegTag[]> {
  const tagsByStopId = new Map<string, LegTag[]>();
  for (const { tag, topic, severity } of findings) {
    tag?.legIndexes.forEach((legIndex) => {
      const stopId = trip.stops[legIndex + 1].id;
      const tags = tagsByStopId.get(stopId) ?? [];
      if (tags.some(({ label }) => label === tag.label)) return;
      tagsByStopId.set(stopId, [...tags, { label: tag.label, topic, severity }]);
    });
  }
  return tagsByStopId;
}

/** Fills the caches of one leg, so that a caller can spread the work of `checkTrip` over time. */
export function prepareLeg(leg: LegLine, input: TripCheckInput): void {
  const { placeIndex, roadGraph, curatedRoutes, vehicle } = input;
  if (curatedRoutes) findLegOverlaps(leg, curatedRoutes);
  if (!placeIndex) return;
  findLegFuelStops(leg, placeIndex, roadGraph, vehicle?.fuelType ?? null);
  findLegTowns(leg, placeIndex);
  findFordsAlongLine(placeIndex, buildTripLine([leg.path]));
}

/** Returns null for a trip without a leg. An older route must go through `rebuildIfNeeded` first. */
export function checkTrip(input: TripCheckInput): TripCheck | null {
  const { trip, vehicle, placeIndex, roadGraph, curatedRoutes } = input;
  if (trip.stops.length < 2 || !trip.geometry) return null;
  const line = buildTripLine(trip.geometry);
  const context = { ...input, line, schedule: buildSchedule(trip, input.today) };
  const fuelType = vehicle?.fuelType ?? null;
  const fuelStops = placeIndex ? findFuelStops(placeIndex, line, roadGraph, fuelType) : [];
  const gaps = findFuelGaps(line, fuelStops);
  const segmentUses = findSegmentUses(line, curatedRoutes ?? []);

  const unsortedFindings = [
    checkFuelRange(context, gaps),
    ...checkFuelOutlets(context, fuelStops, gaps),
    ...checkDaylight(context),
    checkWater(context),
    ...checkRoads(context, segmentUses),
    ...checkAccess(context, segmentUses),
    checkOffline(input.downloadState),
  ];
  const findings = SEVERITIES.flatMap((severity) =>
    unsortedFindings.filter((finding) => finding.severity === severity),
  );
  const worstGap = placeIndex ? (rankGaps(gaps)[0] ?? null) : null;
  return { line, findings, fuelStops, worstGap, tagsByStopId: collectTags(trip, findings) };
}
