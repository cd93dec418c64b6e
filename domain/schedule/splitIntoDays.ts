import { isEstimatedLeg, listLegIndexes } from "../geo/lineScale";
import { buildTripLine, type TripLine } from "../geo/tripLine";
import { estimateDetour, measureDetour, type Detour } from "../routing/measureDetour";
import type { RoadGraph } from "../routing/roadGraph";
import type { Itinerary } from "../schemas/itinerary";
import type { Place, PlaceCategory } from "../schemas/place";
import { findPlacesAlongLine, type PlacePass } from "../search/alongLine";
import { describePosition } from "../search/describePosition";
import { CAMP_CATEGORIES } from "../search/placeAccess";
import type { PlaceIndex } from "../search/placeIndex";
import { chooseNights, measureDay, type NightOption } from "./chooseNights";
import { createDriveTimeScale } from "./driveTime";

export type TravelStyle = "any" | "free_camps" | "bush_camps" | "caravan_parks" | "roadhouses";

export interface SplitOptions {
  unit: "km" | "hours";
  /** The most to drive in a day, in `unit`. */
  limit: number;
  style: TravelStyle;
}

export interface ProposedNight {
  label: string;
  place: Place;
  legIndex: number;
  detourKm: number;
  /** False for a place of another style, taken where the chosen style has none that fits. */
  isPreferred: boolean;
}

export interface ProposedDay {
  /** The name of the place or stop that the day ends at. */
  label: string;
  /** Null when the day ends at a stop that already has nights, or at the last stop. */
  night: ProposedNight | null;
  distanceKm: number;
  durationMin: number;
  /** True when no stop was found that brings the day within the limit. */
  isOverLimit: boolean;
  hasEstimate: boolean;
}

const OVERNIGHT_CATEGORIES: readonly PlaceCategory[] = [...CAMP_CATEGORIES, "roadhouse"];
const STYLE_CATEGORIES: Record<TravelStyle, readonly PlaceCategory[]> = {
  any: OVERNIGHT_CATEGORIES,
  free_camps: ["free_camp"],
  bush_camps: ["free_camp", "campground", "station_stay"],
  caravan_parks: ["caravan_park"],
  roadhouses: ["roadhouse"],
};
const SEARCH_RADIUS_KM = 10;
const GENERIC_NAME_PATTERN = /^(unnamed .*|(free )?camp(ing)? ?(site|ground|area)?)$/i;
const DETOUR_SPEED_KMH = 50;
/** A night is not proposed this close to one that the trip already has. */
const MIN_DAY_KM = 10;
const MAX_ROUTING_ROUND_COUNT = 6;

interface DayEnd extends NightOption, Detour {
  label: string;
  /** Null for an existing stop. */
  pass: PlacePass | null;
}

type DayEndFactory = (label: string, detour: Detour, pass: PlacePass | null) => DayEnd;

function hasFacilities({ category, facilities }: Place): boolean {
  return category === "caravan_park" || category === "roadhouse" || facilities.includes("toilets");
}

/** Many camps are named only "Free Camping" or "Unnamed campsite", which no plan can tell apart. */
function getNightLabel(placeIndex: PlaceIndex, place: Place): string {
  if (!GENERIC_NAME_PATTERN.test(place.name)) return place.name;
  return `Camp, ${describePosition(placeIndex, place)}`;
}

function toDetourMin(detourKm: number): number {
  return (detourKm / DETOUR_SPEED_KMH) * 60;
}

