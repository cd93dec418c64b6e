import { formatKm } from "../format/quantities";
import { computeShortfallLitres, SURFACE_FACTORS } from "../fuel/consumption";
import { createGapMeasure, findFuelGaps, type FuelGap } from "../fuel/fuelGaps";
import type { FuelStop } from "../fuel/fuelStops";
import { findOutletsWithin, getOutletName } from "../fuel/outlets";
import { UNCONFIRMED_DETOUR_FACTOR } from "../routing/measureDetour";
import type { Place } from "../schemas/place";
import { createAddFuelFixes, createAddStopFix, describeGap, rankGaps } from "./describeFuel";
import { createCallFix, type CheckContext, type Finding } from "./findings";

/** Outlets this close together are one town's, and back each other up. */
const TOWN_RADIUS_KM = 5;
/** An outlet is remote when losing it leaves a gap at least this long. */
const MIN_REMOTE_GAP_KM = 200;
const MAX_ONWARD_SEARCH_KM = 200;

interface OutletClosure {
  place: Place;
  gap: FuelGap;
}

function computeGapShortfall({ vehicle }: CheckContext, gap: FuelGap): number {
  return vehicle ? computeShortfallLitres(vehicle, gap.sealedEquivalentKm) : 0;
}

/** The gap that each lone, remote outlet leaves when shut, the worst first. */
function listClosures(context: CheckContext, fuelStops: readonly FuelStop[]): OutletClosure[] {
  const { line, placeIndex, vehicle } = context;
  if (!placeIndex) return [];
  const measureGap = createGapMeasure(line);
  const closures: OutletClosure[] = [];
  fuelStops.forEach(({ place, km }, index) => {
    // The tank is full at the start, and passes in a row of one outlet are lost together.
    if (km < TOWN_RADIUS_KM || km > line.lengthKm - TOWN_RADIUS_KM) return;
    const previous = fuelStops[index - 1] ?? null;
    if (previous?.place === place) return;
    let nextIndex = index + 1;
    while (fuelStops[nextIndex]?.place === place) nextIndex++;

    const gap = measureGap(previous, fuelStops[nextIndex] ?? null);
    if (gap.isEstimate || gap.distanceKm < MIN_REMOTE_GAP_KM) return;
    const townOutlets = findOutletsWithin(
      placeIndex,
      place,
      TOWN_RADIUS_KM,
      vehicle?.fuelType ?? null,
    );
    if (townOutlets.length === 1) closures.push({ place, gap });
  });
  return closures.sort((a, b) => b.gap.sealedEquivalentKm - a.gap.sealedEquivalentKm);
}

function checkClosedOutlet(context: CheckContext, fuelStops: readonly FuelStop[]): Finding[] {
  const { trip, vehicle } = context;
  const [worst, ...others] = listClosures(context, fuelStops);
  if (!worst) return [];
  const { place, gap } = worst;
  const litres = computeGapShortfall(context, gap);
  const isCovered = vehicle !== null && litres === 0;
  return [
    {
      id: "outlet-shut",
      topic: "outlet",
      severity: litres > 0 ? "warning" : "info",
      title: `If ${getOutletName(place)} is shut`,
      message: `The gap grows to ${formatKm(gap.distanceKm)}. ${isCovered ? "You can cover that." : "Ring ahead."}`,
      details: [
        `It is the only outlet there. ${describeGap(trip, gap)}`,
        ...(litres > 0 ? [`Carry ${litres} L more and you won't depend on it.`] : []),
        ...(place.notes ? [place.notes] : []),
        ...others
          .filter((other) => computeGapShortfall(context, other.gap) > 0)
          .map(
            (other) =>
              `You also depend on ${getOutletName(other.place)}: ${formatKm(other.gap.distanceKm)} without it.`,
          ),
      ],
      fixes: [
        ...(place.phone ? [createCallFix(place.name, place.phone)] : []),
        ...(vehicle ? createAddFuelFixes(vehicle, litres) : []),
      ],
    },
  ];
}

/** Reports an outlet that the range depends on, when no road graph has confirmed the way to it. */
function checkUnconfirmedOutlet(context: CheckContext, fuelStops: readonly FuelStop[]): Finding[] {
  const { trip, line } = context;
  const unconfirmedStops = fuelStops.filter((stop) => !stop.isConfirmed);
  if (unconfirmedStops.length === 0) return [];
  const confirmedStops = fuelStops.filter((stop) => stop.isConfirmed);
  for (const gap of rankGaps(findFuelGaps(line, confirmedStops))) {
    if (computeGapShortfall(context, gap) === 0) break;
    const stop = unconfirmedStops.find(({ km }) => km > gap.startKm && km < gap.endKm);
    if (!stop) continue;
    const offset = formatKm(stop.detourKm / UNCONFIRMED_DETOUR_FACTOR);
    return [
      {
        id: "outlet-unconfirmed",
        topic: "outlet",
        severity: "unknown",
        title: `Confirm the road to ${getOutletName(stop.place)}`,
        message: `You depend on its fuel, ${offset} off the route in a straight line.`,
        details: [
          `Without it, ${describeGap(trip, gap)}`,
          "Add it as a stop or download the trip, and the check measures the real road in.",
        ],
        fixes: [createAddStopFix(trip, stop), { kind: "download", label: "Download the trip" }],
      },
    ];
  }
  return [];
}

/** Reports a trip that ends away from fuel, without enough left to reach any. */
function checkFinish(context: CheckContext, gaps: readonly FuelGap[]): Finding[] {
  const { trip, vehicle, placeIndex } = context;
  const lastGap = gaps[gaps.length - 1];
  if (!vehicle || !placeIndex || lastGap.isEstimate) return [];
  if (lastGap.from && lastGap.endKm - lastGap.startKm < TOWN_RADIUS_KM) return [];

  const lastStop = trip.stops[trip.stops.length - 1];
  const [nearest] = findOutletsWithin(placeIndex, lastStop, MAX_ONWARD_SEARCH_KM, vehicle.fuelType);
  const onwardKm = (nearest?.distanceKm ?? Infinity) * UNCONFIRMED_DETOUR_FACTOR;
  if (onwardKm < TOWN_RADIUS_KM) return [];
  const exitKm = Math.min(lastGap.sealedEquivalentKm, onwardKm * SURFACE_FACTORS.unknown);
  const litres = computeShortfallLitres(vehicle, lastGap.sealedEquivalentKm + exitKm);
  if (litres === 0) return [];
  return [
    {
      id: "outlet-finish",
      topic: "outlet",
      severity: "warning",
      title: `No fuel at ${lastStop.label}`,
      message: "You may not have enough left to drive out. Add the way home to the trip.",
      details: [
        describeGap(trip, lastGap),
        nearest
          ? `The nearest fuel is ${getOutletName(nearest.place)}, ${formatKm(nearest.distanceKm)} away in a straight line.`
          : `There is no fuel within ${formatKm(MAX_ONWARD_SEARCH_KM)}.`,
      ],
      fixes: createAddFuelFixes(vehicle, litres),
    },
  ];
}

/** What can go wrong at the outlets that the range check counts on. */
export function checkFuelOutlets(
  context: CheckContext,
  fuelStops: readonly FuelStop[],
  gaps: readonly FuelGap[],
): Finding[] {
  return [
    ...checkClosedOutlet(context, fuelStops),
    ...checkUnconfirmedOutlet(context, fuelStops),
    ...checkFinish(context, gaps),
  ];
}
