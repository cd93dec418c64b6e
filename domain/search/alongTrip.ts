import type { TripLine } from "../geo/tripLine";
import type { PlaceCategory } from "../schemas/place";
import type { SearchQuery } from "../schemas/search";
import { findItemsAlongLine, findPlacesAlongLine, type PlacePass } from "./alongLine";
import { createEntryFilter, type EntryPredicate } from "./placeFilter";
import type { PlaceIndex } from "./placeIndex";
import { createQueryTerms } from "./queryTerms";
import { splitQueryWords } from "./queryWords";
import { createTextScorer, NO_MATCH } from "./rankEntries";

export const ALONG_TRIP_RADIUS_KM = 20;

export type HighlightKind = "fuel" | "free_camp" | "sight";

/** What the Itinerary Editor shows along the way, and how far from the road it may be. */
const HIGHLIGHTS: Record<HighlightKind, { categories: PlaceCategory[]; radiusKm: number }> = {
  fuel: { categories: ["fuel", "roadhouse"], radiusKm: 3 },
  free_camp: { categories: ["free_camp"], radiusKm: ALONG_TRIP_RADIUS_KM },
  sight: {
    categories: ["lookout", "swimming_hole", "walking_track", "waterhole", "waterfall"],
    radiusKm: ALONG_TRIP_RADIUS_KM,
  },
};
export const HIGHLIGHT_KINDS = Object.keys(HIGHLIGHTS) as HighlightKind[];

/** Another pass of a place is listed only when it is at most this much farther than the nearest. */
const REPEAT_PASS_ALLOWANCE_KM = 1;

function removeDistantPasses(passes: readonly PlacePass[]): PlacePass[] {
  const minOffsetKmById = new Map<string, number>();
  for (const { place, offsetKm } of passes) {
    minOffsetKmById.set(place.id, Math.min(offsetKm, minOffsetKmById.get(place.id) ?? Infinity));
  }
  return passes.filter(
    ({ place, offsetKm }) =>
      offsetKm <= (minOffsetKmById.get(place.id) ?? 0) + REPEAT_PASS_ALLOWANCE_KM,
  );
}

function findPasses(index: PlaceIndex, line: TripLine, isIncluded: EntryPredicate): PlacePass[] {
  return findItemsAlongLine(index.placeLayer, line, ALONG_TRIP_RADIUS_KM, isIncluded).map(
    ({ item, pass }) => ({ ...pass, place: index.getPlace(item) }),
  );
}

/**
 * The places within `ALONG_TRIP_RADIUS_KM` of `line` that match `query`, in driving order. A place
 * on a road that is driven twice is listed twice. Typos count only when nothing matches as typed.
 */
export function searchAlongTrip(
  index: PlaceIndex,
  line: TripLine,
  query: SearchQuery,
): PlacePass[] {
  const isIncluded = createEntryFilter(index, query);
  if (query.text.trim() === "") return removeDistantPasses(findPasses(index, line, isIncluded));
  const words = splitQueryWords(query.text);
  if (words.length === 0) return [];

  function findMatches(allowsTypos: boolean): PlacePass[] {
    const scoreText = createTextScorer(index, createQueryTerms(index, words, { allowsTypos }));
    return findPasses(index, line, (entry) => isIncluded(entry) && scoreText(entry) !== NO_MATCH);
  }
  const matches = findMatches(false);
  return removeDistantPasses(matches.length > 0 ? matches : findMatches(true));
}

export type Highlight = PlacePass & { kind: HighlightKind };

/** The fuel, free camps and sights along `line`, in driving order. */
export function findHighlights(index: PlaceIndex, line: TripLine): Highlight[] {
  return HIGHLIGHT_KINDS.flatMap((kind) =>
    removeDistantPasses(findPlacesAlongLine(index, line, HIGHLIGHTS[kind])).map((pass) => ({
      ...pass,
      kind,
    })),
  ).sort((a, b) => a.km - b.km);
}
