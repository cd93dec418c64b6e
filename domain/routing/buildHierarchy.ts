import FlatQueue from "flatqueue";
import { computeOffsets } from "../snapshot/encoding";
import { getEdgeCost, type Hierarchy, type RoadNetwork } from "./roadGraph";
import type { CostProfile } from "./travelCosts";

/** A witness search that gives up adds a redundant shortcut; it never changes a path cost. */
const MAX_WITNESS_NODE_COUNT = 40;

interface Arc {
  target: number;
  cost: number;
  source: number;
}

interface Shortcut {
  from: number;
  to: number;
  cost: number;
}

/** Keeps only the cheapest arc between two nodes. */
function addArc(arcs: Arc[], arc: Arc): void {
  const index = arcs.findIndex(({ target }) => target === arc.target);
  if (index < 0) arcs.push(arc);
  else if (arc.cost < arcs[index].cost) arcs[index] = arc;
}

function connectNodes(arcsByNode: Arc[][], { from, to, cost }: Shortcut, source: number): void {
  addArc(arcsByNode[from], { target: to, cost, source });
  addArc(arcsByNode[to], { target: from, cost, source });
}

/** Returns a function that lists the shortcuts needed to remove a node and keep all path costs. */
function createShortcutFinder(arcsByNode: Arc[][]) {
  const costs = new Float64Array(arcsByNode.length).fill(Infinity);
  const reachedNodes: number[] = [];
  const queue = new FlatQueue<number>();

  function searchWitnesses(start: number, excludedNode: number, maxCost: number): void {
    while (reachedNodes.length > 0) costs[reachedNodes.pop()!] = Infinity;
    costs[start] = 0;
    reachedNodes.push(start);
    queue.clear();
    queue.push(start, 0);
    for (let count = 0; count < MAX_WITNESS_NODE_COUNT && queue.length > 0; count++) {
      const node = queue.pop()!;
      for (const arc of arcsByNode[node]) {
        const cost = costs[node] + arc.cost;
        if (arc.target === excludedNode || cost > maxCost || cost >= costs[arc.target]) continue;
        costs[arc.target] = cost;
        reachedNodes.push(arc.target);
        queue.push(arc.target, cost);
      }
    }
  }

  return function findShortcuts(node: number): Shortcut[] {
    const arcs = arcsByNode[node];
    const shortcuts: Shortcut[] = [];
    let maxExitCost = 0;
    arcs.forEach((entry, entryIndex) => {
      if (entryIndex > 0) searchWitnesses(entry.target, node, entry.cost + maxExitCost);
      for (let exitIndex = 0; exitIndex < entryIndex; exitIndex++) {
        const to = arcs[exitIndex].target;
        const cost = entry.cost + arcs[exitIndex].cost;
        if (costs[to] > cost) shortcuts.push({ from: entry.target, to, cost });
      }
      maxExitCost = Math.max(maxExitCost, entry.cost);
    });
    return shortcuts;
  };
}

/** Removes the nodes, least important first. Afterwards each has only its arcs to later nodes. */
function contractNodes(arcsByNode: Arc[][]): void {
  const findShortcuts = createShortcutFinder(arcsByNode);
  const levels = new Uint32Array(arcsByNode.length);
  const computePriority = (node: number, shortcuts: Shortcut[]) =>
    2 * (shortcuts.length - arcsByNode[node].length) + levels[node];

  const queue = new FlatQueue<number>();
  arcsByNode.forEach((_, node) => queue.push(node, computePriority(node, findShortcuts(node))));
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    const shortcuts = findShortcuts(node);
    const priority = computePriority(node, shortcuts);
    if (priority > (queue.peekValue() ?? Infinity)) {
      queue.push(node, priority);
      continue;
    }
    for (const { target } of arcsByNode[node]) {
      arcsByNode[target] = arcsByNode[target].filter((arc) => arc.target !== node);
      levels[target] = Math.max(levels[target], levels[node] + 1);
    }
    for (const shortcut of shortcuts) connectNodes(arcsByNode, shortcut, ~node);
  }
}

/** Builds a contraction hierarchy (Geisberger et al., 2008). It gives exact least-cost paths. */
export function buildHierarchy(network: RoadNetwork, profile: CostProfile): Hierarchy {
  const arcsByNode = Array.from(network.nodeLats, (): Arc[] => []);
  network.edgeStartNodes.forEach((from, edge) => {
    const to = network.edgeEndNodes[edge];
    if (from === to) return;
    connectNodes(arcsByNode, { from, to, cost: getEdgeCost(network, edge, profile) }, edge);
  });
  contractNodes(arcsByNode);

  const arcs = arcsByNode.flat();
  return {
    offsets: computeOffsets(arcsByNode),
    targets: Uint32Array.from(arcs, (arc) => arc.target),
    costs: Uint32Array.from(arcs, (arc) => arc.cost),
    sources: Int32Array.from(arcs, (arc) => arc.source),
  };
}
