import { startTransition, useCallback, useEffect, useMemo, useState } from "react";
import type { LegLine } from "../../../domain/geo/legLine";
import { buildTripLine, type TripLine } from "../../../domain/geo/tripLine";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { Place } from "../../../domain/schemas/place";
import {
  findHighlights,
  type Highlight,
  type HighlightKind,
} from "../../../domain/search/alongTrip";
import type { PlaceIndex } from "../../../domain/search/placeIndex";
import { useServices } from "../../contexts/RuntimeContext";
import { runInSlices } from "../../controllers/common/runInSlices";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useTripLine } from "../Itinerary/useTrip";

export type HighlightCounts = Record<HighlightKind, number>;

export function countHighlights(highlights: readonly Highlight[]): HighlightCounts {
  const counts = { fuel: 0, free_camp: 0, sight: 0 };
  for (const { kind } of highlights) counts[kind]++;
  return counts;
}

interface TripHighlights {
  places: Place[];
  countsByLeg: Map<LegLine, HighlightCounts>;
}

function collectHighlights(index: PlaceIndex, line: TripLine): TripHighlights {
  const highlights = findHighlights(index, line);
  const highlightLists = line.legs.map((): Highlight[] => []);
  for (const highlight of highlights) highlightLists[highlight.legIndex].push(highlight);
  return {
    places: Array.from(new Set(highlights.map(({ place }) => place))),
    countsByLeg: new Map(
      line.legs.map((leg, legIndex) => [leg, countHighlights(highlightLists[legIndex])]),
    ),
  };
}

/**
 * The fuel, free camps and sights along a trip, for its map and its legs. They are computed after
 * the render, a few legs at a time, so an edit reaches the screen first.
 */
export function useAlongTheWay(trip: Itinerary) {
  const navigation = useAppNavigation();
  const { reportError } = useServices();
  const index = usePlaceIndex();
  const line = useTripLine(trip);
  const [{ places, countsByLeg }, setHighlights] = useState<TripHighlights>({
    places: [],
    countsByLeg: new Map(),
  });

  useEffect(() => {
    if (!index) return;
    // Searching one leg fills the cache that the search of the whole line then reads.
    const legTasks = line.legs.map((leg) => () => findHighlights(index, buildTripLine([leg.path])));
    const finishSearch = () => startTransition(() => setHighlights(collectHighlights(index, line)));
    return runInSlices([...legTasks, finishSearch], reportError);
  }, [index, line, reportError]);

  /** Parallel to the trip's legs. A changed leg has none until it has been searched. */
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