/** Chooses nights, routes the chosen detours, and chooses again while any turns out different. */
function chooseRoutedNights(
  [start, end]: [DayEnd, DayEnd],
  estimatedOptions: readonly DayEnd[],
  limit: number,
  routeOption: (option: DayEnd) => DayEnd | null,
): DayEnd[] {
  let options = estimatedOptions;
  const routedOptions = new Set<DayEnd>();
  for (let round = 1; ; round++) {
    const chosen = chooseNights(start, end, options, limit);
    const replacements = new Map(
      chosen
        .filter((option) => !routedOptions.has(option))
        .map((option) => [option, routeOption(option)]),
    );
    const replaceOptions = (list: readonly DayEnd[]) =>
      list.flatMap((option) =>
        replacements.has(option) ? (replacements.get(option) ?? []) : option,
      );
    const isSettled = [...replacements].every(([option, routed]) => option === routed);
    if (isSettled || round === MAX_ROUTING_ROUND_COUNT) return replaceOptions(chosen);
    replacements.forEach((routed) => routed && routedOptions.add(routed));
    options = replaceOptions(options);
  }
}

function listExistingEnds(trip: Itinerary, line: TripLine, createEnd: DayEndFactory): DayEnd[] {
  return trip.stops.flatMap(({ label, nights }, index) =>
    nights > 0 || index === 0 || index === trip.stops.length - 1
      ? [createEnd(label, { km: line.stopKms[index], detourKm: 0, isConfirmed: true }, null)]
      : [],
  );
}

/**
 * Every driving day of `trip` after overnight stops are added to those that exceed the limit.
 * Existing nights stay. With `graph`, each proposed stop is confirmed to be reachable by road.
 */
export function splitIntoDays(
  trip: Itinerary,
  placeIndex: PlaceIndex,
  graph: RoadGraph | null,
  { unit, limit, style }: SplitOptions,
): ProposedDay[] {
  const line = buildTripLine(trip.geometry ?? []);
  if (line.legs.length === 0) return [];
  const toDriveMin = createDriveTimeScale(trip, line);
  const createEnd: DayEndFactory = (label, detour, pass) => ({
    ...detour,
    label,
    pass,
    position: unit === "km" ? detour.km : toDriveMin(detour.km) / 60,
    detour: unit === "km" ? detour.detourKm : toDetourMin(detour.detourKm) / 60,
    isPreferred: !pass || STYLE_CATEGORIES[style].includes(pass.place.category),
    hasFacilities: !pass || hasFacilities(pass.place),
  });
  const routeOption = (option: DayEnd) => {
    if (!graph || !option.pass) return option;
    const detour = measureDetour(graph, line, option.pass, option.pass.place);
    return detour && createEnd(option.label, detour, option.pass);
  };

  const options = findPlacesAlongLine(placeIndex, line, {
    categories: OVERNIGHT_CATEGORIES,
    vehicleClass: trip.vehicleClass,
    radiusKm: SEARCH_RADIUS_KM,
  })
    .filter((pass) => !isEstimatedLeg(line.legs[pass.legIndex]))
    .map((pass) => createEnd(pass.place.name, estimateDetour(pass), pass));

  const existingEnds = listExistingEnds(trip, line, createEnd);
  const ends = existingEnds.flatMap((end, index) => {
    const start = existingEnds[index - 1];
    if (!start || measureDay(start, end) <= limit) return [end];
    const between = options.filter(
      ({ km }) => km > start.km + MIN_DAY_KM && km < end.km - MIN_DAY_KM,
    );
    return [...chooseRoutedNights([start, end], between, limit, routeOption), end];
  });

  return ends.slice(1).map((to, index) => {
    const from = ends[index];
    const detourKm = from.detourKm + to.detourKm;
    const { pass, isPreferred } = to;
    const label = pass ? getNightLabel(placeIndex, pass.place) : to.label;
    return {
      label,
      night: pass && {
        label,
        place: pass.place,
        legIndex: pass.legIndex,
        detourKm: to.detourKm,
        isPreferred,
      },
      distanceKm: to.km - from.km + detourKm,
      durationMin: toDriveMin(to.km) - toDriveMin(from.km) + toDetourMin(detourKm),
      isOverLimit: measureDay(from, to) > limit,
      hasEstimate: listLegIndexes(line, from.km, to.km).some((i) => isEstimatedLeg(line.legs[i])),
    };
  });
}
