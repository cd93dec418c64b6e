import type { LinePass } from "../geo/lineIndex";
import { computeDistanceKm } from "../geo/sphere";
import { getPointAtKm, type TripLine } from "../geo/tripLine";
import { clampNumber } from "../numbers";
import type { LatLng } from "../schemas/common";
import type { RoadGraph } from "./roadGraph";
import { computeRoadDistanceKm } from "./routeLeg";
import { snapToRoad } from "./snapToRoad";

/** The drive from a line to a place beside it. */
export interface Detour {
  /** Where the drive leaves the line. */
  km: number;
  /** One way. */
  detourKm: number;
  /** False when `detourKm` is inferred from the straight distance. */
  isConfirmed: boolean;
}

/** A road can be twice as long as the straight line, as from Yulara to Kings Canyon. */
export const UNCONFIRMED_DETOUR_FACTOR = 2;
/** A place this close to the line fronts the road. */
const FRONTAGE_KM = 0.15;
/** Without a graph, a place this close is taken to be in the streets beside the road. */
const ROADSIDE_KM = 0.5;
/** The dataset has an access road for every place that is further than this from another road. */
const MAX_UNMAPPED_ACCESS_KM = 2;
const MIN_WINDOW_KM = 3;
const WINDOW_PER_OFFSET_KM = 2;

function isNearRoad(graph: RoadGraph, place: LatLng): boolean {
  const position = snapToRoad(graph, place);
  if (typeof position === "string") return false;
  return computeDistanceKm(position.point, place) <= MAX_UNMAPPED_ACCESS_KM;
}

export function estimateDetour({ km, offsetKm }: LinePass): Detour {
  return {
    km,
    detourKm: offsetKm * UNCONFIRMED_DETOUR_FACTOR,
    isConfirmed: offsetKm <= ROADSIDE_KM,
  };
}

/**
 * Routes to `place` from a point of the line before `pass` and from one after it. What the two
 * routes add to the line is the detour, and their difference locates the turn-off. Returns null
 * when no road reaches `place`, and an estimate when `graph` is null.
 */
export function measureDetour(
  graph: RoadGraph | null,
  line: TripLine,
  pass: LinePass,
  place: LatLng,
): Detour | null {
  const { km, offsetKm, legIndex } = pass;
  if (!graph || offsetKm <= FRONTAGE_KM) return estimateDetour(pass);
  if (offsetKm > MAX_UNMAPPED_ACCESS_KM && !isNearRoad(graph, place)) return null;

  const windowKm = MIN_WINDOW_KM + offsetKm * WINDOW_PER_OFFSET_KM;
  const beforeKm = Math.max(line.stopKms[legIndex], km - windowKm);
  const afterKm = Math.min(line.stopKms[legIndex + 1], km + windowKm);
  const inboundKm = computeRoadDistanceKm(graph, getPointAtKm(line, beforeKm), place);
  const outboundKm = computeRoadDistanceKm(graph, place, getPointAtKm(line, afterKm));
  if (inboundKm === null || outboundKm === null) return null;

  const turnOffKm = (beforeKm + afterKm + inboundKm - outboundKm) / 2;
  return {
    km: clampNumber(turnOffKm, beforeKm, afterKm),
    detourKm: Math.max(offsetKm, (inboundKm + outboundKm - (afterKm - beforeKm)) / 2),
    isConfirmed: true,
  };
}
