import { computeDistanceKm } from "../geo/sphere";
import type { Locality, Place, PlaceCategory } from "../schemas/place";
import { splitWords } from "./words";

/** Importance is a score from 0 to about 100: how likely a traveller is to know the name. */

const IMPORTANCE_BY_KIND: ReadonlyMap<string, number> = new Map(
  Object.entries({
    city: 72,
    town: 60,
    village: 50,
    landmark: 48,
    park: 46,
    desert: 46,
    gorge: 44,
    hamlet: 40,
    cave: 38,
    waterfall: 36,
    cape: 34,
    locality: 30,
    beach: 28,
    island: 28,
    range: 28,
    lake: 26,
    spring: 26,
    suburb: 26,
    homestead: 24,
    mountain: 24,
    waterhole: 20,
  }),
);
const DEFAULT_KIND_IMPORTANCE = 30;

const IMPORTANCE_BY_CATEGORY: Record<PlaceCategory, number> = {
  roadhouse: 58,
  station_stay: 42,
  swimming_hole: 42,
  caravan_park: 38,
  hospital: 38,
  waterfall: 38,
  free_camp: 36,
  waterhole: 36,
  campground: 34,
  lookout: 34,
  remote_clinic: 34,
  fuel: 32,
  walking_track: 32,
  rest_area: 26,
  mechanic: 22,
};
const UNNAMED_PLACE_PENALTY = 15;

const POPULATION_WEIGHT = 4;
const NAMESAKE_WEIGHT = 6;
const MAX_NAMESAKE_BONUS = 16;
const NAMESAKE_RADIUS_KM = 40;
const MAX_NAMESAKE_WORD_COUNT = 4;

export function computePlaceImportance(place: Place): number {
  const penalty = place.name.startsWith("Unnamed ") ? UNNAMED_PLACE_PENALTY : 0;
  return IMPORTANCE_BY_CATEGORY[place.category] - penalty;
}

/** The number of places near each locality that are named after it. */
function countNamesakes(localities: readonly Locality[], places: readonly Place[]): number[] {
  const localityIndexesByName = new Map<string, number[]>();
  localities.forEach((locality, index) => {
    const name = splitWords(locality.name).join(" ");
    localityIndexesByName.set(name, [...(localityIndexesByName.get(name) ?? []), index]);
  });
  const counts = localities.map(() => 0);
  for (const place of places) {
    const words = splitWords(place.name);
    for (let start = 0; start < words.length; start++) {
      const maxEnd = Math.min(words.length, start + MAX_NAMESAKE_WORD_COUNT);
      for (let end = start + 1; end <= maxEnd; end++) {
        for (const index of localityIndexesByName.get(words.slice(start, end).join(" ")) ?? []) {
          if (computeDistanceKm(place, localities[index]) <= NAMESAKE_RADIUS_KM) counts[index]++;
        }
      }
    }
  }
  return counts;
}

/**
 * The dataset has no measure of fame, so namesakes stand in for one: Cradle Mountain has camps,
 * lookouts and walks named after it, and most mountains have none.
 */
export function computeLocalityImportances(
  localities: readonly Locality[],
  places: readonly Place[],
): number[] {
  const namesakeCounts = countNamesakes(localities, places);
  return localities.map(({ kind, population }, index) => {
    const populationBonus = POPULATION_WEIGHT * Math.log10(1 + (population ?? 0));
    const namesakeBonus = NAMESAKE_WEIGHT * Math.log2(1 + namesakeCounts[index]);
    const bonus = Math.max(populationBonus, Math.min(MAX_NAMESAKE_BONUS, namesakeBonus));
    return Math.round((IMPORTANCE_BY_KIND.get(kind) ?? DEFAULT_KIND_IMPORTANCE) + bonus);
  });
}
