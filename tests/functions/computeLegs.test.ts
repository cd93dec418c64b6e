import { createAccount } from "../../dev/stack/accounts";
import { MAX_LEGS_PER_REQUEST } from "../../domain/limits";
import { routeLeg } from "../../domain/routing/routeLeg";
import { computeLegsContract } from "../../domain/schemas/leg";
import { callFunction } from "../support/callFunction";
import { seedGraph } from "../support/seedCatalog";

const DERBY = { lat: -17.303, lng: 123.629 };
const KUNUNURRA = { lat: -15.774, lng: 128.739 };
const LEG = { from: DERBY, to: KUNUNURRA, via: [] };

async function computeLegs(legs, vehicleClass = "caravan") {
  return callFunction(computeLegsContract, { vehicleClass, legs }, await createAccount());
}

test("returns the leg that a phone computes from the same snapshot", async () => {
  expect((await computeLegs([LEG])).legs).toEqual([routeLeg(seedGraph, LEG, "caravan")]);
});

test("a stop at sea does not fail the other legs", async () => {
  const { legs } = await computeLegs([{ from: DERBY, to: { lat: -15, lng: 120 } }, LEG]);
  expect(legs.map(({ leg }) => leg.problem)).toEqual(["at_sea", null]);
});

test("refuses a call with no ID token", async () => {
  const call = callFunction(computeLegsContract, { vehicleClass: "4wd", legs: [LEG] }, null);
  await expect(call).rejects.toMatchObject({ httpStatus: 401 });
});

test.each([
  ["no legs", [], "4wd"],
  ["too many legs", Array(MAX_LEGS_PER_REQUEST + 1).fill(LEG), "4wd"],
  ["a latitude out of range", [{ ...LEG, to: { lat: -91, lng: 130 } }], "4wd"],
  ["a missing stop", [{ from: DERBY }], "4wd"],
  ["an unknown vehicle", [LEG], "camel"],
])("answers 400 to %s", async (_description, legs, vehicleClass) => {
  await expect(computeLegs(legs, vehicleClass)).rejects.toMatchObject({ httpStatus: 400 });
});
