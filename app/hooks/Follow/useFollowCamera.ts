import { useState } from "react";
import type { Bounds } from "../../../domain/geo/bounds";
import type { LatLng } from "../../../domain/schemas/common";
import type { MapCamera } from "../../services/MapView";

/** Shows about 20 km ahead, and is within the zoom range that every download holds. */
const DRIVING_ZOOM = 9.5;

/** Tracks `center`, or fits `bounds` without one. A gesture suspends tracking until `recenter`. */
export function useFollowCamera(bounds: Bounds, center: LatLng | null) {
  const [{ requestId, isSuspended }, setState] = useState({ requestId: 0, isSuspended: false });
  const camera: MapCamera = center
    ? { center: { lat: center.lat, lng: center.lng }, zoom: DRIVING_ZOOM, requestId }
    : { bounds, requestId };
  return {
    camera: isSuspended ? undefined : camera,
    isSuspended,
    suspendTracking: () => setState({ requestId, isSuspended: true }),
    recenter: () => setState({ requestId: requestId + 1, isSuspended: false }),
  };
}
