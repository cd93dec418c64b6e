import { useMemo, useState } from "react";
import { buildSchedule, type Schedule } from "../../../domain/schedule/buildSchedule";
import { getFirstStopDate } from "../../../domain/schedule/getFirstStopDate";
import type { Itinerary } from "../../../domain/schemas/itinerary";

export function useSchedule({ startDate, departureTime, stops }: Itinerary): Schedule {
  const [openedAt] = useState(Date.now);
  const today = getFirstStopDate(stops, openedAt);
  return useMemo(
    () => buildSchedule({ startDate, departureTime, stops }, today),
    [startDate, departureTime, stops, today],
  );
}
