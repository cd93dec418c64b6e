import type { LatLng } from "../schemas/common";
import type { ItineraryStop } from "../schemas/itinerary";

/** The most waypoints that a Google Maps directions URL accepts before its destination. */
export const MAX_WAYPOINT_COUNT = 9;

function encodePoints(points: readonly LatLng[]): string {
  return encodeURIComponent(
    points.map(({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`).join("|"),
  );
}

/** Splits `stops` into consecutive runs that each fit one Google Maps URL. */
export function splitIntoSections<Stop>(stops: readonly Stop[]): Stop[][] {
  const sectionSize = MAX_WAYPOINT_COUNT + 1;
  return Array.from({ length: Math.ceil(stops.length / sectionSize) }, (_, index) =>
    stops.slice(index * sectionSize, (index + 1) * sectionSize),
  );
}

/**
 * Directions through every point of `section`, in order. The URL has no origin, so guidance starts
 * from the position of the device.
 */
export function buildGoogleMapsUrl(section: readonly LatLng[]): string {
  const waypoints = section.slice(0, -1);
  return [
    "https://www.google.com/maps/dir/?api=1",
    `destination=${encodePoints(section.slice(-1))}`,
    ...(waypoints.length > 0 ? [`waypoints=${encodePoints(waypoints)}`] : []),
    "travelmode=driving",
    "dir_action=navigate",
  ].join("&");
}

export function buildAppleMapsUrl(destination: LatLng): string {
  return `https://maps.apple.com/?daddr=${encodePoints([destination])}&dirflg=d`;
}

/** True when a leg that arrives at one of `stops` is not known to be sealed throughout. */
export function mayIncludeUnsealedRoad(stops: readonly ItineraryStop[]): boolean {
  // The straight line between a pin and its road is of unknown surface, and is not a road.
  return stops.some(({ leg }) => leg && leg.distanceKm - leg.surfaceKm.sealed - leg.offRoadKm >= 1);
}
