import { normalizeRoadName } from "../../domain/catalog/applySurfaces";
import type { RoadSurfaceOverride } from "../../domain/schemas/curatedRoute";
import type { Road } from "../../domain/schemas/road";

/** Separates the overrides that name one of `roads` from those that name none. */
export function partitionOverrides(
  overrides: readonly RoadSurfaceOverride[],
  roads: readonly Road[],
) {
  const roadNames = new Set(roads.map((road) => normalizeRoadName(road.name ?? "")));
  const hasRoad = ({ roadName }: RoadSurfaceOverride) => roadNames.has(normalizeRoadName(roadName));
  return {
    matched: overrides.filter(hasRoad),
    unmatched: overrides.filter((override) => !hasRoad(override)),
  };
}
