import type { LatLng } from "../schemas/common";
import type { LegProblem } from "../schemas/leg";
import { getEdgeCost, type RoadGraph, type RoadNetwork } from "./roadGraph";
import { searchHierarchy, type Terminal } from "./searchHierarchy";
import { snapToRoad, type RoadPosition } from "./snapToRoad";
import type { CostProfile } from "./travelCosts";

/** The part of an edge between two fractions of its length, in driving order. */
export interface Traversal {
  edge: number;
  from: number;
  to: number;
}

export interface RoadPath {
  start: LatLng;
  end: LatLng;
  traversals: Traversal[];
}

export function getTraversalKm(network: RoadNetwork, { edge, from, to }: Traversal): number {
  return (Math.abs(to - from) * network.edgeMetres[edge]) / 1000;
}

function listTerminals(network: RoadNetwork, position: RoadPosition, profile: CostProfile) {
  const { edge, fraction } = position;
  const cost = getEdgeCost(network, edge, profile);
  const terminals: Terminal[] = [
    { node: network.edgeStartNodes[edge], cost: cost * fraction },
    { node: network.edgeEndNodes[edge], cost: cost * (1 - fraction) },
  ];
  return terminals;
}

/** The end of the position's edge (0 or 1) that is at `node`; on a loop, the nearer end. */
function getNodeFraction(network: RoadNetwork, { edge, fraction }: RoadPosition, node: number) {
  if (network.edgeStartNodes[edge] === network.edgeEndNodes[edge]) return Math.round(fraction);
  return network.edgeStartNodes[edge] === node ? 0 : 1;
}

function connectPositions(
  { network, hierarchies }: RoadGraph,
  start: RoadPosition,
  end: RoadPosition,
  profile: CostProfile,
): Traversal[] | null {
  const path = searchHierarchy(
    hierarchies[profile],
    listTerminals(network, start, profile),
    listTerminals(network, end, profile),
  );
  if (!path) return null;
  const directCost =
    Math.abs(end.fraction - start.fraction) * getEdgeCost(network, end.edge, profile);
  if (start.edge === end.edge && directCost <= path.cost) {
    return [{ edge: start.edge, from: start.fraction, to: end.fraction }];
  }

  const traversals = [
    { edge: start.edge, from: start.fraction, to: getNodeFraction(network, start, path.startNode) },
  ];
  let node = path.startNode;
  for (const edge of path.edges) {
    const isForward = network.edgeStartNodes[edge] === node;
    traversals.push(isForward ? { edge, from: 0, to: 1 } : { edge, from: 1, to: 0 });
    node = isForward ? network.edgeEndNodes[edge] : network.edgeStartNodes[edge];
  }
  traversals.push({ edge: end.edge, from: getNodeFraction(network, end, node), to: end.fraction });
  return traversals;
}

/** Merging consecutive traversals of one edge cancels a spur out to a via point and back. */
function appendTraversal(traversals: Traversal[], next: Traversal): void {
  const last = traversals[traversals.length - 1];
  const continuesLast = last !== undefined && last.edge === next.edge && last.to === next.from;
  if (continuesLast) traversals.pop();
  const merged = continuesLast ? { ...next, from: last.from } : next;
  if (merged.from !== merged.to) traversals.push(merged);
}

/** The least-cost path through the road positions nearest to `waypoints` (two or more). */
export function findRoadPath(
  graph: RoadGraph,
  waypoints: readonly LatLng[],
  profile: CostProfile,
): RoadPath | LegProblem {
  const positions: RoadPosition[] = [];
  for (const waypoint of waypoints) {
    const position = snapToRoad(graph, waypoint);
    if (typeof position === "string") return position;
    positions.push(position);
  }
  const traversals: Traversal[] = [];
  for (let index = 1; index < positions.length; index++) {
    const part = connectPositions(graph, positions[index - 1], positions[index], profile);
    if (!part) return "no_road";
    for (const traversal of part) appendTraversal(traversals, traversal);
  }
  return { start: positions[0].point, end: positions[positions.length - 1].point, traversals };
}
