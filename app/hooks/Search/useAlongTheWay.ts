import { useCallback, useDeferredValue, useMemo } from "react";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import {
  findHighlights,
  type Highlight,
  type HighlightKind,
} from "../../../domain/search/alongTrip";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useTripLine } from "../Itinerary/useTrip";

export type HighlightCounts = Record<HighlightKind, number>;

export function countHighlights(highlights: readonly Highlight[]): HighlightCounts {
  const counts = { fuel: 0, free_camp: 0, sight: 0 };
  for (const { kind } of highlights) counts[kind]++;
  return counts;
}

/**
 * The fuel, free camps and sights along a trip, for its map and its legs. They are computed in a
 * deferred render, so an edit reaches the screen first.
 */
export function useAlongTheWay(trip: Itinerary) {
  const navigation = useAppNavigation();
  const index = useDeferredValue(usePlaceIndex(), null);
  const line = useTripLine(trip);
  const deferredLine = useDeferredValue(line);

  const { places, countsByLeg } = useMemo(() => {
    const highlights = index ? findHighlights(index, deferredLine) : [];
    const highlightLists = deferredLine.legs.map((): Highlight[] => []);
    for (const highlight of highlights) highlightLists[highlight.legIndex].push(highlight);
    return {
      places: Array.from(new Set(highlights.map(({ place }) => place))),
      countsByLeg: new Map(
        deferredLine.legs.map((leg, legIndex) => [leg, countHighlights(highlightLists[legIndex])]),
      ),
    };
  }, [index, deferredLine]);

  /** Parallel to the trip's legs. A changed leg has none until the deferred render. */
  const legCounts = useMemo(
    () => line.legs.map((leg) => countsByLeg.get(leg)),
    [line, countsByLeg],
  );

  const openPlace = useCallback(
    (placeId: string) => {
      const place = places.find(({ id }) => id === placeId);
      if (!place) return;
      navigation.navigate("PlaceDetail", { result: { type: "place", ...place }, tripId: trip.id });
    },
    [places, navigation, trip.id],
  );

  return { places, legCounts, openPlace };
}
