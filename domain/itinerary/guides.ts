import { findNearestOnLine } from "../geo/lineIndex";
import { buildTripLine } from "../geo/tripLine";
import { MAX_NOTE_LENGTH, MAX_VIA_POINT_COUNT } from "../limits";
import { gradingSchema, type LatLng } from "../schemas/common";
import type { LegGuide, LegPath } from "../schemas/leg";

/** A stop further than this from a curated road takes the trip off that road. */
export const MAX_GUIDE_DETOUR_KM = 100;

/** The guides of the two legs that replace a curated leg when a stop at `point` divides it. */
export function splitGuide(
  guide: LegGuide,
  path: LegPath,
  point: LatLng,
): [LegGuide, LegGuide] | [null, null] {
  const line = buildTripLine([path]);
  const split = findNearestOnLine(line, point);
  if (!split || split.offsetKm > MAX_GUIDE_DETOUR_KM) return [null, null];
  const isBeforeSplit = (via: LatLng) => (findNearestOnLine(line, via)?.km ?? 0) < split.km;
  const viaCount = guide.via.filter(isBeforeSplit).length;
  return [
    { ...guide, via: guide.via.slice(0, viaCount) },
    { ...guide, via: guide.via.slice(viaCount), lastFuel: false },
  ];
}

function joinNotes(first: string | null, second: string | null): string {
  return [...new Set([first, second])].filter(Boolean).join(" ").slice(0, MAX_NOTE_LENGTH);
}

/** The guide of the leg that replaces two when the stop between them is removed. */
export function mergeGuides(first: LegGuide | null, second: LegGuide | null): LegGuide | null {
  if (!first || !second || first.routeId !== second.routeId) return null;
  const gradings = gradingSchema.options;
  const isFirstRougher = gradings.indexOf(first.grading) > gradings.indexOf(second.grading);
  return {
    routeId: first.routeId,
    via: [...first.via, ...second.via].slice(0, MAX_VIA_POINT_COUNT),
    grading: isFirstRougher ? first.grading : second.grading,
    conditionNote: joinNotes(first.conditionNote, second.conditionNote),
    riverCrossing: first.riverCrossing || second.riverCrossing,
    lastFuel: first.lastFuel,
    tyrePsiTip: joinNotes(first.tyrePsiTip, second.tyrePsiTip) || null,
  };
}

/** `lastFuel` describes the other end of a reversed leg, so the fuel stops decide instead. */
export function reverseGuide(guide: LegGuide): LegGuide {
  return { ...guide, via: [...guide.via].reverse(), lastFuel: false };
}
