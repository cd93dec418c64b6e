import { memoizeByIdentity } from "../memoizeByIdentity";
import type { Itinerary } from "../schemas/itinerary";
import type { LegPath } from "../schemas/leg";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. */
function hashPolyline(polyline: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < polyline.length; index++) {
    hash = Math.imul(hash ^ polyline.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

const getPathHash = memoizeByIdentity((path: LegPath) => hashPolyline(path.polyline));

/**
 * Changes exactly when the trip's line does. Unlike `geometryVersion`, it does not depend on which
 * phone made the edit, and an undone edit restores it.
 */
export function getRouteSignature({ geometry }: Pick<Itinerary, "geometry">): string {
  return (geometry ?? []).map(getPathHash).join(".");
}
