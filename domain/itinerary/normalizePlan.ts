import { decodePolyline } from "../geo/polyline";
import type { Itinerary } from "../schemas/itinerary";
import type { LegPath } from "../schemas/leg";

/** True when `polyline` decodes to points on Earth and `spans` cover them in order. */
export function isValidLegPath({ polyline, spans }: LegPath): boolean {
  const points = decodePolyline(polyline);
  return (
    points.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180) &&
    spans.at(-1)?.endIndex === points.length - 1 &&
    spans.every((span, index) => index === 0 || span.endIndex >= spans[index - 1].endIndex)
  );
}

/**
 * The schema accepts a wrong `order` and a malformed path, which the screens cannot render. A plan
 * from the server is corrected before a phone stores it; its null geometry is then rebuilt.
 */
export function normalizePlan(itinerary: Itinerary): Itinerary {
  return {
    ...itinerary,
    stops: itinerary.stops.map((stop, order) => ({ ...stop, order })),
    geometry: itinerary.geometry?.every(isValidLegPath) ? itinerary.geometry : null,
  };
}
