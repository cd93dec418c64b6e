import { createAccount } from "../../dev/stack/accounts";
import { MAX_FORECAST_POINT_COUNT } from "../../domain/limits";
import { getForecastContract } from "../../domain/schemas/weather";
import { callFunction } from "../support/callFunction";

const MARREE = { lat: -29.648, lng: 138.064 };

test("returns no forecast when FORECAST_URL is not set", async () => {
  const call = callFunction(getForecastContract, { points: [MARREE] }, await createAccount());
  await expect(call).resolves.toEqual({ forecast: null });
});

test.each([
  ["no points", []],
  ["too many points", Array(MAX_FORECAST_POINT_COUNT + 1).fill(MARREE)],
  ["a latitude out of range", [{ ...MARREE, lat: 91 }]],
  ["a mistyped longitude", [{ ...MARREE, lng: "138" }]],
])("rejects %s", async (_, points) => {
  const call = callFunction(getForecastContract, { points }, await createAccount());
  await expect(call).rejects.toMatchObject({ httpStatus: 400 });
});
