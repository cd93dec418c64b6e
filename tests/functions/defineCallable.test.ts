import { createAccount } from "../../dev/stack/accounts";
import { deleteItineraryContract } from "../../domain/schemas/itinerary";
import { callFunction } from "../support/callFunction";

test("rejects a call with no ID token", async () => {
  await expect(callFunction(deleteItineraryContract, {}, null)).rejects.toMatchObject({
    httpStatus: 401,
    code: "unauthenticated",
  });
});

test("names the invalid field of a payload", async () => {
  const account = await createAccount();
  const call = callFunction(deleteItineraryContract, { ownerId: 7 }, account);
  await expect(call).rejects.toMatchObject({
    code: "invalid-argument",
    message: expect.stringContaining("data.ownerId"),
  });
});
