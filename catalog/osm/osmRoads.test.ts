import fc from "fast-check";
import { splitAtJunctions, toOsmRoad } from "./osmRoads";
import { VertexCounter } from "./VertexCounter";

function createWay(tags, lengthDegrees = 0.01) {
  const coordinates = [
    [135, -30],
    [135, -30 - lengthDegrees],
  ];
  return { id: null, tags, geometry: { type: "LineString" as const, coordinates } };
}

test.each([
  [{ highway: "track", access: "private" }, false],
  [{ highway: "track", access: "permit" }, true],
  [{ highway: "track", access: "no", motor_vehicle: "yes" }, true],
  [{ highway: "track", access: "yes", motor_vehicle: "no" }, false],
  [{ highway: "primary", access: "no" }, false],
  [{ highway: "service", service: "parking_aisle" }, false],
  [{ highway: "construction" }, false],
  [{ route: "ferry", motor_vehicle: "yes" }, true],
  [{ route: "ferry" }, false],
])("a way tagged %j is a road: %s", (tags, expected) => {
  expect(toOsmRoad(createWay(tags)) !== null).toBe(expected);
});

test("a sea ferry is not a road", () => {
  expect(toOsmRoad(createWay({ route: "ferry", motor_vehicle: "yes" }, 3))).toBeNull();
});

test("splitting keeps every vertex and leaves no shared vertex inside an edge", () => {
  const gridIndex = fc.integer({ min: 0, max: 40 });
  const position = fc.tuple(gridIndex, gridIndex).map(([x, y]) => [135 + x / 1e7, -30 - y / 1e7]);
  const way = fc.array(position, { minLength: 2, maxLength: 60, size: "max" });
  fc.assert(
    fc.property(fc.array(way, { minLength: 1, maxLength: 60, size: "max" }), (ways) => {
      const vertices = new VertexCounter();
      const expectedCounts = new Map();
      for (const vertex of ways.flat()) {
        vertices.addVertex(vertex);
        expectedCounts.set(vertex.join(), (expectedCounts.get(vertex.join()) ?? 0) + 1);
      }
      const isShared = (vertex) => expectedCounts.get(vertex.join()) > 1;
      for (const positions of ways) {
        const edges = splitAtJunctions(positions, vertices);
        expect([positions[0], ...edges.flatMap((edge) => edge.slice(1))]).toEqual(positions);
        expect(edges.flatMap((edge) => edge.slice(1, -1)).some(isShared)).toBe(false);
        expect(edges.slice(1).every((edge) => isShared(edge[0]))).toBe(true);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});
