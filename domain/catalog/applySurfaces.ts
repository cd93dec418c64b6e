import type { RoadPath } from "../routing/findRoadPath";
import { getEdgeClass, getEdgeSurface, SURFACES, type RoadNetwork } from "../routing/roadGraph";
import { gradingSchema, type Grading } from "../schemas/common";
import type { RoadSurfaceOverride } from "../schemas/curatedRoute";
import type { RoadClass } from "../schemas/road";

export interface GradedPath {
  grading: Grading;
  path: RoadPath;
}

const HIGHWAY_CLASSES: readonly RoadClass[] = ["motorway", "trunk", "primary"];
/** A segment that starts or ends part-way along an edge grades it only beyond this share. */
const MIN_GRADED_FRACTION = 0.5;

export function normalizeRoadName(name: string): string {
  return name.trim().toLowerCase();
}

function isSealedHighway(network: RoadNetwork, edge: number): boolean {
  return (
    getEdgeSurface(network, edge) === "sealed" &&
    HIGHWAY_CLASSES.includes(getEdgeClass(network, edge))
  );
}

/** An unsealed segment often leaves town on a sealed highway, which keeps its surface. */
function listGradedEdges(network: RoadNetwork, { traversals }: RoadPath): number[] {
  const edges = traversals
    .filter(({ from, to }) => Math.abs(to - from) > MIN_GRADED_FRACTION)
    .map(({ edge }) => edge);
  const otherEdges = edges.filter((edge) => !isSealedHighway(network, edge));
  return otherEdges.length > 0 ? otherEdges : edges;
}

/**
 * Returns `network` with the editor's surfaces. Where segments disagree the rougher grading wins,
 * and a named-road override wins over every segment.
 */
export function applySurfaces(
  network: RoadNetwork,
  edgeNames: readonly (string | null)[],
  gradedPaths: readonly GradedPath[],
  overrides: readonly RoadSurfaceOverride[],
): RoadNetwork {
  const edgeSurfaces = network.edgeSurfaces.slice();
  for (const grading of gradingSchema.options) {
    for (const { path } of gradedPaths.filter((gradedPath) => gradedPath.grading === grading)) {
      for (const edge of listGradedEdges(network, path)) {
        edgeSurfaces[edge] = SURFACES.indexOf(grading);
      }
    }
  }
  const surfaceByName = new Map(
    overrides.map(({ roadName, surface }) => [normalizeRoadName(roadName), surface]),
  );
  edgeNames.forEach((name, edge) => {
    const surface = name && surfaceByName.get(normalizeRoadName(name));
    if (surface) edgeSurfaces[edge] = SURFACES.indexOf(surface);
  });
  return { ...network, edgeSurfaces };
}
