import FlatQueue from "flatqueue";
import type { Hierarchy } from "./roadGraph";

/** A node at which a path can start or end, and the cost of doing so. */
export interface Terminal {
  node: number;
  cost: number;
}

interface NodePath {
  cost: number;
  startNode: number;
  endNode: number;
  edges: number[];
}

interface Label {
  node: number;
  cost: number;
  parent: Label | null;
}

/** Dijkstra's algorithm over the arcs to nodes of higher rank. Reaches a few hundred nodes. */
function searchUpward(hierarchy: Hierarchy, terminals: readonly Terminal[]): Map<number, Label> {
  const { offsets, targets, costs } = hierarchy;
  const labels = new Map<number, Label>();
  const queue = new FlatQueue<Label>();

  function relaxLabel(node: number, cost: number, parent: Label | null): void {
    const previous = labels.get(node);
    if (previous && previous.cost <= cost) return;
    const label = { node, cost, parent };
    labels.set(node, label);
    queue.push(label, cost);
  }

  for (const { node, cost } of terminals) relaxLabel(node, cost, null);
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (labels.get(label.node) !== label) continue;
    const endArc = offsets[label.node + 1];
    for (let arc = offsets[label.node]; arc < endArc; arc++) {
      relaxLabel(targets[arc], label.cost + costs[arc], label);
    }
  }
  return labels;
}

/** The arc between two nodes is stored at the one of lower rank. */
function getArcSource({ offsets, targets, sources }: Hierarchy, lower: number, upper: number) {
  let arc = offsets[lower];
  while (arc < offsets[lower + 1] && targets[arc] !== upper) arc++;
  return sources[arc];
}

/** Appends the edges that the arc `source` between `from` and `to` stands for. */
function unpackArc(
  hierarchy: Hierarchy,
  source: number,
  from: number,
  to: number,
  edges: number[],
) {
  if (source >= 0) {
    edges.push(source);
    return;
  }
  const middle = ~source;
  unpackArc(hierarchy, getArcSource(hierarchy, middle, from), from, middle, edges);
  unpackArc(hierarchy, getArcSource(hierarchy, middle, to), middle, to, edges);
}

/** The edges from `label` down to the terminal at which its search started. */
function traceToTerminal(hierarchy: Hierarchy, label: Label) {
  const edges: number[] = [];
  let { node, parent } = label;
  while (parent) {
    unpackArc(hierarchy, getArcSource(hierarchy, parent.node, node), node, parent.node, edges);
    ({ node, parent } = parent);
  }
  return { node, edges };
}

/** The least-cost path from any of `starts` to any of `ends`, or null if none exists. */
export function searchHierarchy(
  hierarchy: Hierarchy,
  starts: readonly Terminal[],
  ends: readonly Terminal[],
): NodePath | null {
  const backwardLabels = searchUpward(hierarchy, ends);
  let best: { cost: number; forward: Label; backward: Label } | null = null;
  for (const forward of searchUpward(hierarchy, starts).values()) {
    const backward = backwardLabels.get(forward.node);
    if (!backward) continue;
    const cost = forward.cost + backward.cost;
    if (!best || cost < best.cost) best = { cost, forward, backward };
  }
  if (!best) return null;
  const head = traceToTerminal(hierarchy, best.forward);
  const tail = traceToTerminal(hierarchy, best.backward);
  return {
    cost: best.cost,
    startNode: head.node,
    endNode: tail.node,
    edges: head.edges.reverse().concat(tail.edges),
  };
}
