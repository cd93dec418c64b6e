import { projectOnPolyline } from "../geo/polylineGeometry";
import { MAX_NOTE_LENGTH } from "../limits";
import { getEdgePoints, getEdgeSurface, type RoadGraph } from "../routing/roadGraph";
import { findEdgesAround } from "../routing/snapToRoad";
import type { Place, PlaceCategory } from "../schemas/place";

/** The dataset maps an access road to any camp that is farther than this from its other roads. */
const ACCESS_RADIUS_KM = 2;

/** `findAccessRestriction` reads "4WD only" from it. */
const ACCESS_NOTE = "The roads around it are mapped as 4WD only.";

/** A travel style never hides fuel or help. */
const ESSENTIAL_CATEGORIES: readonly PlaceCategory[] = [
  "fuel",
  "roadhouse",
  "hospital",
  "remote_clinic",
  "mechanic",
];

/** Whether `place` has roads within `ACCESS_RADIUS_KM`, and all of them are 4WD only. */
function isOnFourWheelDriveRoad(graph: RoadGraph, place: Place): boolean {
  if (ESSENTIAL_CATEGORIES.includes(place.category)) return false;
  const { network } = graph;
  const isRough = (edge: number) => getEdgeSurface(network, edge) === "4wd_only";
  const isNear = (edge: number) =>
    projectOnPolyline(getEdgePoints(network, edge), place).distanceKm <= ACCESS_RADIUS_KM;
  const edges = findEdgesAround(graph, place, ACCESS_RADIUS_KM);
  return (
    edges.some((edge) => isRough(edge) && isNear(edge)) &&
    !edges.some((edge) => !isRough(edge) && isNear(edge))
  );
}

/** Adds a note to a place on a 4WD-only road, which the 2WD and caravan filters then exclude. */
export function addRoadAccessNote(graph: RoadGraph, place: Place): Place {
  if (!isOnFourWheelDriveRoad(graph, place)) return place;
  return { ...place, notes: `${ACCESS_NOTE} ${place.notes}`.trim().slice(0, MAX_NOTE_LENGTH) };
}
