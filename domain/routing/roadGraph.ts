import Flatbush from "flatbush";
import { surfaceSchema, type LatLng, type Surface } from "../schemas/common";
import { roadClassSchema, type RoadClass } from "../schemas/road";
import { openSections, SnapshotError, type Sections } from "../snapshot/container";
import { UNITS_PER_DEGREE } from "../snapshot/encoding";
import { computeCost, type CostProfile } from "./travelCosts";

export const ROAD_CLASSES = roadClassSchema.options;
export const SURFACES = surfaceSchema.options;

/** The sections that do not depend on costs. */
const NETWORK_LAYOUT = {
  nodeLats: Int32Array,
  nodeLngs: Int32Array,
  /** The connected component of each node. */
  nodeComponents: Uint32Array,
  edgeStartNodes: Uint32Array,
  edgeEndNodes: Uint32Array,
  edgeMetres: Uint32Array,
  /** True length divided by polyline length, in percent. */
  edgeStretches: Uint8Array,
  /** Indexes into `ROAD_CLASSES`. */
  edgeClasses: Uint8Array,
  /** Indexes into `SURFACES`. */
  edgeSurfaces: Uint8Array,
  /** The points of edge `e` after its start node are deltas `[edgeOffsets[e], edgeOffsets[e + 1])`. */
  edgeOffsets: Uint32Array,
  latDeltas: Int16Array,
  lngDeltas: Int16Array,
  /** A Flatbush index of the edges' bounding boxes. */
  edgeIndexBytes: Uint8Array,
  /** The coastline of landmass `m` is points `[landOffsets[m], landOffsets[m + 1])`. */
  landOffsets: Uint32Array,
  landLats: Int32Array,
  landLngs: Int32Array,
  /** The largest component on each landmass, or -1 when it has no road. */
  landComponents: Int32Array,
};
export type RoadNetwork = Sections<typeof NETWORK_LAYOUT>;

/** A contraction hierarchy for each cost profile; see `Hierarchy`. */
const HIERARCHY_LAYOUT = {
  fastestOffsets: Uint32Array,
  fastestTargets: Uint32Array,
  fastestCosts: Uint32Array,
  fastestSources: Int32Array,
  sealedOffsets: Uint32Array,
  sealedTargets: Uint32Array,
  sealedCosts: Uint32Array,
  sealedSources: Int32Array,
};

/** The arcs from node `n` to nodes of higher rank are `[offsets[n], offsets[n + 1])`. */
export interface Hierarchy {
  offsets: Uint32Array;
  targets: Uint32Array;
  costs: Uint32Array;
  /** The edge that an arc stands for or, for a shortcut, `~node` of the node that it bypasses. */
  sources: Int32Array;
}

export interface RoadGraph {
  network: RoadNetwork;
  edgeIndex: Flatbush;
  hierarchies: Record<CostProfile, Hierarchy>;
}

function openEdgeIndex({ buffer, byteOffset }: Uint8Array): Flatbush {
  try {
    return Flatbush.from(buffer as ArrayBuffer, byteOffset);
  } catch (error) {
    throw new SnapshotError("Road snapshot has an invalid edge index.", error);
  }
}

/** Opens the `roads` snapshot part without copying it. Throws a `SnapshotError`. */
export function openRoadGraph(bytes: Uint8Array): RoadGraph {
  const network = openSections(bytes, NETWORK_LAYOUT);
  const sections = openSections(bytes, HIERARCHY_LAYOUT);
  const getHierarchy = (profile: CostProfile): Hierarchy => ({
    offsets: sections[`${profile}Offsets`],
    targets: sections[`${profile}Targets`],
    costs: sections[`${profile}Costs`],
    sources: sections[`${profile}Sources`],
  });
  return {
    network,
    edgeIndex: openEdgeIndex(network.edgeIndexBytes),
    hierarchies: { fastest: getHierarchy("fastest"), sealed: getHierarchy("sealed") },
  };
}

export function getEdgeClass(network: RoadNetwork, edge: number): RoadClass {
  return ROAD_CLASSES[network.edgeClasses[edge]];
}

export function getEdgeSurface(network: RoadNetwork, edge: number): Surface {
  return SURFACES[network.edgeSurfaces[edge]];
}

export function getEdgeCost(network: RoadNetwork, edge: number, profile: CostProfile): number {
  const km = network.edgeMetres[edge] / 1000;
  return computeCost(profile, getEdgeClass(network, edge), getEdgeSurface(network, edge), km);
}

/** The polyline of `edge`, from its start node to its end node. */
export function getEdgePoints(network: RoadNetwork, edge: number): LatLng[] {
  const { latDeltas, lngDeltas } = network;
  const endOffset = network.edgeOffsets[edge + 1];
  let lat = network.nodeLats[network.edgeStartNodes[edge]];
  let lng = network.nodeLngs[network.edgeStartNodes[edge]];
  const points = [{ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE }];
  for (let offset = network.edgeOffsets[edge]; offset < endOffset; offset++) {
    lat += latDeltas[offset];
    lng += lngDeltas[offset];
    points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });
  }
  return points;
}
