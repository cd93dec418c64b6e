import { useMemo, useState } from "react";
import { buildSchedule, type Schedule } from "../../../domain/schedule/buildSchedule";
import { getDeviceDate } from "../../../domain/schedule/calendar";
import type { Itinerary } from "../../../domain/schemas/itinerary";

export function useSchedule({ startDate, departureTime, stops }: Itinerary): Schedule {
  const [today] = useState(() => getDeviceDate(Date.now()));
  return useMemo(
    () => buildSchedule({ startDate, departureTime, stops }, today),
    [startDate, departureTime, stops, today],
  );
}
