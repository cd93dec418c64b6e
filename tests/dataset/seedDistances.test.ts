import { computeMedianDistanceError } from "../support/distanceErrors";
import { seedGraph } from "../support/seedCatalog";

test("the median distance error of a 4WD on the seed is at most 5%", () => {
  expect(computeMedianDistanceError(seedGraph)).toBeLessThanOrEqual(0.05);
});
