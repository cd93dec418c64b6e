import { useMemo } from "react";
import { buildSchedule } from "../../../domain/schedule/buildSchedule";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchQuery } from "../../../domain/schemas/search";
import { searchAlongTrip } from "../../../domain/search/alongTrip";
import { groupPassesByDay, type ResultSection } from "../../components/Search/resultSections";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useDeviceDate } from "../Common/useDeviceDate";
import { useTripLine } from "../Itinerary/useTrip";

/** The matches along `trip` by day. Null without a trip, and until the places are on the phone. */
export function useAlongTripSections(
  trip: Itinerary | undefined,
  query: SearchQuery,
): ResultSection[] | null {
  const index = usePlaceIndex();
  const line = useTripLine(trip);
  const today = useDeviceDate();
  const schedule = useMemo(() => trip && buildSchedule(trip, today), [trip, today]);
  return useMemo(() => {
    if (!index || !trip || !schedule) return null;
    return groupPassesByDay(searchAlongTrip(index, line, query), trip, schedule);
  }, [index, trip, line, query, schedule]);
}
