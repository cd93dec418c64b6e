import { vehicleClassSchema } from "../domain/schemas/common";
import { premiumPackSchema } from "../domain/schemas/curatedRoute";
import { seedCatalog } from "../tests/support/seedCatalog";
import { readCuratedContent } from "./dataset/readCuratedContent";

const { routeSources, roadOverrides } = readCuratedContent();

describe("the collection", () => {
  test("has at least 16 routes", () => {
    expect(routeSources.length).toBeGreaterThanOrEqual(16);
  });

  test("has at least 9 free routes", () => {
    expect(routeSources.filter((route) => !route.premiumPack).length).toBeGreaterThanOrEqual(9);
  });

  test.each(premiumPackSchema.options)("has several routes in pack %s", (pack) => {
    expect(routeSources.filter((route) => route.premiumPack === pack).length).toBeGreaterThan(1);
  });

  test.each(["NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA"])("has a route in %s", (state) => {
    expect(routeSources.flatMap((route) => route.states)).toContain(state);
  });

  test.each(vehicleClassSchema.options)("has a route for vehicle class %s", (vehicleClass) => {
    expect(routeSources.map((route) => route.vehicleClass)).toContain(vehicleClass);
  });

  test("ranges from a weekend to about three weeks", () => {
    const dayCounts = routeSources.map((route) => route.days);

    expect(Math.min(...dayCounts)).toBe(2);
    expect(Math.max(...dayCounts)).toBeGreaterThanOrEqual(20);
  });

  test("marks the Anne Beadell Highway as 4WD only", () => {
    expect(roadOverrides).toContainEqual({ roadName: "Anne Beadell Highway", surface: "4wd_only" });
  });
});

describe.each(routeSources)("$id", (source) => {
  test("has a length on the seed within 8% of the published length", () => {
    const { route } = seedCatalog.routes.find(({ route }) => route.id === source.id);

    expect(Math.abs(route.distanceKm / source.publishedKm - 1)).toBeLessThanOrEqual(0.08);
  });

  test("lasts one day more than its nights", () => {
    expect(source.days).toBe(source.stops.reduce((sum, stop) => sum + stop.nights, 1));
  });

  test("has a must-see stop", () => {
    expect(source.stops.some((stop) => stop.mustSee)).toBe(true);
  });

  test("has at least three tips", () => {
    expect(source.tips.length).toBeGreaterThanOrEqual(3);
  });

  test("has a road report for each state", () => {
    expect(source.roadReports).toHaveLength(source.states.length);
  });

  test("has a tyre tip on every unsealed segment", () => {
    const unsealedSegments = source.segments.filter((segment) => segment.grading !== "sealed");

    expect(unsealedSegments.filter((segment) => !segment.tyrePsiTip)).toEqual([]);
  });

  test("applies permits and closures only to segments that exist", () => {
    const segmentIndexes = [...source.permits, ...source.seasonalClosures].flatMap(
      (rule) => rule.segmentIndexes ?? [],
    );

    expect(segmentIndexes.filter((index) => index >= source.segments.length)).toEqual([]);
  });
});

test("caravan routes are sealed throughout", () => {
  const gradings = routeSources
    .filter((route) => route.vehicleClass === "caravan")
    .flatMap((route) => route.segments.map((segment) => segment.grading));

  expect(new Set(gradings)).toEqual(new Set(["sealed"]));
});
