import { findLinePasses, findNearestOnLine, type LinePass } from "../geo/lineIndex";
import { computeDistanceKm } from "../geo/sphere";
import { getBearingAtKm, getPointAtKm, type TripLine } from "../geo/tripLine";
import { MS_PER_MINUTE } from "../schedule/calendar";
import type { Progress } from "../schemas/followSession";
import type { PositionFix } from "../schemas/position";

/** A fix within this distance of a mapped road is on that road. */
export const ON_ROUTE_KM = 1;

// A candidate's cost is in km of offset from the line. These convert other evidence to that unit.
const FORWARD_COST_PER_KM = 0.02;
const BACKWARD_COST_PER_KM = 0.1;
const UNREACHABLE_COST = 5;

const MAX_SPEED_KM_PER_MIN = 2.5;
/** A move of up to this distance is continuous with the previous fix. */
const CONTINUOUS_MOVE_KM = 10;

/** The index of the leg that arrives at the next stop. */
export function getTargetLegIndex(progress: Progress): number {
  return Math.max(progress.legIndex, progress.completedStopIndex);
}

export function findNearestOnLeg(line: TripLine, legIndex: number, fix: PositionFix): LinePass {
  const legAsLine = {
    ...line,
    legs: [line.legs[legIndex]],
    stopKms: line.stopKms.slice(legIndex, legIndex + 2),
  };
  const pass = findNearestOnLine(legAsLine, fix);
  if (!pass) throw new RangeError(`legIndex ${legIndex} has no points`);
  return { ...pass, legIndex };
}

/** After a gap in the fixes, the heading tells apart the two directions of a road used twice. */
function selectPassesByHeading(
  line: TripLine,
  progress: Progress,
  fix: PositionFix,
  passes: LinePass[],
): LinePass[] {
  const { heading } = fix;
  if (heading === null || passes.length < 2) return passes;
  if (computeDistanceKm(getPointAtKm(line, progress.km), fix) <= CONTINUOUS_MOVE_KM) return passes;
  const alignedPasses = passes.filter(({ km }) => {
    const difference = Math.abs(getBearingAtKm(line, km) - heading);
    return Math.min(difference, 360 - difference) < 90;
  });
  return alignedPasses.length > 0 ? alignedPasses : passes;
}

function listCandidates(line: TripLine, progress: Progress, fix: PositionFix): LinePass[] {
  const targetLegIndex = getTargetLegIndex(progress);
  const passes = findLinePasses(line, fix, ON_ROUTE_KM);
  const candidates = [...selectPassesByHeading(line, progress, fix, passes)];
  // The legs in progress always compete, so that a later leg nearby cannot win by default.
  for (const legIndex of new Set([progress.legIndex, targetLegIndex])) {
    if (!passes.some((pass) => pass.legIndex === legIndex)) {
      candidates.push(findNearestOnLeg(line, legIndex, fix));
    }
  }
  if (passes.length === 0) {
    const nearestAhead = findNearestOnLine(line, fix, { fromKm: progress.km });
    if (nearestAhead) candidates.push(nearestAhead);
  }
  return candidates;
}

function computeCost(progress: Progress, fix: PositionFix, candidate: LinePass): number {
  const offsetCost = Math.max(0, candidate.offsetKm - ON_ROUTE_KM);
  const targetLegIndex = getTargetLegIndex(progress);
  if (progress.isNextStopNew && candidate.legIndex > targetLegIndex) return Infinity;
  // After a skip, the leg beyond the skipped stop wins wherever it shares the road.
  if (progress.legIndex < targetLegIndex && candidate.legIndex === targetLegIndex) {
    return offsetCost - FORWARD_COST_PER_KM;
  }
  const advanceKm = candidate.km - progress.furthestKm;
  if (advanceKm < 0) return offsetCost - advanceKm * BACKWARD_COST_PER_KM;
  const elapsedMin = progress.fix
    ? (fix.timestamp - progress.fix.timestamp) / MS_PER_MINUTE
    : Infinity;
  const reachableKm = CONTINUOUS_MOVE_KM + Math.max(0, elapsedMin) * MAX_SPEED_KM_PER_MIN;
  return (
    offsetCost + advanceKm * FORWARD_COST_PER_KM + (advanceKm > reachableKm ? UNREACHABLE_COST : 0)
  );
}

/**
 * The point of `line` that best explains `fix`, given the progress so far. The nearest point is not
 * enough: a loop or an out-and-back road passes the same position more than once.
 */
export function matchFix(line: TripLine, progress: Progress, fix: PositionFix): LinePass {
  return listCandidates(line, progress, fix).reduce((best, candidate) =>
    computeCost(progress, fix, candidate) < computeCost(progress, fix, best) ? candidate : best,
  );
}
