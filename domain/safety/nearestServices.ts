import { computeBearing } from "../geo/sphere";
import type { RoadGraph } from "../routing/roadGraph";
import { computeRoadDistanceKm } from "../routing/routeLeg";
import type { LatLng } from "../schemas/common";
import { findNearestPlaces, type NearbyPlace } from "../search/nearestPlaces";
import type { PlaceIndex } from "../search/placeIndex";

export type ServiceCategory = "hospital" | "remote_clinic" | "mechanic" | "roadhouse";

export interface NearbyService extends NearbyPlace {
  category: ServiceCategory;
  /** Degrees clockwise from true north. */
  bearing: number;
  /** Null when the roads are not on the phone, or when none connects. */
  roadKm: number | null;
}

export interface ServiceQuery {
  placeIndex: PlaceIndex;
  roadGraph: RoadGraph | null;
  point: LatLng;
}

/** The `limit` nearest of one category, by great-circle distance. */
export function listNearestServices(
  { placeIndex, roadGraph, point }: ServiceQuery,
  category: ServiceCategory,
  limit: number,
): NearbyService[] {
  return findNearestPlaces(placeIndex, point, { categories: [category], limit }).map((nearby) => ({
    ...nearby,
    category,
    bearing: computeBearing(point, nearby.place),
    roadKm: roadGraph && computeRoadDistanceKm(roadGraph, point, nearby.place),
  }));
}

/** The nearest hospital, mechanic and roadhouse, and a clinic nearer than the hospital. */
export function summarizeNearestServices(query: ServiceQuery): NearbyService[] {
  const hospitals = listNearestServices(query, "hospital", 1);
  const hospitalKm = hospitals[0]?.distanceKm ?? Infinity;
  const clinics = listNearestServices(query, "remote_clinic", 1).filter(
    ({ distanceKm }) => distanceKm < hospitalKm,
  );
  return [
    ...hospitals,
    ...clinics,
    ...listNearestServices(query, "mechanic", 1),
    ...listNearestServices(query, "roadhouse", 1),
  ].sort((first, second) => first.distanceKm - second.distanceKm);
}
