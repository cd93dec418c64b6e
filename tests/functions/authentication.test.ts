import { z } from "zod";
import { defineContract } from "../../domain/schemas/contract";
import * as deployedFunctions from "../../functions/src/index";
import { callFunction } from "../support/callFunction";

const PUBLIC_FUNCTION_NAMES = [
  "links",
  "requestSignInCode",
  "verifySignInCode",
  "startProviderSignIn",
  "finishProviderSignIn",
];
const protectedNames = Object.entries(deployedFunctions)
  // A Firestore trigger has no URL that a client could call.
  .filter(
    ([name, { __endpoint }]) => !__endpoint.eventTrigger && !PUBLIC_FUNCTION_NAMES.includes(name),
  )
  .map(([name]) => name);

test.each(protectedNames)("%s refuses a call with no ID token", async (name) => {
  const call = callFunction(defineContract(name, z.unknown(), z.unknown()), {}, null);
  await expect(call).rejects.toMatchObject({ httpStatus: 401, code: "unauthenticated" });
});
