import { formatInteger, formatKm } from "../format/quantities";
import {
  computeRequiredLitres,
  computeShortfallLitres,
  getCapacityLitres,
} from "../fuel/consumption";
import type { FuelGap } from "../fuel/fuelGaps";
import type { FuelStop } from "../fuel/fuelStops";
import { getOutletName } from "../fuel/outlets";
import { suggestFuelStop } from "../fuel/suggestFuelStop";
import { listLegIndexes } from "../geo/lineScale";
import type { Vehicle } from "../schemas/vehicle";
import type { PlaceIndex } from "../search/placeIndex";
import {
  createAddFuelFixes,
  createAddStopFix,
  describeGap,
  describeRange,
  rankGaps,
} from "./describeFuel";
import {
  describeLegEnds,
  ESTIMATED_LEG_MESSAGE,
  MISSING_PLACES_MESSAGE,
  type CheckContext,
  type Finding,
  type Fix,
} from "./findings";

const LISTED_GAP_COUNT = 5;
/** A gap that reaches only this far into a leg, such as across a town, does not tag that leg. */
const TAG_MARGIN_KM = 5;
const FUEL = { id: "fuel", topic: "fuel" } as const;
const FULL_TANK_NOTE = "This assumes that you leave with everything full and refill at each stop.";
const SET_UP_VEHICLE: Fix = { kind: "edit_vehicle", label: "Set up your vehicle" };
const EDIT_VEHICLE: Fix = { kind: "edit_vehicle", label: "Edit your vehicle" };

function describeLitres(vehicle: Vehicle, gap: FuelGap): string {
  const required = Math.ceil(computeRequiredLitres(vehicle, gap.sealedEquivalentKm));
  const capacity = formatInteger(getCapacityLitres(vehicle));
  return `That takes ${formatInteger(required)} L with a reserve, and you carry ${capacity} L.`;
}

function describeSuggestion({ place, detourKm, isConfirmed }: FuelStop): string {
  const detour = `${getOutletName(place)} has fuel ${isConfirmed ? "" : "roughly "}${formatKm(detourKm)} off the route`;
  return isConfirmed
    ? `${detour}, and is within your range from both sides.`
    : `${detour}. Add it, and the check runs again on the real road.`;
}

function listLongestGaps({ trip }: CheckContext, gaps: readonly FuelGap[]): string[] {
  return gaps
    .filter((gap) => gap.distanceKm > TAG_MARGIN_KM)
    .slice(0, LISTED_GAP_COUNT)
    .map((gap) => describeGap(trip, gap));
}

/** One finding for every gap out of range: the litres that close the worst close them all. */
function reportShortfall(
  context: CheckContext,
  placeIndex: PlaceIndex,
  vehicle: Vehicle,
  failedGaps: readonly FuelGap[],
): Finding {
  const { trip, line, roadGraph } = context;
  const [worstGap, ...otherGaps] = failedGaps;
  const litres = computeShortfallLitres(vehicle, worstGap.sealedEquivalentKm);
  const suggestion = suggestFuelStop(placeIndex, line, roadGraph, worstGap, vehicle);
  return {
    ...FUEL,
    severity: "danger",
    title: `Carry ${formatInteger(litres)} L more`,
    message: `${describeGap(trip, worstGap)} ${describeRange(vehicle, worstGap)}`,
    details: [
      describeLitres(vehicle, worstGap),
      ...(suggestion ? [describeSuggestion(suggestion)] : []),
      ...otherGaps.map((gap) => `Also out of range: ${describeGap(trip, gap)}`),
      FULL_TANK_NOTE,
    ],
    fixes: [
      ...(suggestion ? [createAddStopFix(trip, suggestion)] : []),
      ...createAddFuelFixes(vehicle, litres),
      EDIT_VEHICLE,
    ],
    tag: {
      label: "Out of fuel range",
      legIndexes: failedGaps.flatMap((gap) =>
        listLegIndexes(line, gap.startKm, gap.endKm, TAG_MARGIN_KM),
      ),
    },
  };
}

export function checkFuelRange(context: CheckContext, gaps: readonly FuelGap[]): Finding {
  const { trip, vehicle, placeIndex } = context;
  const unchecked = {
    ...FUEL,
    severity: "unknown",
    title: "Can't check fuel",
    fixes: vehicle ? [] : [SET_UP_VEHICLE],
  } satisfies Partial<Finding>;
  if (!placeIndex) return { ...unchecked, message: MISSING_PLACES_MESSAGE };

  const rankedGaps = rankGaps(gaps);
  const failedGaps = rankedGaps.filter(
    (gap) => vehicle && computeShortfallLitres(vehicle, gap.sealedEquivalentKm) > 0,
  );
  if (vehicle && failedGaps.length > 0) {
    return reportShortfall(context, placeIndex, vehicle, failedGaps);
  }
  if (rankedGaps.length < gaps.length) {
    const message = `${ESTIMATED_LEG_MESSAGE} The real drive could be twice as far.`;
    const details = trip.stops
      .slice(1)
      .flatMap(({ leg }, legIndex) => (leg?.isEstimate ? [describeLegEnds(trip, legIndex)] : []));
    return { ...unchecked, message, details };
  }

  const [worstGap] = rankedGaps;
  const longestGaps = listLongestGaps(context, rankedGaps);
  if (!vehicle) {
    const message = `${describeGap(trip, worstGap)} How far can you go on a tank?`;
    const title = `${formatKm(worstGap.distanceKm)} without fuel`;
    return { ...unchecked, title, message, details: longestGaps };
  }
  return {
    ...FUEL,
    severity: "ok",
    title: "Fuel is within range",
    message: `${describeGap(trip, worstGap)} ${describeRange(vehicle, worstGap)}`,
    details: [describeLitres(vehicle, worstGap), ...longestGaps.slice(1), FULL_TANK_NOTE],
    fixes: [EDIT_VEHICLE],
  };
}
