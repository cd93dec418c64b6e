import type { LegLine } from "../geo/legLine";
import { listLegIndexes } from "../geo/lineScale";
import { memoizeByLeg } from "../geo/memoizeByLeg";
import { buildTripLine, type TripLine } from "../geo/tripLine";
import { estimateLeg } from "../itinerary/estimateLeg";
import { measureDetour, type Detour } from "../routing/measureDetour";
import type { RoadGraph } from "../routing/roadGraph";
import type { FuelType, Vehicle } from "../schemas/vehicle";
import type { PlacePass } from "../search/alongLine";
import type { PlaceIndex } from "../search/placeIndex";
import { computeShortfallLitres } from "./consumption";
import { createGapMeasure, type FuelGap } from "./fuelGaps";
import type { FuelStop } from "./fuelStops";
import { findOutletPasses } from "./outlets";

const SEARCH_RADIUS_KM = 60;
const MAX_ROUTED_CANDIDATE_COUNT = 5;

const findLegCandidates = memoizeByLeg((leg: LegLine, index: PlaceIndex, fuelType: FuelType) =>
  findOutletPasses(index, buildTripLine([leg.path]), SEARCH_RADIUS_KM, fuelType),
);

/** A likely length serves here, not the worst case: adding the stop routes it and checks again. */
function estimateLikelyDetour({ km, point, place }: PlacePass): Detour {
  return { km, detourKm: estimateLeg(point, place).leg.distanceKm, isConfirmed: false };
}

/**
 * The nearest outlet off the line that divides `gap` into two that `vehicle` covers, with the
 * detour counted both ways. Without `graph`, the detour is an estimate.
 */
export function suggestFuelStop(
  index: PlaceIndex,
  line: TripLine,
  graph: RoadGraph | null,
  gap: FuelGap,
  vehicle: Vehicle,
): FuelStop | null {
  const measureGap = createGapMeasure(line);
  const closesGap = (stop: FuelStop) =>
    stop.km > gap.startKm &&
    stop.km < gap.endKm &&
    [measureGap(gap.from, stop), measureGap(stop, gap.to)].every(
      (part) => computeShortfallLitres(vehicle, part.sealedEquivalentKm) === 0,
    );

  const candidates = listLegIndexes(line, gap.startKm, gap.endKm)
    .flatMap((legIndex) =>
      findLegCandidates(line.legs[legIndex], index, vehicle.fuelType).map((pass): PlacePass => ({
        ...pass,
        legIndex,
        km: line.stopKms[legIndex] + pass.km,
      })),
    )
    .filter((pass) => closesGap({ ...pass, detourKm: pass.offsetKm, isConfirmed: false }))
    .sort((a, b) => a.offsetKm - b.offsetKm);

  for (const pass of candidates.slice(0, MAX_ROUTED_CANDIDATE_COUNT)) {
    const detour = graph
      ? measureDetour(graph, line, pass, pass.place)
      : estimateLikelyDetour(pass);
    const stop = detour && { ...detour, place: pass.place, legIndex: pass.legIndex };
    if (stop && closesGap(stop)) return stop;
  }
  return null;
}
