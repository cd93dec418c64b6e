import { computeDistanceKm } from "../geo/sphere";
import type { Odometer, Progress } from "../schemas/followSession";

/** Shorter moves are deferred, so that the noise of a parked phone adds nothing. */
const MIN_STEP_KM = 0.25;
/** A larger ratio of line distance to straight distance is a jump between passes, not a drive. */
const MAX_WINDING_FACTOR = 3;

/** Measures along the line between fixes that are both on it, and otherwise in a straight line. */
export function advanceOdometer(odometer: Odometer, progress: Progress): Odometer {
  const { fix, rejoinPoint } = progress;
  if (!fix) return odometer;
  const { drivenKm, anchor } = odometer;
  const nextAnchor = { lat: fix.lat, lng: fix.lng, km: rejoinPoint ? null : progress.km };
  if (!anchor) return { drivenKm, anchor: nextAnchor };

  const straightKm = computeDistanceKm(anchor, fix);
  if (straightKm < MIN_STEP_KM) return odometer;
  const lineKm =
    anchor.km === null || nextAnchor.km === null ? Infinity : Math.abs(nextAnchor.km - anchor.km);
  const stepKm = lineKm <= straightKm * MAX_WINDING_FACTOR ? lineKm : straightKm;
  return { drivenKm: drivenKm + stepKm, anchor: nextAnchor };
}
