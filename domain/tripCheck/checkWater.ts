import { formatCount, formatInteger, formatKm } from "../format/quantities";
import type { LegLine } from "../geo/legLine";
import { memoizeByLeg } from "../geo/memoizeByLeg";
import { buildTripLine } from "../geo/tripLine";
import { hasEstimatedLeg } from "../itinerary/legs";
import { createDriveTimeScale } from "../schedule/driveTime";
import type { Locality } from "../schemas/place";
import { findSettlementsAlongLine } from "../search/alongLine";
import type { PlaceIndex } from "../search/placeIndex";
import {
  ESTIMATED_LEG_MESSAGE,
  MISSING_PLACES_MESSAGE,
  type CheckContext,
  type Finding,
} from "./findings";

const LITRES_PER_PERSON_PER_DAY = 10;
const RESERVE_DAY_COUNT = 3;
const DAILY_DRIVE_MIN = 8 * 60;
const MIN_TOWN_POPULATION = 100;
/** A night spent this close to a town is not part of the stretch beside it. */
const TOWN_EXTENT_KM = 5;

interface WaterSource {
  name: string;
  km: number;
}

interface DryStretch {
  from: WaterSource;
  to: WaterSource;
  dayCount: number;
}

function isTown({ kind, population }: Locality): boolean {
  return kind === "city" || kind === "town" || (population ?? 0) >= MIN_TOWN_POPULATION;
}

export const findLegTowns = memoizeByLeg((leg: LegLine, index: PlaceIndex): WaterSource[] =>
  findSettlementsAlongLine(index, buildTripLine([leg.path]))
    .filter(({ settlement }) => isTown(settlement))
    .map(({ settlement, km }) => ({ name: settlement.name, km })),
);

function findLongestStretch(context: CheckContext, placeIndex: PlaceIndex): DryStretch {
  const { trip, line } = context;
  const toDriveMin = createDriveTimeScale(trip, line);
  const start = { name: trip.stops[0].label, km: 0 };
  const finish = { name: trip.stops[trip.stops.length - 1].label, km: line.lengthKm };
  const towns = line.legs.flatMap((leg, legIndex) =>
    findLegTowns(leg, placeIndex).map(({ name, km }) => ({
      name,
      km: line.stopKms[legIndex] + km,
    })),
  );

  let stopIndex = 0;
  const stretches = [...towns, finish].map((to, index): DryStretch => {
    const from = towns[index - 1] ?? start;
    let nightCount = 0;
    for (; line.stopKms[stopIndex] <= to.km; stopIndex++) {
      const km = line.stopKms[stopIndex];
      const isInTown = [towns[index - 1], towns[index]].some(
        (town) => town && Math.abs(town.km - km) <= TOWN_EXTENT_KM,
      );
      if (!isInTown) nightCount += trip.stops[stopIndex].nights;
    }
    // A plan without nights still takes days to drive.
    const driveDayCount = Math.ceil((toDriveMin(to.km) - toDriveMin(from.km)) / DAILY_DRIVE_MIN);
    return { from, to, dayCount: Math.max(nightCount + 1, driveDayCount) };
  });

  const getKm = ({ from, to }: DryStretch) => to.km - from.km;
  return stretches.reduce((a, b) => ((b.dayCount - a.dayCount || getKm(b) - getKm(a)) > 0 ? b : a));
}

/** The water for the most days between two towns, with reserve days. */
export function checkWater(context: CheckContext): Finding {
  const { trip, placeIndex, vehicle } = context;
  const water = { id: "water", topic: "water" } as const;
  if (!placeIndex || hasEstimatedLeg(trip)) {
    const message = placeIndex ? ESTIMATED_LEG_MESSAGE : MISSING_PLACES_MESSAGE;
    return { ...water, severity: "unknown", title: "Can't check water", message };
  }

  const { from, to, dayCount } = findLongestStretch(context, placeIndex);
  const personLitres = (dayCount + RESERVE_DAY_COUNT) * LITRES_PER_PERSON_PER_DAY;
  const litres = formatInteger(personLitres * (vehicle?.peopleCount ?? 1));
  const days = `${formatCount(dayCount, "day")}, ${RESERVE_DAY_COUNT} days spare`;
  return {
    ...water,
    severity: "info",
    title: vehicle ? `Water: ${litres} L` : `Water: ${litres} L each`,
    message: vehicle ? `${formatCount(vehicle.peopleCount, "person", "people")}, ${days}` : days,
    details: [
      `Your longest time between towns is ${from.name} to ${to.name}, ${formatKm(to.km - from.km)}.`,
      `Allow ${LITRES_PER_PERSON_PER_DAY} L a person a day, and carry it in several containers. Roadhouses aren't counted, as many have no drinking water to spare.`,
    ],
    fixes: [{ kind: "edit_vehicle", label: "Set who's aboard" }],
  };
}
