import { getDrivingKm } from "../geo/legLine";
import type { LinePass } from "../geo/lineIndex";
import { computeDistanceKm } from "../geo/sphere";
import type { TripLine } from "../geo/tripLine";
import type { LatLng } from "../schemas/common";
import type { Progress } from "../schemas/followSession";
import type { SpanKind } from "../schemas/leg";
import type { PositionFix } from "../schemas/position";
import { findNearestOnLeg, getTargetLegIndex, matchFix, ON_ROUTE_KM } from "./matchFix";

/** A less accurate fix is ignored. */
const MAX_ACCURACY_M = 100;
/** Off the route, progress moves to another leg only if that is this many times nearer. */
const LEG_CHANGE_RATIO = 4;
const ARRIVAL_KM = 0.2;
/** Driving this far against the line counts as heading the wrong way. */
const WRONG_WAY_KM = 1.5;
const MAX_REVERSAL_KM = 2;
/** The line of these spans is straight, and does not follow the real track. */
const UNMAPPED_SPAN_KINDS: SpanKind[] = ["estimate", "off_road", "ferry"];

/** The progress of a traveller at the stop `stopIndex`, before any fix. */
export function createProgress(line: TripLine, stopIndex = 0): Progress {
  const km = line.stopKms[stopIndex];
  return {
    fix: null,
    legIndex: Math.max(0, Math.min(stopIndex, line.legs.length - 1)),
    km,
    offsetKm: 0,
    furthestKm: km,
    rejoinPoint: null,
    completedStopIndex: stopIndex,
    isNextStopNew: false,
    hasDrivenEarlierLeg: stopIndex > 0,
  };
}

/** Equals the number of stops once the last one is completed. */
export function getNextStopIndex(progress: Progress): number {
  return getTargetLegIndex(progress) + 1;
}

export function isTripComplete(line: TripLine, progress: Progress): boolean {
  return progress.completedStopIndex >= line.legs.length;
}

export function isHeadingWrongWay(progress: Progress): boolean {
  return progress.rejoinPoint === null && progress.furthestKm - progress.km >= WRONG_WAY_KM;
}

export function isFixAccurate(fix: PositionFix): boolean {
  return fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

export function skipNextStop(progress: Progress): Progress {
  return {
    ...progress,
    completedStopIndex: getNextStopIndex(progress),
    isNextStopNew: false,
    hasDrivenEarlierLeg: true,
  };
}

/** The length of the unmapped span at `pass`, or 0 on a mapped road. */
function getUnmappedKm(line: TripLine, pass: LinePass): number {
  let startKm = line.stopKms[pass.legIndex];
  for (const span of line.legs[pass.legIndex].path.spans) {
    const { kind, km } = span;
    const endKm = startKm + getDrivingKm(span);
    const isAtPass = pass.km >= startKm - ARRIVAL_KM && pass.km <= endKm + ARRIVAL_KM;
    if (isAtPass && km > ON_ROUTE_KM && UNMAPPED_SPAN_KINDS.includes(kind)) return km;
    startKm = endKm;
  }
  return 0;
}

function getStopPoint({ legs }: TripLine, stopIndex: number): LatLng {
  const { lats, lngs } = legs[Math.max(0, stopIndex - 1)];
  const pointIndex = stopIndex === 0 ? 0 : lats.length - 1;
  return { lat: lats[pointIndex], lng: lngs[pointIndex] };
}

function completeReachedStop(line: TripLine, progress: Progress, fix: PositionFix): Progress {
  const stopIndex = progress.legIndex + 1;
  const isAtStop = (index: number) =>
    computeDistanceKm(fix, getStopPoint(line, index)) <= ON_ROUTE_KM + ARRIVAL_KM;
  const isAtLegEnd = line.stopKms[stopIndex] - progress.km <= ARRIVAL_KM;
  if (stopIndex <= progress.completedStopIndex || !isAtLegEnd || !isAtStop(stopIndex)) {
    return progress;
  }
  // The traveller drove to the start of a loop along its last leg.
  const isLoopStart = progress.legIndex > 0 && !progress.hasDrivenEarlierLeg && isAtStop(0);
  return { ...createProgress(line, isLoopStart ? 0 : stopIndex), fix };
}

function selectOffRoutePass(line: TripLine, progress: Progress, fix: PositionFix, match: LinePass) {
  if (match.legIndex === progress.legIndex) return match;
  const current = findNearestOnLeg(line, progress.legIndex, fix);
  return match.offsetKm * LEG_CHANGE_RATIO < current.offsetKm ? match : current;
}

/** `line` must have a leg that `progress` has not completed. */
export function advanceProgress(line: TripLine, progress: Progress, fix: PositionFix): Progress {
  const match = matchFix(line, progress, fix);
  const unmappedKm = getUnmappedKm(line, match);
  // Returning takes half the distance of leaving, so that noise at the boundary changes nothing.
  const toleranceKm = Math.max(ON_ROUTE_KM, unmappedKm / 2) * (progress.rejoinPoint ? 0.5 : 1);
  const isOnRoute = match.offsetKm <= toleranceKm;
  const { legIndex, km, offsetKm } = isOnRoute
    ? match
    : selectOffRoutePass(line, progress, fix, match);
  const furthestKm = Math.min(Math.max(progress.furthestKm, km), km + MAX_REVERSAL_KM);
  const matchedProgress: Progress = {
    fix,
    legIndex,
    km,
    offsetKm,
    furthestKm: progress.fix && !progress.rejoinPoint ? furthestKm : km,
    rejoinPoint: isOnRoute ? null : match.point,
    completedStopIndex: progress.completedStopIndex,
    isNextStopNew: progress.isNextStopNew && !(isOnRoute && unmappedKm === 0),
    hasDrivenEarlierLeg:
      progress.hasDrivenEarlierLeg || (isOnRoute && legIndex < line.legs.length - 1),
  };
  return completeReachedStop(line, matchedProgress, fix);
}

/**
 * Carries `progress` over an edit that changed the stops from `previousStopIds` to `stopIds` and
 * the line to `line`. It continues from the last passed stop that precedes every remaining one.
 */
export function rebaseProgress(
  progress: Progress,
  previousStopIds: readonly string[],
  stopIds: readonly string[],
  line: TripLine,
): Progress {
  const previousNextIndex = getNextStopIndex(progress);
  const passedIds = new Set(previousStopIds.slice(0, previousNextIndex));
  const remainingIds = new Set(previousStopIds.slice(previousNextIndex));
  let lastPassedIndex = 0;
  for (let index = 0; index < stopIds.length && !remainingIds.has(stopIds[index]); index++) {
    if (passedIds.has(stopIds[index])) lastPassedIndex = index;
  }

  const nextStopId = stopIds[lastPassedIndex + 1];
  const isNextStopNew =
    nextStopId === previousStopIds[previousNextIndex]
      ? progress.isNextStopNew
      : !passedIds.has(nextStopId) && !remainingIds.has(nextStopId);
  const rebased = { ...createProgress(line, lastPassedIndex), isNextStopNew };
  return progress.fix && !isTripComplete(line, rebased)
    ? advanceProgress(line, rebased, progress.fix)
    : { ...rebased, fix: progress.fix };
}
