import { useMemo, useState } from "react";
import { roundDegrees } from "../../../domain/geo/roundDegrees";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import type { LatLng } from "../../../domain/schemas/common";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { usePosition } from "../Location/usePosition";

const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

export interface SearchOrigin {
  point: LatLng;
  /** Completes "Near …". */
  name: string;
}

/** Stops at the first recent fix, so that results do not reorder while they are being read. */
function useSettledPosition() {
  const [openedAt] = useState(Date.now);
  const [isSettled, setIsSettled] = useState(false);
  const fix = usePosition(!isSettled);
  if (!isSettled && fix && fix.timestamp > openedAt - MAX_FIX_AGE_MS) setIsSettled(true);
  return fix;
}

/** Where nearness is measured from: `stop` while planning a trip, otherwise the traveller. */
export function useSearchOrigin(stop: ItineraryStop | undefined) {
  const position = useSettledPosition();
  const [isPositionRequested, setIsPositionRequested] = useState(false);
  const source = position && (isPositionRequested || !stop) ? position : stop;
  const name = source === stop ? stop?.label : "you";
  // Rounded, so that the server learns no exact position.
  const lat = source && roundDegrees(source.lat);
  const lng = source && roundDegrees(source.lng);
  const origin = useMemo<SearchOrigin | null>(
    () => (name && lat !== undefined && lng !== undefined ? { name, point: { lat, lng } } : null),
    [name, lat, lng],
  );
  return {
    origin,
    isAtPosition: source === position,
    isAwaitingPosition: isPositionRequested && !position,
    requestPosition: setIsPositionRequested,
  };
}
