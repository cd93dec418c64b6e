import { isOnLandmass, type Coastlines } from "./landmasses";
import type { RoadNetwork } from "./roadGraph";

type Topology = Pick<
  RoadNetwork,
  "nodeLats" | "nodeLngs" | "edgeStartNodes" | "edgeEndNodes" | "edgeMetres"
>;

/** Union-find. A component's id is one of its nodes. */
function labelComponents({ nodeLats, edgeStartNodes, edgeEndNodes }: Topology) {
  const parents = Uint32Array.from(nodeLats, (_, node) => node);
  function findRoot(node: number): number {
    while (parents[node] !== node) {
      parents[node] = parents[parents[node]];
      node = parents[node];
    }
    return node;
  }
  edgeStartNodes.forEach((start, edge) => {
    parents[findRoot(edgeEndNodes[edge])] = findRoot(start);
  });
  return parents.map((_, node) => findRoot(node));
}

/** Labels the connected components, and finds the longest one that touches each landmass. */
export function findComponents(topology: Topology, coastlines: Coastlines) {
  const { nodeLats, nodeLngs, edgeStartNodes, edgeMetres } = topology;
  const nodeComponents = labelComponents(topology);
  const componentMetres = new Float64Array(nodeLats.length);
  edgeMetres.forEach((metres, edge) => {
    componentMetres[nodeComponents[edgeStartNodes[edge]]] += metres;
  });

  const landComponents = new Int32Array(coastlines.landOffsets.length - 1).map((_, landmass) => {
    const { landOffsets, landLats } = coastlines;
    const lats = landLats.subarray(landOffsets[landmass], landOffsets[landmass + 1]);
    const [south, north] = [Math.min(...lats), Math.max(...lats)];
    let longest = -1;
    nodeComponents.forEach((component, node) => {
      if (longest >= 0 && componentMetres[component] <= componentMetres[longest]) return;
      if (nodeLats[node] < south || nodeLats[node] > north) return;
      if (isOnLandmass(coastlines, landmass, nodeLats[node], nodeLngs[node])) longest = component;
    });
    return longest;
  });
  return { nodeComponents, landComponents };
}
