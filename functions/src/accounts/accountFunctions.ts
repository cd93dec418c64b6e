import { HttpsError } from "firebase-functions/https";
import { deleteAccountContract, recordActiveDayContract } from "../../../domain/schemas/profile";
import { defineCallable } from "../common/defineCallable";
import { revokeAppleToken } from "../signIn/appleTokens";
import { eraseAccount } from "./eraseAccount";
import { handleActiveDay } from "./handleActiveDay";

export const recordActiveDay = defineCallable(recordActiveDayContract, (_request, context) =>
  handleActiveDay(context),
);

export const deleteAccount = defineCallable(
  deleteAccountContract,
  async ({ userId }, context) => {
    if (userId !== context.userId) {
      throw new HttpsError("permission-denied", "userId does not match the ID token.");
    }
    await revokeAppleToken(context);
    await eraseAccount(context);
    return null;
  },
  { secrets: ["APPLE_PRIVATE_KEY"] },
);
