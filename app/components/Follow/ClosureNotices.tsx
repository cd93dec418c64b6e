import { useMemo } from "react";
import { getFirstStopDate } from "../../../domain/schedule/getFirstStopDate";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useNow } from "../../hooks/Common/useNow";
import { useTripCheck } from "../../hooks/TripCheck/useTripCheck";
import { Notice } from "../Common/Notice";

interface ClosureNoticesProps {
  trip: Itinerary;
}

/** The seasonal closures that `trip` meets if it starts today, whatever its planned date. */
export function ClosureNotices({ trip }: ClosureNoticesProps) {
  const startDate = getFirstStopDate(trip.stops, useNow());
  const { check } = useTripCheck(useMemo(() => ({ ...trip, startDate }), [trip, startDate]));
  return check?.findings
    .filter(({ topic, severity }) => topic === "closure" && severity === "danger")
    .map(({ id, title, message }) => (
      <Notice key={id} tone="danger" title={title} message={message} />
    ));
}
