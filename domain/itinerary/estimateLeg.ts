import { encodePolyline } from "../geo/polyline";
import { computeDistanceKm } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import type { LegProblem, RoutedLeg } from "../schemas/leg";

const DETOUR_FACTOR = 1.3;
const ESTIMATE_SPEED_KMH = 70;

/** The leg that stands in until the router answers, or when it reports a `problem`. */
export function estimateLeg(
  from: LatLng,
  to: LatLng,
  problem: LegProblem | null = null,
): RoutedLeg {
  const distanceKm = computeDistanceKm(from, to) * DETOUR_FACTOR;
  return {
    leg: {
      distanceKm,
      durationMin: (distanceKm / ESTIMATE_SPEED_KMH) * 60,
      isEstimate: true,
      surfaceKm: { sealed: 0, gravel: 0, "4wd_only": 0, unknown: distanceKm },
      offRoadKm: 0,
      ferryKm: 0,
      problem,
    },
    path: {
      polyline: encodePolyline([from, to]),
      spans: [{ kind: "estimate", endIndex: 1, km: distanceKm }],
    },
  };
}
