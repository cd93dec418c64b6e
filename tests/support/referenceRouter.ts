import createGraph from "ngraph.graph";
import { aStar } from "ngraph.path";
import { getNodePoint, measurePathCost } from "../../bench/roadPaths";
import { findRoadPath } from "../../domain/routing/findRoadPath";
import { getEdgeCost, type RoadGraph } from "../../domain/routing/roadGraph";
import type { CostProfile } from "../../domain/routing/travelCosts";

/** Returns ngraph.path's least cost between two nodes, or null when they are not connected. */
export function createReferenceRouter({ network }: RoadGraph, profile: CostProfile) {
  const graph = createGraph();
  network.edgeStartNodes.forEach((start, edge) => {
    const [low, high] = [start, network.edgeEndNodes[edge]].sort((a, b) => a - b);
    const parallelCost = graph.getLink(low, high)?.data ?? Infinity;
    graph.addLink(low, high, Math.min(parallelCost, getEdgeCost(network, edge, profile)));
  });
  const finder = aStar(graph, { distance: (_from, _to, link) => link.data });
  return function computeReferenceCost(from: number, to: number): number | null {
    const nodes = finder.find(from, to).map((node) => Number(node.id));
    if (nodes.length === 0) return null;
    return nodes.slice(1).reduce((sum, node, index) => {
      const link = graph.getLink(Math.min(node, nodes[index]), Math.max(node, nodes[index]));
      return sum + link.data;
    }, 0);
  };
}

/** The cost of the path that the router takes between two nodes' positions, or null. */
export function computePathCost(graph: RoadGraph, profile: CostProfile, nodes: number[]) {
  const { network } = graph;
  const waypoints = nodes.map((node) => getNodePoint(network, node));
  const path = findRoadPath(graph, waypoints, profile);
  return typeof path === "string" ? null : measurePathCost(network, path, profile);
}
