import fc from "fast-check";
import { computePathCost, createReferenceRouter } from "../../tests/support/referenceRouter";
import { buildSyntheticGraph, createRoad } from "../../tests/support/syntheticRoads";
import { surfaceSchema } from "../schemas/common";

const NODE_COUNT = 25;

function getGridPoint(index) {
  return { lat: -25 - Math.floor(index / 5) / 10, lng: 134 + (index % 5) / 10 };
}

/** Each road bends, so that it passes over no node other than its ends. */
function createGridRoad({ from, to, km, surface }) {
  const start = getGridPoint(from);
  const bend = { lat: start.lat + 0.0137, lng: start.lng + 0.0291 };
  return createRoad([start, bend, getGridPoint(to)], { km, surface });
}

const nodeArbitrary = fc.nat(NODE_COUNT - 1);
const edgeArbitrary = fc.record({
  from: nodeArbitrary,
  to: nodeArbitrary,
  km: fc.integer({ min: 1, max: 60 }),
  surface: fc.constantFrom(...surfaceSchema.options),
});
/** Connects every node. */
const chainEdges = Array.from({ length: NODE_COUNT - 1 }, (_, from) => ({
  from,
  to: from + 1,
  km: 30,
  surface: "gravel",
}));

test.each(["fastest", "sealed"])(
  "%s path costs equal ngraph.path's on graphs with loops and parallel edges",
  (profile) => {
    const edgesArbitrary = fc.array(edgeArbitrary, { maxLength: 60, size: "max" });
    fc.assert(
      fc.property(edgesArbitrary, nodeArbitrary, (edges, from) => {
        const graph = buildSyntheticGraph([...chainEdges, ...edges].map(createGridRoad));
        const computeReferenceCost = createReferenceRouter(graph, profile);
        for (let to = 0; to < NODE_COUNT; to++) {
          expect(computePathCost(graph, profile, [from, to])).toBe(computeReferenceCost(from, to));
        }
      }),
      { seed: 3, numRuns: 40 },
    );
  },
);
