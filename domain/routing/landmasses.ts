import { projectOnPolyline } from "../geo/polylineGeometry";
import { KM_PER_DEGREE } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import { UNITS_PER_DEGREE } from "../snapshot/encoding";
import type { RoadNetwork } from "./roadGraph";

/** The coastline is drawn at 1:10,000,000, so land can lie this far outside it. */
const COAST_TOLERANCE_KM = 3;

export type Coastlines = Pick<RoadNetwork, "landOffsets" | "landLats" | "landLngs">;

/** Ray casting. `lat` and `lng` are in stored units. */
export function isOnLandmass(coastlines: Coastlines, landmass: number, lat: number, lng: number) {
  const { landOffsets, landLats, landLngs } = coastlines;
  const endOffset = landOffsets[landmass + 1];
  let isInside = false;
  for (let offset = landOffsets[landmass] + 1; offset < endOffset; offset++) {
    const fromLat = landLats[offset - 1];
    const toLat = landLats[offset];
    if (fromLat > lat === toLat > lat) continue;
    const fraction = (lat - fromLat) / (toLat - fromLat);
    const crossingLng = landLngs[offset - 1] + fraction * (landLngs[offset] - landLngs[offset - 1]);
    if (lng < crossingLng) isInside = !isInside;
  }
  return isInside;
}

function computeCoastDistanceKm(coastlines: Coastlines, landmass: number, point: LatLng): number {
  const { landOffsets, landLats, landLngs } = coastlines;
  const getPoint = (offset: number) => ({
    lat: landLats[offset] / UNITS_PER_DEGREE,
    lng: landLngs[offset] / UNITS_PER_DEGREE,
  });
  const lat = point.lat * UNITS_PER_DEGREE;
  const margin = (COAST_TOLERANCE_KM / KM_PER_DEGREE) * UNITS_PER_DEGREE;
  let distanceKm = Infinity;
  for (let offset = landOffsets[landmass] + 1; offset < landOffsets[landmass + 1]; offset++) {
    const fromOffset = landLats[offset - 1] - lat;
    const toOffset = landLats[offset] - lat;
    if (fromOffset > margin && toOffset > margin) continue;
    if (fromOffset < -margin && toOffset < -margin) continue;
    const projection = projectOnPolyline([getPoint(offset - 1), getPoint(offset)], point);
    distanceKm = Math.min(distanceKm, projection.distanceKm);
  }
  return distanceKm;
}

/** The landmass that holds `point`, or whose coast is nearest within the tolerance, or null. */
export function findLandmass(coastlines: Coastlines, point: LatLng): number | null {
  const landmassCount = coastlines.landOffsets.length - 1;
  const lat = point.lat * UNITS_PER_DEGREE;
  const lng = point.lng * UNITS_PER_DEGREE;
  for (let landmass = 0; landmass < landmassCount; landmass++) {
    if (isOnLandmass(coastlines, landmass, lat, lng)) return landmass;
  }
  let nearest: number | null = null;
  let minDistanceKm = COAST_TOLERANCE_KM;
  for (let landmass = 0; landmass < landmassCount; landmass++) {
    const distanceKm = computeCoastDistanceKm(coastlines, landmass, point);
    if (distanceKm >= minDistanceKm) continue;
    nearest = landmass;
    minDistanceKm = distanceKm;
  }
  return nearest;
}
