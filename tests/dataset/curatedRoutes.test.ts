import { readCatalog } from "../../catalog/dataset/readCatalog";
import { readCuratedContent } from "../../catalog/dataset/readCuratedContent";
import { DATASET_DIRECTORY } from "../support/dataset";
import { seedCatalog } from "../support/seedCatalog";

/** A difference between two gaps that are both shorter than this strands no vehicle. */
const MIN_COMPARED_GAP_KM = 150;

const nationalCatalog = readCatalog(DATASET_DIRECTORY);

describe.each(readCuratedContent().routeSources)("$id", ({ id, publishedKm }) => {
  const findRoute = (catalog) => catalog.routes.find(({ route }) => route.id === id).route;

  test("has a length within 8% of the published length", () => {
    const { distanceKm } = findRoute(nationalCatalog);

    expect(Math.abs(distanceKm / publishedKm - 1)).toBeLessThanOrEqual(0.08);
  });

  test("has every stop within 3 km of a road", () => {
    const offRoadKms = findRoute(nationalCatalog).segments.map(({ leg }) => leg.offRoadKm);

    expect(Math.max(...offRoadKms)).toBeLessThanOrEqual(3);
  });

  test("has the same longest fuel gap on the seed, within 8%", () => {
    const [seedGapKm, nationalGapKm] = [seedCatalog, nationalCatalog].map((catalog) =>
      Math.max(MIN_COMPARED_GAP_KM, findRoute(catalog).longestFuelGapKm),
    );

    expect(Math.abs(seedGapKm / nationalGapKm - 1)).toBeLessThanOrEqual(0.08);
  });
});
