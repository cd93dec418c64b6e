import type { LegLine } from "../geo/legLine";
import type { LinePass } from "../geo/lineIndex";
import { isEstimatedLeg } from "../geo/lineScale";
import { memoizeByLeg } from "../geo/memoizeByLeg";
import { buildTripLine, type TripLine } from "../geo/tripLine";
import { measureDetour, type Detour } from "../routing/measureDetour";
import type { RoadGraph } from "../routing/roadGraph";
import type { Place } from "../schemas/place";
import type { FuelType } from "../schemas/vehicle";
import type { PlaceIndex } from "../search/placeIndex";
import { findOutletPasses } from "./outlets";

/** One pass of an outlet. A road that is driven twice has two. */
export interface FuelStop extends Detour {
  place: Place;
  legIndex: number;
}

type DetourExtent = Pick<Detour, "km" | "detourKm">;

const SEARCH_RADIUS_KM = 5;
/** An outlet further than this by road is only suggested: the traveller must choose to go there. */
const MAX_DETOUR_KM = 10;
/** An outlet adds nothing when there is another this close before it and after it. */
const NEARBY_KM = 8;

/** Whether `first` is no further than `second` from both directions, with the detours counted. */
function isAtLeastAsUseful(first: DetourExtent, second: DetourExtent): boolean {
  return Math.abs(first.km - second.km) <= second.detourKm - first.detourKm;
}

/** Drops each stop that another makes pointless, so that a detour never lengthens a gap. */
function selectUsefulStops(fuelStops: readonly FuelStop[]): FuelStop[] {
  const usefulStops: FuelStop[] = [];
  for (const stop of [...fuelStops].sort((a, b) => a.km + a.detourKm - (b.km + b.detourKm))) {
    const previous = usefulStops[usefulStops.length - 1];
    if (!previous || !isAtLeastAsUseful(previous, stop)) usefulStops.push(stop);
  }
  return usefulStops;
}

/** Spares the routing of the hundreds of outlets in a city. */
function isRedundant({ km, offsetKm }: LinePass, fuelStops: readonly FuelStop[]): boolean {
  // No road is shorter than the straight line.
  const bestCase = { km, detourKm: offsetKm };
  const nearbyStops = fuelStops.filter((stop) => Math.abs(stop.km - km) <= NEARBY_KM);
  return (
    nearbyStops.some((stop) => isAtLeastAsUseful(stop, bestCase)) ||
    (nearbyStops.some((stop) => stop.km < km) && nearbyStops.some((stop) => stop.km > km))
  );
}

export const findLegFuelStops = memoizeByLeg(
  (leg: LegLine, index: PlaceIndex, graph: RoadGraph | null, fuelType: FuelType | null) => {
    if (isEstimatedLeg(leg)) return [];
    const line = buildTripLine([leg.path]);
    const fuelStops: FuelStop[] = [];
    for (const pass of findOutletPasses(index, line, SEARCH_RADIUS_KM, fuelType)) {
      if (isRedundant(pass, fuelStops)) continue;
      const detour = measureDetour(graph, line, pass, pass.place);
      if (detour && detour.detourKm <= MAX_DETOUR_KM) {
        fuelStops.push({ ...detour, place: pass.place, legIndex: 0 });
      }
    }
    return selectUsefulStops(fuelStops);
  },
);

/**
 * Where a vehicle on `line` can refuel, in driving order. An estimated leg has no fuel stops,
 * because its road is unknown. A null `fuelType` accepts every outlet.
 */
export function findFuelStops(
  index: PlaceIndex,
  line: TripLine,
  graph: RoadGraph | null,
  fuelType: FuelType | null = null,
): FuelStop[] {
  return selectUsefulStops(
    line.legs.flatMap((leg, legIndex) =>
      findLegFuelStops(leg, index, graph, fuelType).map(({ place, km, detourKm, isConfirmed }) => ({
        place,
        km: line.stopKms[legIndex] + km,
        detourKm,
        isConfirmed,
        legIndex,
      })),
    ),
  );
}
