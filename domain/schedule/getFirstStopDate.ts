import type { ItineraryStop } from "../schemas/itinerary";
import { getDeviceDate } from "./calendar";
import { getZonedDate } from "./zonedTime";

/**
 * The date at the first stop at `now`: the `today` of a trip with no start date. The device's date
 * would put two phones on different sides of a daylight saving change.
 */
export function getFirstStopDate(stops: readonly ItineraryStop[], now: number): string {
  return stops.length > 0 ? getZonedDate(now, stops[0].timeZone) : getDeviceDate(now);
}
